import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'hasError'>;

export function TextField({
  label,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox
        label={label}
        hasError={error !== undefined}
        accessibilityHint={error ?? hint}
        {...inputProps}
      />
    </Field>
  );
}
