import { memo, type ComponentType } from 'react';

import type { FieldType } from '../../../api/api.types';
import { isComputedField } from '../../../lib/fields';
import { AttachmentFieldInput } from './AttachmentFieldInput';
import { BooleanFieldInput, ChoiceFieldInput } from './ChoiceFieldInput';
import { ComputedField } from './ComputedValue';
import { LocationFieldInput } from './LocationFieldInput';
import { DateFieldInput, PersonFieldInput } from './PickerFieldInputs';
import { ScanFieldInput } from './ScanFieldInput';
import { NumberFieldInput, TextFieldInput } from './TypedFieldInputs';
import type { FieldInputProps } from './useFieldValue';

const INPUTS_BY_TYPE: Partial<Record<FieldType, ComponentType<FieldInputProps>>> = {
  text: TextFieldInput,
  number: NumberFieldInput,
  date: DateFieldInput,
  choice: ChoiceFieldInput,
  scan: ScanFieldInput,
  location: LocationFieldInput,
  attachment: AttachmentFieldInput,
  boolean: BooleanFieldInput,
  person: PersonFieldInput,
};

/** The control of a field or a table cell. Tables have their own: TableInput. */
export const FieldInput = memo(function FieldInput({ field, name }: FieldInputProps) {
  const Input = isComputedField(field) ? ComputedField : INPUTS_BY_TYPE[field.type];
  return Input ? <Input field={field} name={name} /> : null;
});
