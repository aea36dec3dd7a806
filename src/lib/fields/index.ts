// Form rules that run offline. The server applies the same rules, and testdata/field-vectors.json
// checks both.
export { listConditionKeys, matchesCondition } from './conditions';
export { computeFieldValue, computeRowValues, isComputedField, listOperandKeys } from './computedValues';
export { FIELD_MESSAGES } from './fieldMessages';
export { getTableRows, isEmptyValue, isLocationValue } from './fieldValues';
export { formatFieldValue, type ValueFormatOptions } from './formatFieldValue';
export {
  buildSubmissionValues,
  evaluateForm,
  validateFormValues,
  type EvaluatedForm,
  type FieldErrors,
} from './formValues';
export { formatLocaleNumber, formatNumberInput, parseNumberInput, type NumberFormat } from './localeNumbers';
export { matchesPattern } from './patterns';
export { MAX_ATTACHMENTS, MAX_SCAN_LENGTH, MAX_TABLE_ROWS, validateFieldValue } from './validateFieldValue';
