import { parseOpenLink } from './openLink';

it('reads a task link and normalizes its server', () => {
  const link = 'app.countersign://open?server=https%3A%2F%2FPortal.Example%2Fflow%2F&taskId=42';

  expect(parseOpenLink(link)).toEqual({ serverUrl: 'https://portal.example/flow', taskId: '42' });
});

it('reads an instance link', () => {
  expect(parseOpenLink('app.countersign://open?server=portal.example&instanceId=7')).toMatchObject({
    instanceId: '7',
  });
});

it.each([
  'app.countersign://auth/callback?code=1',
  'app.countersign://open?taskId=42',
  'app.countersign://open?server=portal.example',
  'https://portal.example/open?server=portal.example&taskId=42',
])('ignores %s', (link) => {
  expect(parseOpenLink(link)).toBeNull();
});
