import { useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { LifecycleState } from '../services/LifecycleService';

export function useLifecycleState(): LifecycleState {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.onChange, lifecycle.getState);
}
