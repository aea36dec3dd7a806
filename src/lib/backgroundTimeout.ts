const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;
/** Allows for the small corrections that network time makes. */
const CLOCK_DRIFT_TOLERANCE_MS = 5000;

/**
 * Decides whether a stay in the background ends the biometric session. The wall clock covers
 * device sleep, when the monotonic clock may pause. A wall clock that advanced less than the
 * monotonic one was moved back, which makes the duration unknown and counts as expired.
 */
export function hasBackgroundTimeoutExpired(elapsed: { wallMs: number; monotonicMs: number }): boolean {
  const wasClockMovedBack = elapsed.wallMs < elapsed.monotonicMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockMovedBack || Math.max(elapsed.wallMs, elapsed.monotonicMs) > BACKGROUND_TIMEOUT_MS;
}
