import { useController, useFormContext, useFormState } from 'react-hook-form';

import type { FormField } from '../../../api/api.types';
import { validateFieldValue } from '../../../lib/fields';
import type { FormInput } from '../FormSession';

export interface FieldInputProps {
  field: FormField;
  /** `values.key`, or `values.table.rowIndex.column` for a cell. */
  name: `values.${string}`;
}

/** Subscribes to the error at `name`, for a part of the form that has no input of its own. */
export function useFieldError(name: FieldInputProps['name']): string | undefined {
  const { getFieldState } = useFormContext<FormInput>();
  return getFieldState(name, useFormState<FormInput>({ name, exact: true })).error?.message;
}

/** Subscribes to one field's value and error, and to nothing else in the form. */
export function useFieldValue({ field, name }: FieldInputProps) {
  const { setError, clearErrors } = useFormContext<FormInput>();
  const { field: input, fieldState } = useController<FormInput>({ name });
  const value: unknown = input.value;
  const error = fieldState.error?.message;

  return {
    value,
    text: typeof value === 'string' ? value : '',
    captions: { label: field.label, isRequired: field.required, helpText: field.helpText, error },
    setValue(nextValue: unknown) {
      if (error) clearErrors(name);
      input.onChange(nextValue);
    },
    /** Sets the error for a wrong type or an exceeded limit. `required` is checked when a path is chosen. */
    validateValue(candidate: unknown = value) {
      const message = validateFieldValue(field, candidate);
      if (message) setError(name, { message });
    },
  };
}
