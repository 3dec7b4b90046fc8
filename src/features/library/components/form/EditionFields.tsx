import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { ChipsField } from '@/components/fields/ChipsField';
import { FormTextField } from '@/components/fields/FormTextField';
import { TextField } from '@/components/fields/TextField';
import { Row } from '@/components/layout/Stack';
import { INVALID_ISBN_MESSAGE, parseIsbn } from '@/domain/isbn';

import type { BookFormControl } from '../../hooks/useBookForm';

const ISBN_13_DIGIT_COUNT = 13;
// A year BC needs a minus sign, which the numeric keypad of iOS lacks.
const YEAR_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface FieldsProps {
  control: BookFormControl;
}

function IsbnField({ control }: FieldsProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'isbn' });
  // A code of full length cannot become valid, so its error does not wait for the blur.
  const isFullLengthError =
    value.replace(/\D/g, '').length >= ISBN_13_DIGIT_COUNT && !parseIsbn(value);
  return (
    <TextField
      ref={ref}
      label="ISBN"
      placeholder="10 or 13 digits"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={isFullLengthError ? INVALID_ISBN_MESSAGE : fieldState.error?.message}
    />
  );
}

/** The fields that describe the book itself. */
export function EditionFields({ control }: FieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title (required)"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="authors"
        render={({ field: { value, onChange } }) => (
          <ChipsField
            label="Authors"
            itemKind="name"
            placeholder={value.items.length > 0 ? 'Add another author' : 'Add an author'}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <IsbnField control={control} />
      <Row gap="md" style={styles.pair}>
        <FormTextField
          control={control}
          name="year"
          label="Year"
          keyboardType={YEAR_KEYBOARD}
          style={styles.pairedField}
        />
        <FormTextField
          control={control}
          name="pages"
          label="Pages"
          inputMode="numeric"
          style={styles.pairedField}
        />
      </Row>
      <FormTextField control={control} name="publisher" label="Publisher" autoCapitalize="words" />
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, pairedField: { flex: 1 } });
