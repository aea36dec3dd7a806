import * as fc from 'fast-check';

import { formatLocaleNumber, formatNumberInput, parseNumberInput } from './localeNumbers';

describe('parseNumberInput', () => {
  it.each([
    ['12,5', 'pl', 12.5],
    ['1,284.5', 'en', 1284.5],
    [' 1 284,5 ', 'fr', 1284.5],
    ['1\u202F284,5', 'fr', 1284.5],
    ['12.5', 'fr', 12.5],
    ['1.284,5', 'de', 1284.5],
    ["1'284.5", 'de-CH', 1284.5],
    ['12,34,567.5', 'en-IN', 1234567.5],
    ['١٢٫٥', 'ar-EG', 12.5],
    ['−3', 'sv', -3],
    ['+3', 'en', 3],
    ['-0', 'en', 0],
    ['.5', 'en', 0.5],
    ['12.', 'en', 12],
    ['007', 'en', 7],
  ])('reads %j in %s as %d', (text, locale, expected) => {
    expect(parseNumberInput(text, locale)).toBe(expected);
  });

  it.each([
    ['123,.,123', 'en'],
    ['12,5', 'en'],
    ['0,125', 'en'],
    ['12.5', 'de'],
    ['1,284.5', 'pl'],
    ['1 2', 'fr'],
    ['1_000', 'en'],
    ['1e3', 'en'],
    ['-', 'en'],
    ['.', 'en'],
    ['12 kg', 'en'],
    ['0.10000000000000000001', 'en'],
  ])('returns the invalid text %j in %s unchanged', (text, locale) => {
    expect(parseNumberInput(text, locale)).toBe(text);
  });

  it('returns null for blank text', () => {
    expect(parseNumberInput('  ', 'en')).toBeNull();
  });

  it.each([
    ['formatNumberInput', formatNumberInput],
    ['formatLocaleNumber', (value: number, locale: string) => formatLocaleNumber(value, {}, locale)],
  ])('inverts %s', (_name, formatValue) => {
    const numbers = fc
      .tuple(fc.integer({ min: -1e14, max: 1e14 }), fc.integer({ min: 0, max: 12 }))
      .map(([coefficient, scale]) => Number(`${coefficient}e-${scale}`));
    const locales = fc.constantFrom(
      'en',
      'pl',
      'fr',
      'de',
      'de-CH',
      'es',
      'sv',
      'en-IN',
      'ar-EG',
      'fa',
      'he',
    );
    fc.assert(
      fc.property(numbers, locales, (value, locale) => {
        expect(parseNumberInput(formatValue(value, locale), locale)).toBe(value);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('formatLocaleNumber', () => {
  it('pads to decimalPlaces and adds the currency', () => {
    expect(formatLocaleNumber(1284.5, { currency: 'EUR', decimalPlaces: 2 }, 'en')).toBe('€1,284.50');
  });

  it('keeps every digit without decimalPlaces', () => {
    expect(formatLocaleNumber(0.12345, { currency: 'EUR' }, 'en')).toBe('€0.12345');
  });
});
