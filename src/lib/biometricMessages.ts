/** What to tell the user after a biometric prompt that did not pass. A cancelled one needs no text. */
export const BIOMETRIC_FAILURE_MESSAGES = {
  cancelled: undefined,
  failed: 'That didn’t match. Please try again.',
  lockedOut: 'The sensor is locked after too many attempts.',
  missing: 'The fingerprints or faces on this device have changed. Sign in to continue.',
};
