import type { FieldValues, FormField, WorkflowDefinition } from '../api/api.types';
import { getTableRows, matchesPattern } from './fields';

/** The workflows that the user may start by scanning `code`. */
export function findWorkflowsForCode(
  definitions: readonly WorkflowDefinition[],
  code: string,
): WorkflowDefinition[] {
  return definitions.filter(
    ({ canStart, scanPattern }) => canStart && scanPattern !== undefined && matchesPattern(scanPattern, code),
  );
}

/** Whether a scan field or a scan column in `values` holds exactly `code`. */
export function hasScannedValue(fields: readonly FormField[], values: FieldValues, code: string): boolean {
  return fields.some(({ key, type, columns }) =>
    columns
      ? getTableRows(values[key]).some((row) => hasScannedValue(columns, row, code))
      : type === 'scan' && values[key] === code,
  );
}
