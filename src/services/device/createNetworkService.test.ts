import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkService } from './createNetworkService';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

function reportState(isConnected: boolean | null) {
  netInfo.addEventListener.mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

it('turns off the reachability check, which polls a third party', () => {
  createNetworkService();

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it('treats an unknown state as connected', () => {
  const network = createNetworkService();

  reportState(null);

  expect(network.isConnected()).toBe(true);
});

it('notifies listeners of changes only', () => {
  const listener = jest.fn();
  createNetworkService().onChange(listener);

  [true, false, false, true].forEach(reportState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reads the state again on returning to the foreground', () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  createNetworkService();

  addAppStateListener.mock.lastCall?.[1]('active');

  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});

it('overrides an offline state on markConnected', () => {
  const network = createNetworkService();
  reportState(false);

  network.markConnected();

  expect(network.isConnected()).toBe(true);
});
