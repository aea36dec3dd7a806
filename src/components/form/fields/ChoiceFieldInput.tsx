import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { matchesSearch } from '../../../lib/foldSearchText';
import {
  AppIcon,
  AppText,
  LabeledControl,
  ModalSheet,
  NoResultsState,
  PillGroup,
  RecyclingList,
  SearchField,
} from '../..';
import { PickerBox } from '../PickerBox';
import { useFieldValue, type FieldInputProps } from './useFieldValue';

const MAX_PILL_COUNT = 4;
const BOOLEAN_OPTIONS = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];

/** Pills show that a question is unanswered, which a switch cannot. A second tap clears an optional answer. */
export function BooleanFieldInput(props: FieldInputProps) {
  const { value, captions, setValue } = useFieldValue(props);
  const chooseAnswer = (answer: boolean) =>
    setValue(answer === value && !captions.isRequired ? null : answer);
  return (
    <LabeledControl {...captions}>
      <PillGroup
        label={captions.label}
        options={BOOLEAN_OPTIONS}
        value={String(value)}
        onChange={(answer) => chooseAnswer(answer === 'true')}
      />
    </LabeledControl>
  );
}

export function ChoiceFieldInput(props: FieldInputProps) {
  const { text, captions, setValue } = useFieldValue(props);
  const { options = [], required, label } = props.field;
  const [isOpen, setIsOpen] = useState(false);

  if (options.length <= MAX_PILL_COUNT) {
    return (
      <LabeledControl {...captions}>
        <PillGroup
          label={label}
          options={options.map((option) => ({ value: option, label: option }))}
          value={text}
          onChange={(option) => setValue(option === text && !required ? null : option)}
        />
      </LabeledControl>
    );
  }

  function chooseOption(option: string) {
    setValue(option);
    setIsOpen(false);
  }

  return (
    <LabeledControl {...captions}>
      <PickerBox
        label={label}
        text={text}
        placeholder="Choose"
        icon="chevron-down"
        hasError={!!captions.error}
        onPress={() => setIsOpen(true)}
        onClear={required ? undefined : () => setValue(null)}
      />
      <ModalSheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={label} isScrollable={false}>
        <OptionSearch label={label} options={options} selectedOption={text} onChoose={chooseOption} />
      </ModalSheet>
    </LabeledControl>
  );
}

interface OptionSearchProps {
  label: string;
  options: string[];
  selectedOption: string;
  onChoose: (option: string) => void;
}

function OptionSearch({ label, options, selectedOption, onChoose }: OptionSearchProps) {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label="Search options" value={query} onChangeText={setQuery} />
      <View role="radiogroup" aria-label={label} className="flex-1">
        <RecyclingList
          data={options.filter((option) => matchesSearch(query, [option]))}
          keyExtractor={(option) => option}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<NoResultsState query={query} onClear={() => setQuery('')} />}
          renderItem={({ item: option }) => {
            const isSelected = option === selectedOption;
            return (
              <Pressable
                role="radio"
                aria-label={option}
                aria-checked={isSelected}
                onPress={() => onChoose(option)}
                className={`min-h-[52px] flex-row items-center gap-3 rounded-control px-3.5 py-3 active:opacity-60 ${isSelected ? 'bg-primary-tint' : 'bg-surface'}`}
              >
                <AppIcon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  color={isSelected ? 'primaryText' : 'textMuted'}
                />
                <AppText weight={isSelected ? 'semibold' : 'regular'} className="flex-1">
                  {option}
                </AppText>
              </Pressable>
            );
          }}
        />
      </View>
    </>
  );
}
