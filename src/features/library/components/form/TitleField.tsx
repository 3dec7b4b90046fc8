import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/controls/Chip';
import { TextField } from '@/components/fields/TextField';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Stack } from '@/components/layout/Stack';
import { searchEditions, type Edition } from '@/database/bookIndex';
import { resolveChipsInput } from '@/domain/chipsInput';
import { formatAuthors, formatYear, joinDetails } from '@/domain/formatting';
import { useServices } from '@/services/useServices';

import type { BookFormControl } from '../../hooks/useBookForm';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

function useTitleSuggestions(text: string): Edition[] {
  const { bookIndex } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['titleSuggestions', text],
    queryFn: () => searchEditions(bookIndex, text, MAX_SUGGESTION_COUNT),
    enabled: text.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
  return text.length >= MIN_QUERY_LENGTH ? data : [];
}

interface TitleFieldProps {
  control: BookFormControl;
  /** Null until the cover is photographed. */
  coverPhrases: string[] | null;
  onSuggestion: (edition: Edition) => void;
}

/** Offers the text of a photographed cover and, until there is an author, books from the index. */
export function TitleField({ control, coverPhrases, onSuggestion }: TitleFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'title' });
  const hasAuthor = resolveChipsInput(useWatch({ control, name: 'authors' })).length > 0;
  const suggestions = useTitleSuggestions(hasAuthor ? '' : value.trim());
  const hasPhrases = coverPhrases !== null && coverPhrases.length > 0;
  const isCoverUnreadable = coverPhrases?.length === 0;

  return (
    <Stack gap="sm">
      <TextField
        ref={ref}
        label="Title (required)"
        autoCapitalize="words"
        placeholder={hasPhrases ? 'Choose or type it' : undefined}
        hint={
          isCoverUnreadable && value === '' ? 'No text could be read from the cover.' : undefined
        }
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
      />
      {hasPhrases && (
        <ChipGroup>
          {coverPhrases.map((phrase) => (
            <Chip
              key={phrase}
              role="radio"
              label={phrase}
              accessibilityLabel={`Use ${phrase} as the title`}
              isSelected={phrase === value}
              onPress={() => onChange(phrase)}
            />
          ))}
        </ChipGroup>
      )}
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((edition) => (
            <ListRow
              key={edition.isbn13}
              title={edition.title}
              caption={joinDetails([
                formatAuthors(edition.authors),
                edition.year !== null && formatYear(edition.year),
              ])}
              numberOfLines={2}
              trailing={<Icon source={Add01Icon} size={20} color="accent" />}
              onPress={() => onSuggestion(edition)}
            />
          ))}
        </ListCard>
      )}
    </Stack>
  );
}
