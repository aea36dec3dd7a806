import { Big } from 'big.js';
import moment from 'moment';

import type { FormField } from '../../api/api.types';
import { FIELD_MESSAGES } from './fieldMessages';
import {
  hasTooManyDigits,
  isEmptyValue,
  isFiniteNumber,
  isLocationValue,
  isValueRecord,
  roundToDecimalPlaces,
} from './fieldValues';
import { matchesPattern } from './patterns';

export const MAX_ATTACHMENT_COUNT = 50;
export const MAX_SCAN_LENGTH = 4096;
export const MAX_TABLE_ROWS = 500;

function validateText(field: FormField, value: unknown): string | undefined {
  if (typeof value !== 'string') return FIELD_MESSAGES.invalidText;
  if (value.includes('\0')) return FIELD_MESSAGES.invalidCharacter;
  const isScan = field.type === 'scan';
  const maxLength = Math.min(field.maxLength ?? Infinity, isScan ? MAX_SCAN_LENGTH : Infinity);
  if (Array.from(value).length > maxLength) return FIELD_MESSAGES.tooLong(maxLength);
  if (field.pattern !== undefined && !matchesPattern(field.pattern, value)) {
    return isScan ? FIELD_MESSAGES.scanMismatch : FIELD_MESSAGES.textMismatch;
  }
  return undefined;
}

export function validateExactNumber(field: FormField, number: Big): string | undefined {
  const { decimalPlaces, min, max } = field;
  if (hasTooManyDigits(number)) return FIELD_MESSAGES.tooManyDigits;
  if (!roundToDecimalPlaces(number, decimalPlaces).eq(number)) {
    return decimalPlaces ? FIELD_MESSAGES.tooManyDecimalPlaces(decimalPlaces) : FIELD_MESSAGES.notInteger;
  }
  if (min !== undefined && number.lt(min)) return FIELD_MESSAGES.belowMinimum(new Big(min).toFixed());
  if (max !== undefined && number.gt(max)) return FIELD_MESSAGES.aboveMaximum(new Big(max).toFixed());
  return undefined;
}

function validateAttachments(value: unknown): string | undefined {
  if (!Array.isArray(value) || !value.every((id) => typeof id === 'string' && id !== '')) {
    return FIELD_MESSAGES.invalidAttachment;
  }
  if (value.length > MAX_ATTACHMENT_COUNT) return FIELD_MESSAGES.tooManyAttachments(MAX_ATTACHMENT_COUNT);
  return new Set(value).size < value.length ? FIELD_MESSAGES.invalidAttachment : undefined;
}

function validateTable(value: unknown): string | undefined {
  if (!Array.isArray(value) || !value.every(isValueRecord)) return FIELD_MESSAGES.invalidTable;
  return value.length > MAX_TABLE_ROWS ? FIELD_MESSAGES.tooManyRows(MAX_TABLE_ROWS) : undefined;
}

function isCalendarDate(value: unknown): boolean {
  return typeof value === 'string' && moment.utc(value, 'YYYY-MM-DD', true).isValid();
}

/**
 * The message for a value that has the wrong type or is outside the field's limits. An empty value is
 * valid. Required fields and table cells are checked by `validateFormValues`.
 */
export function validateFieldValue(field: FormField, value: unknown): string | undefined {
  if (isEmptyValue(value)) return undefined;
  switch (field.type) {
    case 'text':
    case 'scan':
      return validateText(field, value);
    case 'number':
      return isFiniteNumber(value)
        ? validateExactNumber(field, new Big(value))
        : FIELD_MESSAGES.invalidNumber;
    case 'date':
      return isCalendarDate(value) ? undefined : FIELD_MESSAGES.invalidDate;
    case 'choice':
      return field.options?.some((option) => option === value) ? undefined : FIELD_MESSAGES.invalidChoice;
    case 'boolean':
      return typeof value === 'boolean' ? undefined : FIELD_MESSAGES.invalidBoolean;
    case 'person':
      return typeof value === 'string' ? undefined : FIELD_MESSAGES.invalidPerson;
    case 'location':
      return isLocationValue(value) ? undefined : FIELD_MESSAGES.invalidLocation;
    case 'attachment':
      return validateAttachments(value);
    case 'table':
      return validateTable(value);
  }
}
