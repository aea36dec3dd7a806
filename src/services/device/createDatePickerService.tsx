import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { formatIsoDay } from '../../lib/dates';
import type { DatePickerProps, DatePickerService } from '../DatePickerService';

// The native pickers work in the device's time zone, so the day is parsed in it too.
function parseDay(value: string): Date {
  return moment(value, moment.HTML5_FMT.DATE).toDate();
}

function InlineDatePicker({ value, isDark, accentColor, onPick }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseDay(value)}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onPick(formatIsoDay(date))}
    />
  );
}

function DialogDatePicker({ value, onPick, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseDay(value),
      onValueChange: (_event, date) => onPick(formatIsoDay(date)),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export function createDatePickerService(): DatePickerService {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogDatePicker }
    : { presentation: 'inline', Picker: InlineDatePicker };
}
