import { useState } from 'react';

import type { Person } from '../../../api/api.types';
import { formatFieldValue } from '../../../lib/fields';
import { InitialsAvatar, LabeledControl } from '../..';
import { PersonPickerSheet } from '../../people/PersonPickerSheet';
import { DateInput } from '../DateInput';
import { useFormSession } from '../FormSession';
import { PickerBox } from '../PickerBox';
import { useFieldValue, type FieldInputProps } from './useFieldValue';

export function DateFieldInput(props: FieldInputProps) {
  const { text, captions, setValue } = useFieldValue(props);
  return (
    <DateInput
      {...captions}
      value={text}
      onChange={setValue}
      onClear={captions.isRequired ? undefined : () => setValue(null)}
    />
  );
}

export function PersonFieldInput(props: FieldInputProps) {
  const { value, captions, setValue } = useFieldValue(props);
  const { people, addPerson } = useFormSession();
  const [isOpen, setIsOpen] = useState(false);
  const displayName = formatFieldValue(props.field, value, { people });

  function choosePerson(person: Person) {
    addPerson(person);
    setValue(person.id);
    setIsOpen(false);
  }

  return (
    <LabeledControl {...captions}>
      <PickerBox
        label={captions.label}
        text={displayName}
        placeholder="Choose a person"
        icon="person-outline"
        leading={displayName !== '' && <InitialsAvatar name={displayName} size="small" />}
        hasError={!!captions.error}
        onPress={() => setIsOpen(true)}
        onClear={captions.isRequired ? undefined : () => setValue(null)}
      />
      <PersonPickerSheet
        isVisible={isOpen}
        title={captions.label}
        onPick={choosePerson}
        onClose={() => setIsOpen(false)}
      />
    </LabeledControl>
  );
}
