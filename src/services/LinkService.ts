import type { Unsubscribe } from '../lib/emitter';

export interface LinkService {
  /** Calls `listener` with the URL that launched the app, if any, and with every later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
