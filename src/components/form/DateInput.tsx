import { useContext, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import { formatCalendarDate, formatIsoDay } from '../../lib/dates';
import { useAppTheme } from '../../theme';
import { AppButton, LabeledControl, ModalSheet, SheetsHiddenContext } from '..';
import { PickerBox } from './PickerBox';

interface DateInputProps {
  label: string;
  /** A day as `YYYY-MM-DD`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  onClear?: () => void;
  isRequired?: boolean;
  helpText?: string;
  error?: string;
}

export function DateInput({ value, onChange, onClear, ...captions }: DateInputProps) {
  const { datePicker } = useServices();
  const { colors, isDark } = useAppTheme();
  const isAppLocked = useContext(SheetsHiddenContext);
  const [isOpen, setIsOpen] = useState(false);
  const [selectedDay, setSelectedDay] = useState('');
  const isDialog = datePicker.presentation === 'dialog';

  function openPicker() {
    setSelectedDay(value || formatIsoDay());
    setIsOpen(true);
  }

  function confirmDay(day: string) {
    setIsOpen(false);
    onChange(day);
  }

  // The inline calendar also reports a day while the user scrolls to another month, so it needs "Done".
  const picker = (
    <datePicker.Picker
      value={selectedDay}
      isDark={isDark}
      accentColor={colors.primary}
      onPick={isDialog ? confirmDay : setSelectedDay}
      onDismiss={() => setIsOpen(false)}
    />
  );

  return (
    <LabeledControl {...captions}>
      <PickerBox
        label={captions.label}
        text={value ? formatCalendarDate(value) : undefined}
        placeholder="Choose a date"
        icon="calendar-outline"
        hasError={!!captions.error}
        onPress={openPicker}
        onClear={onClear}
      />
      {isDialog ? (
        isOpen && !isAppLocked && picker
      ) : (
        <ModalSheet
          isVisible={isOpen}
          onClose={() => setIsOpen(false)}
          title={captions.label}
          footer={<AppButton label="Done" onPress={() => confirmDay(selectedDay)} />}
        >
          <View className="items-center">{picker}</View>
        </ModalSheet>
      )}
    </LabeledControl>
  );
}
