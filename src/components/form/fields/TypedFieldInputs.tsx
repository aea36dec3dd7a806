import { useState } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import type { FormField } from '../../../api/api.types';
import { formatNumberInput, parseNumberInput } from '../../../lib/fields';
import { AppText, LabeledInput } from '../..';
import { useFieldValue, type FieldInputProps } from './useFieldValue';

export function TextFieldInput(props: FieldInputProps) {
  const { text, captions, setValue, validateValue } = useFieldValue(props);
  const { multiline, maxLength = Infinity } = props.field;

  // The input's own maxLength counts UTF-16 units and would cut pasted text, so it is not used.
  function changeText(nextText: string) {
    setValue(nextText);
    if (Array.from(nextText).length > maxLength) validateValue(nextText);
  }

  return (
    <LabeledInput
      {...captions}
      multiline={multiline}
      value={text}
      onChangeText={changeText}
      onBlur={() => validateValue()}
    />
  );
}

function getNumberKeyboardType({ min, decimalPlaces }: FormField): KeyboardTypeOptions {
  if (min !== undefined && min >= 0) return decimalPlaces === 0 ? 'number-pad' : 'decimal-pad';
  // The iOS number pads have no minus sign.
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}

export function NumberFieldInput(props: FieldInputProps) {
  const { value, captions, setValue, validateValue } = useFieldValue(props);
  const { currency } = props.field;
  // The text is kept as typed: "1." and "1.50" would not survive a round trip through the value.
  const [text, setText] = useState(() => formatNumberInput(value));

  function changeText(nextText: string) {
    setText(nextText);
    setValue(parseNumberInput(nextText));
  }

  return (
    <LabeledInput
      {...captions}
      keyboardType={getNumberKeyboardType(props.field)}
      value={text}
      onChangeText={changeText}
      onBlur={() => validateValue()}
      trailing={
        currency && (
          <AppText variant="label" color="textMuted" className="pr-3.5">
            {currency}
          </AppText>
        )
      }
    />
  );
}
