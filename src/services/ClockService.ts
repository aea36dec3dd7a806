/** Both clocks of the device at one instant, in milliseconds. */
export interface ClockReading {
  /** Follows the date and time setting, so the user can move it. */
  wallMs: number;
  /** Never moves back, but may pause while the device sleeps. */
  monotonicMs: number;
}

export interface ClockService {
  read(): ClockReading;
}
