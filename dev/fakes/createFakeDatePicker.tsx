import moment from 'moment';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps, DatePickerService } from '../../src/services/DatePickerService';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cell: { width: '14.28%', height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
  month: { flex: 1, fontSize: 16, fontWeight: '600', paddingLeft: 12 },
});

/** A month grid in place of the iOS inline calendar. Each day is labelled like "1 March 2027". */
function Picker({ value, isDark, accentColor, onPick }: DatePickerProps) {
  const [month, setMonth] = useState(() => moment(value).startOf('month'));
  const color = isDark ? 'white' : 'black';
  const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.clone().add(index, 'days'));

  const renderMonthButton = (label: string, symbol: string, offset: number) => (
    <Pressable
      role="button"
      aria-label={label}
      style={styles.cell}
      onPress={() => setMonth(month.clone().add(offset, 'months'))}
    >
      <Text style={{ color, fontSize: 24 }}>{symbol}</Text>
    </Pressable>
  );

  return (
    <View style={{ alignSelf: 'stretch' }}>
      <View style={styles.row}>
        <Text style={[styles.month, { color }]}>{month.format('MMMM YYYY')}</Text>
        {renderMonthButton('Previous month', '‹', -1)}
        {renderMonthButton('Next month', '›', 1)}
      </View>
      <View style={styles.row}>
        <View style={{ width: `${14.28 * (month.isoWeekday() - 1)}%` }} />
        {days.map((day) => {
          const isSelected = day.isSame(value, 'day');
          return (
            <Pressable
              key={day.date()}
              role="button"
              aria-label={day.format('D MMMM YYYY')}
              style={[styles.cell, isSelected && { backgroundColor: accentColor }]}
              onPress={() => onPick(day.format(moment.HTML5_FMT.DATE))}
            >
              <Text style={{ color: isSelected ? 'white' : color, fontSize: 16 }}>{day.date()}</Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function createFakeDatePicker(): DatePickerService {
  return { presentation: 'inline', Picker };
}
