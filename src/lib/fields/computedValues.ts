import { Big } from 'big.js';

import type { FieldValues, FormField } from '../../api/api.types';
import { listConditionKeys } from './conditions';
import { getTableRows, isFiniteNumber, roundToDecimalPlaces } from './fieldValues';

export function isComputedField(field: FormField): boolean {
  return field.sum !== undefined || field.product !== undefined;
}

export function isEditableField(field: FormField): boolean {
  return !field.readOnly && !isComputedField(field);
}

/** The keys of the sibling fields that a computed field is calculated from. */
export function listOperandKeys(field: FormField): string[] {
  return field.sum === undefined ? (field.product ?? []) : field.sum.split('.').slice(0, 1);
}

/** Orders fields so that each follows those that determine its value or visibility. */
export function sortByDependency(fields: readonly FormField[]): FormField[] {
  const unvisited = new Map(fields.map((field) => [field.key, field]));
  const sorted: FormField[] = [];
  function visitField(key: string): void {
    const field = unvisited.get(key);
    if (field === undefined) return;
    unvisited.delete(key);
    [...listConditionKeys(field.visibleWhen), ...listOperandKeys(field)].forEach(visitField);
    sorted.push(field);
  }
  fields.forEach((field) => visitField(field.key));
  return sorted;
}

function calculateProduct(keys: readonly string[], siblings: FieldValues): Big | undefined {
  const factors = keys.map((key) => siblings[key]);
  if (!factors.every(isFiniteNumber)) return undefined;
  return factors.reduce((product, factor) => product.times(factor), new Big(1));
}

function calculateSum(columnPath: string, siblings: FieldValues): Big | undefined {
  const [tableKey = '', columnKey = ''] = columnPath.split('.');
  const rows = getTableRows(siblings[tableKey]);
  if (rows.length === 0) return undefined;
  const terms = rows.map((row) => row[columnKey]).filter(isFiniteNumber);
  return terms.reduce((sum, term) => sum.plus(term), new Big(0));
}

/** The exact value of a computed field, rounded to its decimalPlaces. */
export function computeExactValue(field: FormField, siblings: FieldValues): Big | undefined {
  const number =
    field.sum === undefined
      ? calculateProduct(field.product ?? [], siblings)
      : calculateSum(field.sum, siblings);
  return number && roundToDecimalPlaces(number, field.decimalPlaces);
}

/**
 * A computed field's value. `siblings` is the form's values, or the row for a column. A product with
 * an empty factor and a sum over no rows are undefined.
 */
export function computeFieldValue(field: FormField, siblings: FieldValues): number | undefined {
  const number = computeExactValue(field, siblings);
  // toFixed drops the sign of a negative zero.
  return number && Number(number.toFixed());
}

/** A copy of a table row with its computed cells filled in. */
export function computeRowValues(columns: readonly FormField[], row: FieldValues): FieldValues {
  const result = { ...row };
  for (const column of sortByDependency(columns).filter(isComputedField)) {
    result[column.key] = computeFieldValue(column, result);
  }
  return result;
}
