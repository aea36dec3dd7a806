const SUBMISSION_RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000, 1_800_000];

export const MAX_SUBMISSION_RETRY_DELAY_MS = Math.max(...SUBMISSION_RETRY_DELAYS_MS);

/** Returns the delay that follows `failedAttemptCount` attempts, or undefined when no retry is left. */
export function getSubmissionRetryDelayMs(failedAttemptCount: number): number | undefined {
  return SUBMISSION_RETRY_DELAYS_MS[failedAttemptCount - 1];
}

/** Doubles from 1 to 30 seconds, with jitter so that clients do not reconnect in step. */
export function getReconnectDelayMs(failedAttemptCount: number): number {
  return Math.min(1000 * 2 ** failedAttemptCount, 30_000) * (0.5 + Math.random() / 2);
}
