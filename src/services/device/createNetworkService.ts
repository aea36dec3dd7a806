import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '../../lib/emitter';
import type { NetworkService } from '../NetworkService';
import { openTextSocket } from '../openTextSocket';

export function createNetworkService(): NetworkService {
  const changes = createEmitter<boolean>();
  let isConnected = true;

  // The default reachability check polls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    // `null` means unknown, which must not block requests.
    const nextIsConnected = state.isConnected !== false;
    if (nextIsConnected === isConnected) return;
    isConnected = nextIsConnected;
    changes.emit(isConnected);
  });

  return {
    isConnected: () => isConnected,
    onChange: changes.subscribe,
    openSocket: openTextSocket,
  };
}
