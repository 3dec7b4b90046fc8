import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/services/DatePicker';

/** An inline calendar on iOS. Android has only a dialog. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { label, value, maximumDate, onChange, accentColor, isDark, OpenButton } = props;
  const options = {
    value,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === 'android')
    return <OpenButton value={value} onPress={() => DateTimePickerAndroid.open(options)} />;
  return (
    <DateTimePicker
      {...options}
      display="inline"
      accessibilityLabel={label}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
