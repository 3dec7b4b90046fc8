import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { INVALID_ISBN_MESSAGE, parseIsbn } from '@/domain/isbn';

const ISBN_13_DIGIT_COUNT = 13;

export function IsbnTextField({
  value,
  error,
  ...fieldProps
}: Omit<TextFieldProps, 'label'> & { value: string }): ReactElement {
  // A code of full length cannot become valid, so its error does not wait for the blur.
  const isFullLengthError =
    value.replace(/\D/g, '').length >= ISBN_13_DIGIT_COUNT && !parseIsbn(value);
  return (
    <TextField
      label="ISBN"
      placeholder="10 or 13 digits"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      value={value}
      error={isFullLengthError ? INVALID_ISBN_MESSAGE : error}
      {...fieldProps}
    />
  );
}
