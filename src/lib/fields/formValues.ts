import type { FieldValues, FormField } from '../../api/api.types';
import {
  computeExactValue,
  computeFieldValue,
  computeRowValues,
  isComputedField,
  isEditableField,
  sortByDependency,
} from './computedValues';
import { matchesCondition } from './conditions';
import { FIELD_MESSAGES } from './fieldMessages';
import { getTableRows, isEmptyValue } from './fieldValues';
import { MAX_TABLE_ROWS, validateExactNumber, validateFieldValue } from './validateFieldValue';

/** Messages by field key, and by `table.rowIndex.column` for a cell. */
export type FieldErrors = Record<string, string>;

export interface EvaluatedForm {
  /** The values with computed ones filled in and hidden ones removed. */
  values: FieldValues;
  /** The fields whose `visibleWhen` holds, in form order. */
  visibleFields: FormField[];
}

/** Applies `visibleWhen` and computed values. A hidden field counts as empty for the fields that read it. */
export function evaluateForm(fields: readonly FormField[], enteredValues: FieldValues): EvaluatedForm {
  const values = { ...enteredValues };
  const hiddenKeys = new Set<string>();
  for (const field of sortByDependency(fields)) {
    const { key, columns, visibleWhen } = field;
    if (visibleWhen && !matchesCondition(visibleWhen, values)) {
      hiddenKeys.add(key);
      delete values[key];
    } else if (isComputedField(field)) {
      values[key] = computeFieldValue(field, values);
    } else if (
      columns &&
      validateFieldValue(field, values[key]) === undefined &&
      !isEmptyValue(values[key])
    ) {
      values[key] = getTableRows(values[key]).map((row) => computeRowValues(columns, row));
    }
  }
  return { values, visibleFields: fields.filter((field) => !hiddenKeys.has(field.key)) };
}

function validateAmongSiblings(
  field: FormField,
  siblings: FieldValues,
  requiresValidation: boolean,
): string | undefined {
  const value = siblings[field.key];
  if (isEmptyValue(value)) return requiresValidation && field.required ? FIELD_MESSAGES.required : undefined;
  const computedValue = isComputedField(field) ? computeExactValue(field, siblings) : undefined;
  return computedValue ? validateExactNumber(field, computedValue) : validateFieldValue(field, value);
}

function validateCells(table: FormField, rows: FieldValues[], requiresValidation: boolean): FieldErrors {
  const errors: FieldErrors = {};
  rows.forEach((row, rowIndex) => {
    for (const column of table.columns ?? []) {
      const message = validateAmongSiblings(column, row, requiresValidation);
      if (message === undefined) continue;
      errors[table.key] ??= FIELD_MESSAGES.invalidCell(rowIndex, column.label, message);
      errors[`${table.key}.${rowIndex}.${column.key}`] = message;
    }
  });
  return errors;
}

/**
 * The errors of the visible fields that are editable or computed. `requiresValidation` is the chosen
 * path's: when false, required fields may be empty, but types and limits still apply.
 */
export function validateFormValues(
  fields: readonly FormField[],
  enteredValues: FieldValues,
  { requiresValidation }: { requiresValidation: boolean },
): FieldErrors {
  const { values, visibleFields } = evaluateForm(fields, enteredValues);
  const errors: FieldErrors = {};
  let rowCount = 0;
  for (const field of visibleFields.filter(
    (candidate) => !candidate.readOnly || isComputedField(candidate),
  )) {
    const message = validateAmongSiblings(field, values, requiresValidation);
    if (message !== undefined) {
      errors[field.key] = message;
    } else if (field.type === 'table') {
      const rows = getTableRows(values[field.key]);
      Object.assign(errors, validateCells(field, rows, requiresValidation));
      rowCount += rows.length;
      if (rows.length > 0 && rowCount > MAX_TABLE_ROWS) {
        errors[field.key] ??= FIELD_MESSAGES.tooManyRowsInForm(MAX_TABLE_ROWS);
      }
    }
  }
  return errors;
}

function pickEditableValues(fields: readonly FormField[], values: FieldValues): FieldValues {
  const result: FieldValues = {};
  for (const field of fields.filter(isEditableField)) {
    const { key, columns } = field;
    if (isEmptyValue(values[key])) {
      result[key] = null;
    } else {
      result[key] = columns
        ? getTableRows(values[key]).map((row) => pickEditableValues(columns, row))
        : values[key];
    }
  }
  return result;
}

/** The `values` of a submission: every visible, editable field, with null for an empty one. */
export function buildSubmissionValues(fields: readonly FormField[], enteredValues: FieldValues): FieldValues {
  const { values, visibleFields } = evaluateForm(fields, enteredValues);
  return pickEditableValues(visibleFields, values);
}
