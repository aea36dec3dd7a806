import type { FormField, Person } from '../../api/api.types';
import { formatCalendarDate } from '../dates';
import { formatCount } from '../formatCount';
import { isEmptyValue, isFiniteNumber, isLocationValue } from './fieldValues';
import { formatLocaleNumber } from './localeNumbers';

export interface ValueFormatOptions {
  /** Resolves the id in a person field. */
  people?: readonly Person[];
  locale?: string;
}

/** A value as one line of text for display; an empty string for an empty value. */
export function formatFieldValue(
  field: Pick<FormField, 'type' | 'currency' | 'decimalPlaces'>,
  value: unknown,
  { people = [], locale }: ValueFormatOptions = {},
): string {
  if (isEmptyValue(value)) return '';
  if (isFiniteNumber(value)) return formatLocaleNumber(value, field, locale);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return formatCount(value.length, field.type === 'table' ? 'row' : 'file');
  if (isLocationValue(value)) {
    return `${value.lat.toFixed(5)}, ${value.lon.toFixed(5)} (±${Math.round(value.accuracyM)} m)`;
  }
  if (typeof value !== 'string') return '';
  if (field.type === 'date') return formatCalendarDate(value);
  if (field.type === 'person') return people.find(({ id }) => id === value)?.displayName ?? 'Unknown person';
  return value;
}
