import type { ColorToken } from './palette';
import tokens from './tokens.json';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'surfaceMuted'],
  ['onPrimary', 'primary'],
  ['primaryText', 'surface'],
  ['primaryText', 'primaryTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['danger', 'background'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  it.each(TEXT_PAIRS)('has enough contrast for %s on %s', (foreground, background) => {
    const luminances = [foreground, background].map(
      (name) => calculateLuminance(tokens[scheme][name]) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
