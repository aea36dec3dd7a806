export interface LocationFix {
  lat: number;
  lon: number;
  /** Null when the device reports no accuracy. */
  accuracyM: number | null;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

const MAX_FIX_AGE_MS = 30_000;
const MAX_FIX_ACCURACY_M = 100;

/** Returns why `fix` is unacceptable at the time `now`, or null when it is acceptable. */
export function findFixDefect(fix: LocationFix, now: number): 'stale' | 'inaccurate' | null {
  if (now - fix.timestamp > MAX_FIX_AGE_MS) return 'stale';
  if (fix.accuracyM === null || fix.accuracyM > MAX_FIX_ACCURACY_M) return 'inaccurate';
  return null;
}
