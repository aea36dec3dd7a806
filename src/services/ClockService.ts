export interface ClockService {
  /** Milliseconds since an arbitrary origin. Includes device sleep and ignores the date setting. */
  getElapsedMs(): number;
}
