import type { Unsubscribe } from '../lib/emitter';

/** iOS reports `inactive` during a Face ID prompt and in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleService {
  getState(): LifecycleState;
  onChange(listener: (state: LifecycleState) => void): Unsubscribe;
}
