import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { BookPicker } from '@/features/library/components/BookPicker';
import type { ScreenProps } from '@/navigation/routes';

import { useLikelyPairs } from '../hooks/useLikelyPairs';

export function MergePickerScreen({ navigation, route }: ScreenProps<'MergePicker'>): ReactElement {
  const { bookId } = route.params;
  const { pairs } = useLikelyPairs();
  const likelyBooks = pairs
    .filter((pair) => pair.some(({ id }) => id === bookId))
    .flat()
    .filter(({ id }) => id !== bookId);

  return (
    <BookPicker
      title="Merge with"
      excludedBookIds={[bookId]}
      suggestions={{ title: 'Likely the same', books: likelyBooks }}
      onPick={(book) => navigation.replace('MergeBooks', { bookId, otherBookId: book.id })}
      emptyState={
        <EmptyState
          illustration="shelf"
          title="No other books"
          message="This is the only book in your library."
        >
          <Button variant="outlined" label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      }
    />
  );
}
