import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const chosenDate = new Date(2021, 5, 7);
const changeEvent = { nativeEvent: { timestamp: chosenDate.getTime(), utcOffset: 0 } };

function renderPicker(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <NativeDatePicker
      label="Day"
      value={new Date(2024, 0, 1)}
      maximumDate={new Date(2025, 0, 1)}
      onChange={onChange}
      accentColor="#8b2e2e"
      isDark={false}
      OpenButton={({ onPress }) => <Text onPress={onPress}>Open</Text>}
    />,
  );
  return onChange;
}

it('reports the date chosen in the iOS calendar', () => {
  const onChange = renderPicker('ios');

  fireEvent(screen.getByLabelText('Day'), 'valueChange', changeEvent, chosenDate);

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});

it('reports the date chosen in the Android dialog', () => {
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) => onValueChange?.(changeEvent, chosenDate));
  const onChange = renderPicker('android');

  fireEvent.press(screen.getByText('Open'));

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
