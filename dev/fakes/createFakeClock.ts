import type { ClockService } from '../../src/services/ClockService';

export interface FakeClock extends ClockService {
  /** Lets `durationMs` pass on both clocks. */
  advance(durationMs: number): void;
  /** Changes the date and time setting by `offsetMs`, which may be negative. */
  shiftWallClock(offsetMs: number): void;
}

export function createFakeClock(): FakeClock {
  let advancedMs = 0;
  let wallOffsetMs = 0;
  return {
    read: () => ({
      wallMs: Date.now() + advancedMs + wallOffsetMs,
      monotonicMs: performance.now() + advancedMs,
    }),
    advance: (durationMs) => void (advancedMs += durationMs),
    shiftWallClock: (offsetMs) => void (wallOffsetMs += offsetMs),
  };
}
