import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/DatePicker';

/** Takes the day as text, such as "2021-06-07". */
export function FakeDatePicker({ label, value, onChange }: DatePickerProps) {
  return (
    <TextInput
      aria-label={label}
      value={format(value, 'yyyy-MM-dd')}
      onChangeText={(text) => onChange(parseISO(text))}
    />
  );
}
