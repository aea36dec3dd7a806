import type { FieldValues, FormField } from '../api/api.types';
import {
  buildSubmissionValues,
  getTableRows,
  isEditableField,
  isEmptyValue,
  listOperandKeys,
  type FieldErrors,
} from './fields';

/** The key of the comment in field errors. */
export const COMMENT_KEY = '$comment';

/** True for a field that is editable, or computed from one that is. */
export function dependsOnInput(field: FormField, fields: readonly FormField[]): boolean {
  const operands = fields.filter(({ key }) => listOperandKeys(field).includes(key));
  return isEditableField(field) || operands.some((operand) => dependsOnInput(operand, fields));
}

/** Merges `enteredValues` into `storedValues`. Every editable field gets a value, null when empty. */
export function mergeEnteredValues(
  fields: readonly FormField[],
  storedValues: FieldValues,
  enteredValues: FieldValues,
): FieldValues {
  const values = { ...storedValues };
  for (const { key, type } of fields.filter(isEditableField)) {
    const value = key in enteredValues ? enteredValues[key] : storedValues[key];
    values[key] = type === 'table' ? getTableRows(value) : (value ?? null);
  }
  return values;
}

/** The editable values that differ from `storedValues`. A draft keeps only these, so the rest stay current. */
export function pickChangedValues(
  fields: readonly FormField[],
  storedValues: FieldValues,
  values: FieldValues,
): FieldValues {
  const serializeValue = (value: unknown) => JSON.stringify(isEmptyValue(value) ? null : value);
  const changedFields = fields.filter(
    (field) =>
      isEditableField(field) && serializeValue(values[field.key]) !== serializeValue(storedValues[field.key]),
  );
  return Object.fromEntries(changedFields.map(({ key }) => [key, values[key]]));
}

/**
 * The `values` of an answer to a task. Unchanged fields are omitted, so that an answer prepared on
 * stale `storedValues` does not revert another approver's edit in a parallel step.
 */
export function buildAnswerValues(
  fields: readonly FormField[],
  storedValues: FieldValues,
  values: FieldValues,
): FieldValues {
  const changedValues = pickChangedValues(fields, storedValues, values);
  return Object.fromEntries(
    Object.entries(buildSubmissionValues(fields, values)).filter(([key]) =>
      Object.hasOwn(changedValues, key),
    ),
  );
}

/** The values that a new request may take from an earlier one: no files and no recorded location. */
export function pickReusableValues(fields: readonly FormField[], values: FieldValues): FieldValues {
  const reusableFields = fields.filter(
    (field) =>
      isEditableField(field) && field.key in values && !['attachment', 'location'].includes(field.type),
  );
  return Object.fromEntries(
    reusableFields.map(({ key, columns }) => [
      key,
      columns ? getTableRows(values[key]).map((row) => pickReusableValues(columns, row)) : values[key],
    ]),
  );
}

/** Returns the key of the topmost error: a field key, `table.rowIndex` or the comment's key. */
export function findFirstErrorKey(fields: readonly FormField[], errors: FieldErrors): string | undefined {
  const errorPaths = Object.keys(errors).map((key) => key.split('.'));
  for (const { key } of fields) {
    const rowIndexes = errorPaths
      .filter(([fieldKey, rowIndex]) => fieldKey === key && rowIndex !== undefined)
      .map(([, rowIndex]) => Number(rowIndex));
    if (rowIndexes.length > 0) return `${key}.${Math.min(...rowIndexes)}`;
    if (key in errors) return key;
  }
  return COMMENT_KEY in errors ? COMMENT_KEY : undefined;
}

/** The ids in an attachment field's value. */
export function getAttachmentIds(value: unknown): string[] {
  return Array.isArray(value) ? value.filter((id) => typeof id === 'string') : [];
}
