import { AppState, type AppStateStatus } from 'react-native';

import type { LifecycleService, LifecycleState } from '../LifecycleService';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createLifecycleService(): LifecycleService {
  return {
    getState: () => toLifecycleState(AppState.currentState),
    onChange(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
  };
}
