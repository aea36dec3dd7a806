import { Big } from 'big.js';

import { hasTooManyDigits, isFiniteNumber } from './fieldValues';

// Every `locale` parameter defaults to the device's locale.

export interface NumberFormat {
  currency?: string;
  decimalPlaces?: number;
}

interface NumberSymbols {
  /** The locale's digits from 0 to 9. */
  digits: string[];
  decimalSeparator: string;
  groupSeparator: string;
}

const MAX_FRACTION_DIGITS = 15;
const DIRECTION_MARKS = /[\u061C\u200E\u200F]/g;
/** Groups of three digits, or the Indian grouping, with `_` as the separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;

// Creating an Intl.NumberFormat is a slow native call on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(locale: string | undefined, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const formatter = formatters.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  formatters.set(cacheKey, formatter);
  return formatter;
}

/** Reads the symbols from formatted samples, because Hermes on iOS has no `formatToParts`. */
function getNumberSymbols(locale: string | undefined): NumberSymbols {
  const formatter = getFormatter(locale, {});
  const digits = Array.from({ length: 10 }, (_, digit) => formatter.format(digit));
  const separators = Array.from(formatter.format(1234567.5)).filter((symbol) => !digits.includes(symbol));
  return { digits, groupSeparator: separators[0] ?? ',', decimalSeparator: separators.at(-1) ?? '.' };
}

/** Maps a typed character to an ASCII digit or sign, `.` for the decimal separator, or `_` for grouping. */
function normalizeCharacter(character: string, symbols: NumberSymbols): string {
  if (symbols.digits.includes(character)) return String(symbols.digits.indexOf(character));
  if (character === symbols.decimalSeparator) return '.';
  if (character === symbols.groupSeparator || /[\s'’]/.test(character)) return '_';
  if (character === '−') return '-';
  return /[\d.+-]/.test(character) ? character : '?';
}

/**
 * Converts typed text to a number field's value: a number, or null for blank text. Text that is not a
 * number in `locale`, or has more than 15 digits, is returned unchanged, so that a draft keeps it and
 * validation reports it.
 */
export function parseNumberInput(text: string, locale?: string): number | null | string {
  const trimmedText = text.replace(DIRECTION_MARKS, '').trim();
  if (trimmedText === '') return null;
  const symbols = getNumberSymbols(locale);
  const normalizedText = Array.from(trimmedText, (character) => normalizeCharacter(character, symbols)).join(
    '',
  );
  const [, sign = '', integerPart = '', fractionPart = ''] =
    /^([+-]?)([\d_]*)(?:\.(\d*))?$/.exec(normalizedText) ?? [];
  if (integerPart + fractionPart === '') return text;
  if (integerPart.includes('_') && !GROUPED_INTEGER.test(integerPart)) return text;
  const number = new Big(`${sign.replace('+', '')}0${integerPart.replaceAll('_', '')}.${fractionPart}0`);
  return hasTooManyDigits(number) ? text : Number(number.toFixed());
}

/** The editable text for a value from `parseNumberInput`: no grouping, rounding or currency. */
export function formatNumberInput(value: unknown, locale?: string): string {
  if (!isFiniteNumber(value)) return typeof value === 'string' ? value : '';
  return new Big(value).toFixed().replace('.', getNumberSymbols(locale).decimalSeparator);
}

/** "€1,284.50" or "1 284,5". Without `decimalPlaces` no digit is rounded away. */
export function formatLocaleNumber(value: number, format: NumberFormat = {}, locale?: string): string {
  const { currency, decimalPlaces } = format;
  return getFormatter(locale, {
    ...(currency !== undefined && { style: 'currency', currency }),
    ...(decimalPlaces !== undefined && { minimumFractionDigits: decimalPlaces }),
    maximumFractionDigits: decimalPlaces ?? MAX_FRACTION_DIGITS,
  }).format(value);
}
