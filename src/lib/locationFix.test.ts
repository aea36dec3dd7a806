import { findFixDefect } from './locationFix';

const NOW = Date.UTC(2027, 0, 10, 9, 38);

it.each([
  { ageMs: 0, accuracyM: 8, expected: null },
  { ageMs: 30_000, accuracyM: 100, expected: null },
  { ageMs: 30_001, accuracyM: 8, expected: 'stale' },
  { ageMs: 0, accuracyM: 100.5, expected: 'inaccurate' },
  { ageMs: 0, accuracyM: null, expected: 'inaccurate' },
])(
  'a fix aged $ageMs ms with accuracy $accuracyM m has defect $expected',
  ({ ageMs, accuracyM, expected }) => {
    expect(findFixDefect({ lat: 51.949, lon: 4.1453, accuracyM, timestamp: NOW - ageMs }, NOW)).toBe(
      expected,
    );
  },
);
