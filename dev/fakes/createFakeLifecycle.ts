import { createEmitter } from '../../src/lib/emitter';
import type { LifecycleService, LifecycleState } from '../../src/services/LifecycleService';

export interface FakeLifecycle extends LifecycleService {
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<LifecycleState>();
  let state: LifecycleState = 'active';
  return {
    getState: () => state,
    onChange: changes.subscribe,
    setState(nextState) {
      state = nextState;
      changes.emit(state);
    },
  };
}
