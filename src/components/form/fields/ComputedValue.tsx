import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { evaluateForm, formatFieldValue } from '../../../lib/fields';
import { AppText } from '../..';
import { useFormSession, type FormInput } from '../FormSession';
import { useFieldError, type FieldInputProps } from './useFieldValue';

interface ComputedValueProps extends FieldInputProps {
  value: unknown;
}

/** A calculated amount, with its validation error until it changes. */
export function ComputedValue({ field, name, value }: ComputedValueProps) {
  const error = useFieldError(name);
  const { clearErrors } = useFormContext<FormInput>();
  const previousValue = useRef(value);
  const clearStaleError = useEffectEvent(() => error && clearErrors(name));

  useEffect(() => {
    if (previousValue.current !== value) clearStaleError();
    previousValue.current = value;
  }, [value]);

  const note = error ?? field.helpText;
  return (
    <View accessible className="gap-1 rounded-control bg-surface-muted px-3.5 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <AppText color="textMuted">{field.label}</AppText>
        <AppText variant="cardTitle">{formatFieldValue(field, value) || '–'}</AppText>
      </View>
      {!!note && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'textMuted'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

/** A computed field outside a table. It re-renders only when its result changes. */
export function ComputedField({ field, name }: FieldInputProps) {
  const { fields } = useFormSession();
  const value = useWatch<FormInput, 'values', FormInput, unknown>({
    name: 'values',
    compute: (values) => evaluateForm(fields, values).values[field.key] ?? null,
  });
  return <ComputedValue field={field} name={name} value={value} />;
}
