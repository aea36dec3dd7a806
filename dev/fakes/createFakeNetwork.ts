import { createEmitter } from '../../src/lib/emitter';
import type { NetworkService } from '../../src/services/NetworkService';
import { openTextSocket } from '../../src/services/openTextSocket';

export interface FakeNetwork extends NetworkService {
  /** `false` is airplane mode: the app's HTTP clients send nothing and its sockets close. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isConnected = true;

  function setConnected(nextIsConnected: boolean): void {
    if (nextIsConnected === isConnected) return;
    isConnected = nextIsConnected;
    changes.emit(isConnected);
  }

  return {
    isConnected: () => isConnected,
    markConnected: () => setConnected(true),
    onChange: changes.subscribe,
    openSocket: openTextSocket,
    setConnected,
  };
}
