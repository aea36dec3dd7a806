import { requireNativeModule } from 'expo';

import type { ClockService } from '../ClockService';

/**
 * Uses `modules/continuous-clock`, because `Date.now()` follows the date setting and
 * `performance.now()` pauses while the device sleeps.
 */
export function createClockService(): ClockService {
  return requireNativeModule<ClockService>('ContinuousClock');
}
