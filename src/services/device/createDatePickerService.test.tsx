import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePickerService } from './createDatePickerService';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const { Picker } = createDatePickerService();
  const onPick = jest.fn();
  const view = render(
    <Picker value="2027-03-01" isDark accentColor="blue" onPick={onPick} onDismiss={jest.fn()} />,
  );
  const nativePicker = (platform === 'ios' ? DateTimePicker : DateTimePickerAndroid.open) as jest.Mock;
  return { view, onPick, nativeProps: nativePicker.mock.lastCall[0] };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  it('opens on the same calendar day in the device time zone', () => {
    expect(renderPicker(platform).nativeProps.value).toEqual(new Date(2027, 2, 1));
  });

  it.each([0, 23])('reports the local day of a date at hour %i', (hour) => {
    const { nativeProps, onPick } = renderPicker(platform);
    nativeProps.onValueChange({}, new Date(2027, 2, 1, hour, 30));
    expect(onPick).toHaveBeenCalledWith('2027-03-01');
  });
});

it('follows the app theme on iOS', () => {
  expect(renderPicker('ios').nativeProps.themeVariant).toBe('dark');
});

it('dismisses the Android dialog when it unmounts', () => {
  const { view } = renderPicker('android');
  jest.mocked(DateTimePickerAndroid.dismiss).mockClear();
  view.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
