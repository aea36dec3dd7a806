import { hasBackgroundTimeoutExpired } from './backgroundTimeout';

const MINUTE_MS = 60_000;

it.each([
  ['exactly 5 minutes', 5 * MINUTE_MS, 5 * MINUTE_MS, false],
  ['just over 5 minutes', 5 * MINUTE_MS + 1, 5 * MINUTE_MS + 1, true],
  ['4 minutes of device sleep', 4 * MINUTE_MS, 1000, false],
  ['an hour of device sleep', 60 * MINUTE_MS, 1000, true],
  ['10 minutes with the clock moved back by 9', MINUTE_MS, 10 * MINUTE_MS, true],
  ['device sleep with the clock moved back before the start', -MINUTE_MS, 1000, true],
  ['a minute with a network time correction', MINUTE_MS - 800, MINUTE_MS, false],
])('%s', (_, wallMs, monotonicMs, expected) => {
  expect(hasBackgroundTimeoutExpired({ wallMs, monotonicMs })).toBe(expected);
});
