import * as Linking from 'expo-linking';

import { createLinkService } from './createLinkService';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  getInitialURL: jest.fn(async () => 'app.countersign://launch'),
}));

it('delivers the launch URL and then later ones', async () => {
  const listener = jest.fn();
  createLinkService().subscribe(listener);
  await Promise.resolve();
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'app.countersign://later' });

  expect(listener.mock.calls).toEqual([['app.countersign://launch'], ['app.countersign://later']]);
});

it('does not deliver the launch URL after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = createLinkService().subscribe(listener);
  unsubscribe();
  await Promise.resolve();

  expect(listener).not.toHaveBeenCalled();
});
