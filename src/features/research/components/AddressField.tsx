import type { ReactElement } from 'react';

import { FormTextField } from '@/components/fields/FormTextField';
import type { TextFieldProps } from '@/components/fields/TextField';

import type { LinkFormControl } from '../hooks/useLinkForm';

/** A URL input that wraps, and whose Return key closes the keyboard. */
export function AddressField(
  fieldProps: TextFieldProps & { control: LinkFormControl },
): ReactElement {
  return (
    <FormTextField
      name="address"
      minHeight={100}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      {...fieldProps}
    />
  );
}
