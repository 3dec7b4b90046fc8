import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { BookPicker } from '@/features/library/components/BookPicker';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Asks which book a quote is from, then opens the camera. */
export function QuoteBookPickerScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <BookPicker
      title="Which book is it from?"
      onPick={(book) => navigation.replace('QuoteScan', { bookId: book.id })}
      emptyState={
        <EmptyState
          illustration="shelf"
          title="Add the book first"
          message="Every quote is kept with the book it came from."
        >
          <Button label="Add a book" onPress={() => navigation.replace('BookForm', {})} />
        </EmptyState>
      }
    />
  );
}
