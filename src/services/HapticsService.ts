export type HapticFeedback = 'selection' | 'success' | 'error';

export interface HapticsService {
  /** Never throws: a device without a vibration motor stays silent. */
  playFeedback(feedback: HapticFeedback): void;
}
