import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRef, type CSSProperties, type ReactElement } from 'react';

import type { DatePickerProps } from '@/services/DatePicker';

const INPUT_FORMAT = 'yyyy-MM-dd';
const HIDDEN_INPUT_STYLE: CSSProperties = { height: 1, padding: 0, border: 0, opacity: 0 };

/** Opens the browser's calendar from the app's button, as Android opens its dialog. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { label, value, maximumDate, onChange, isDark, OpenButton } = props;
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <div style={{ display: 'grid' }}>
      <OpenButton value={value} onPress={() => inputRef.current?.showPicker()} />
      <input
        ref={inputRef}
        type="date"
        required
        tabIndex={-1}
        aria-label={label}
        value={format(value, INPUT_FORMAT)}
        max={format(maximumDate, INPUT_FORMAT)}
        onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
        style={{ ...HIDDEN_INPUT_STYLE, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </div>
  );
}
