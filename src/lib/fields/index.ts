// Form rules that run offline. The server applies the same rules, and testdata/field-vectors.json
// checks both.
export { computeRowValues, isComputedField, isEditableField, listOperandKeys } from './computedValues';
export { FIELD_MESSAGES } from './fieldMessages';
export { getTableRows, isEmptyValue, isLocationValue } from './fieldValues';
export { formatFieldValue } from './formatFieldValue';
export { buildSubmissionValues, evaluateForm, validateFormValues, type FieldErrors } from './formValues';
export { formatLocaleNumber, formatNumberInput, parseNumberInput } from './localeNumbers';
export { matchesPattern } from './patterns';
export {
  MAX_ATTACHMENT_COUNT,
  MAX_SCAN_LENGTH,
  MAX_TABLE_ROWS,
  validateFieldValue,
} from './validateFieldValue';
