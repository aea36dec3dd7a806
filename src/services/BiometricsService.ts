/** `unspecified`: the device has several sensors and the system chooses between them. */
export type BiometricKind = 'face' | 'fingerprint' | 'unspecified';

export interface BiometricCapability {
  /** `lockedOut` is temporary. `notEnrolled` includes an enrolment too weak to protect a key. */
  status: 'available' | 'lockedOut' | 'notEnrolled' | 'noHardware';
  kind: BiometricKind;
}

/** Why a prompt ended without a match. The system does not report single mismatches. */
export type BiometricRejection = 'cancelled' | 'failed' | 'lockedOut';

export type BiometricReadResult =
  | { status: 'passed'; value: string }
  /** The item was never written, or an enrolment change destroyed it. */
  | { status: 'missing' }
  | { status: BiometricRejection };

/** One secure store item that is bound to the enrolled biometrics. Reading it is the biometric check. */
export interface BiometricsService {
  getCapability(): Promise<BiometricCapability>;
  readItem(promptMessage: string): Promise<BiometricReadResult>;
  /** Prompts on Android, and on iOS when the item exists. `value` stays under 2,048 bytes. */
  writeItem(value: string, promptMessage: string): Promise<{ status: 'written' | BiometricRejection }>;
  /** Never prompts. */
  deleteItem(): Promise<void>;
}
