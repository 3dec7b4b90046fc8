import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { DiscardChangesGuard } from '@/components/overlays/DiscardChangesGuard';
import { useFirstValue } from '@/hooks/useFirstValue';
import type { ScreenProps } from '@/navigation/routes';

import { CoverField } from '../components/form/CoverField';
import { DuplicateWarning } from '../components/form/DuplicateWarning';
import { EditionFields } from '../components/form/EditionFields';
import { ReadingFields } from '../components/form/ReadingFields';
import { useBookDetail, type BookDetail } from '../hooks/useBookDetail';
import { useBookForm } from '../hooks/useBookForm';

function BookForm({ book }: { book?: BookDetail['book'] }): ReactElement {
  const { control, cover, hasChanges, isSavedRef, saveBook } = useBookForm(book);
  const footer = (
    <>
      <DuplicateWarning control={control} editedBookId={book?.id ?? null} />
      <Button label="Save" isBusy={saveBook.isRunning} onPress={saveBook.run} />
    </>
  );

  return (
    <Screen kind="form" title={book ? 'Edit book' : 'Add book'} footer={footer}>
      <Stack>
        <CoverField control={control} cover={cover} storedCoverPath={book?.coverPath ?? null} />
        <EditionFields control={control} />
        <ReadingFields control={control} />
      </Stack>
      <DiscardChangesGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  );
}

function StoredBookForm({ bookId }: { bookId: string }): ReactElement {
  const query = useBookDetail(bookId);
  const detail = useFirstValue(query.data);
  return detail ? (
    <BookForm book={detail.book} />
  ) : (
    <RecordFallbackScreen query={query} recordName="book" />
  );
}

export function BookFormScreen({ route }: ScreenProps<'BookForm'>): ReactElement {
  const { bookId } = route.params;
  return bookId === undefined ? <BookForm /> : <StoredBookForm bookId={bookId} />;
}
