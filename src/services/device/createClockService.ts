import type { ClockService } from '../ClockService';

export function createClockService(): ClockService {
  return { read: () => ({ wallMs: Date.now(), monotonicMs: performance.now() }) };
}
