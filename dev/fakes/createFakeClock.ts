import type { ClockService } from '../../src/services/ClockService';

export interface FakeClock extends ClockService {
  advance(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let advancedMs = 0;
  return {
    getElapsedMs: () => performance.now() + advancedMs,
    advance: (durationMs) => void (advancedMs += durationMs),
  };
}
