import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import type { ScreenProps } from '@/navigation/routes';

import { BookPicker } from '../components/BookPicker';
import { useBookDetail } from '../hooks/useBookDetail';

export function CrossRefPickerScreen({
  navigation,
  route,
}: ScreenProps<'CrossRefPicker'>): ReactElement {
  const { bookId } = route.params;
  const detail = useBookDetail(bookId);
  if (!detail.data) return <RecordFallbackScreen query={detail} recordName="book" />;

  return (
    <BookPicker
      title="Link a book"
      excludedBookIds={[bookId, ...detail.data.linkedBooks.map(({ book }) => book.id)]}
      onPick={(book) => navigation.replace('CrossRefEditor', { bookId, otherBookId: book.id })}
      emptyState={
        <EmptyState
          illustration="link"
          title="No other books to link"
          message="Add another book to your library, then link the two."
        >
          <Button
            variant="outlined"
            label="Add a book"
            onPress={() => navigation.replace('BookForm', {})}
          />
        </EmptyState>
      }
    />
  );
}
