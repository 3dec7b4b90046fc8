import type { ReactElement, ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { ChipsField } from '@/components/fields/ChipsField';
import { FormTextField } from '@/components/fields/FormTextField';
import { Row } from '@/components/layout/Stack';

import { IsbnField } from './IsbnField';
import { TitleField } from './TitleField';
import type { Autofill } from '../../hooks/useAutofill';
import type { BookFormControl } from '../../hooks/useBookForm';

// A year BC needs a minus sign, which the numeric keypad of iOS lacks.
const YEAR_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface EditionFieldsProps {
  control: BookFormControl;
  autofill: Autofill;
  /** Text from the photo of the cover, offered as title and author. */
  coverPhrases: string[] | null;
  /** Shown under the ISBN. */
  isbnNotice: ReactNode;
}

/** The fields that describe the book itself. */
export function EditionFields({
  control,
  autofill,
  coverPhrases,
  isbnNotice,
}: EditionFieldsProps): ReactElement {
  const title = useWatch({ control, name: 'title' });
  const unusedPhrases = coverPhrases?.filter((phrase) => phrase !== title);
  return (
    <>
      <TitleField
        control={control}
        coverPhrases={coverPhrases}
        onSuggestion={autofill.applySuggestion}
      />
      <Controller
        control={control}
        name="authors"
        render={({ field: { value, onChange } }) => (
          <ChipsField
            label="Authors"
            itemKind="name"
            placeholder={value.items.length > 0 ? 'Add another author' : 'Add an author'}
            suggestions={unusedPhrases}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <IsbnField control={control} />
      {isbnNotice}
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
