import { Big } from 'big.js';
import moment from 'moment';

import type { FieldValues, LocationValue } from '../../api/api.types';

const MAX_SIGNIFICANT_DIGITS = 15;

/** True for undefined, null, a blank string and an empty array. `false` and `0` are values. */
export function isEmptyValue(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  if (Array.isArray(value)) return value.length === 0;
  return value === undefined || value === null;
}

export function isFiniteNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function isValueRecord(value: unknown): value is FieldValues {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The rows of a table field's value; none when the value is not a table. */
export function getTableRows(value: unknown): FieldValues[] {
  return Array.isArray(value) ? value.filter(isValueRecord) : [];
}

export function isLocationValue(value: unknown): value is LocationValue {
  if (!isValueRecord(value)) return false;
  const { lat, lon, accuracyM, capturedAt } = value;
  return (
    isFiniteNumber(lat) &&
    Math.abs(lat) <= 90 &&
    isFiniteNumber(lon) &&
    Math.abs(lon) <= 180 &&
    isFiniteNumber(accuracyM) &&
    accuracyM >= 0 &&
    typeof capturedAt === 'string' &&
    moment(capturedAt, moment.ISO_8601, true).isValid()
  );
}

/** Counts the digits of the plain notation, without the zero before a leading decimal point. */
export function hasTooManyDigits(number: Big): boolean {
  return number.abs().toFixed().replace(/^0|\./g, '').length > MAX_SIGNIFICANT_DIGITS;
}

/** Rounds half away from zero; without `decimalPlaces` the number is unchanged. */
export function roundToDecimalPlaces(number: Big, decimalPlaces: number | undefined): Big {
  return decimalPlaces === undefined ? number : number.round(decimalPlaces, Big.roundHalfUp);
}
