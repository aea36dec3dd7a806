import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createEmitter } from '../../lib/emitter';
import type { NetworkService } from '../NetworkService';
import { openTextSocket } from '../openTextSocket';

export function createNetworkService(): NetworkService {
  const changes = createEmitter<boolean>();
  let isConnected = true;

  function setConnected(nextIsConnected: boolean): void {
    if (nextIsConnected === isConnected) return;
    isConnected = nextIsConnected;
    changes.emit(isConnected);
  }

  // The default reachability check polls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `null` means unknown, which must not block requests.
  NetInfo.addEventListener((state) => setConnected(state.isConnected !== false));
  // iOS sends no event for a change in the background, and a stale `false` would block every request.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });

  return {
    isConnected: () => isConnected,
    markConnected: () => setConnected(true),
    onChange: changes.subscribe,
    openSocket: openTextSocket,
  };
}
