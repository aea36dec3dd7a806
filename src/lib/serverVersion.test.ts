import { isServerVersionSupported, isVersionDocument } from './serverVersion';

it.each([
  ['1.10.0', '1.9.0', true],
  ['1.0.0', '1.0.0', true],
  ['0.9.0', '1.0.0', false],
  ['1.0.0-rc.1', '1.0.0', false],
])('server %s against minimum %s is supported: %s', (version, minimumVersion, expected) => {
  expect(isServerVersionSupported(version, minimumVersion)).toBe(expected);
});

it('recognizes a version document', () => {
  expect(isVersionDocument({ version: '1.0.0', name: 'Harbor Logistics' })).toBe(true);
});

it.each(['<html>Accept the Wi-Fi terms</html>', null, { version: '1.0.0' }, { version: 'new', name: 'A' }])(
  'does not take %j for a version document',
  (body) => {
    expect(isVersionDocument(body)).toBe(false);
  },
);
