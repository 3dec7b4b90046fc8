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
import { LookupNotice } from '../components/form/LookupNotice';
import { ReadingFields } from '../components/form/ReadingFields';
import { useBookDetail } from '../hooks/useBookDetail';
import { useBookForm, type BookFormSubject } from '../hooks/useBookForm';

function getTitle({ book, scan }: BookFormSubject): string {
  if (book) return 'Edit book';
  return scan ? 'Confirm book' : 'Add book';
}

function BookForm(subject: BookFormSubject): ReactElement {
  const { book, scan } = subject;
  const { control, autofill, cover, hasChanges, isSavedRef, saveBook } = useBookForm(subject);
  const lookupNotice = <LookupNotice autofill={autofill} hasCover={cover.path !== null} />;
  const footer = (
    <>
      <DuplicateWarning control={control} editedBookId={book?.id ?? null} />
      <Button
        label="Save"
        isBusy={saveBook.isRunning}
        disabled={cover.pickPhoto.isRunning}
        onPress={saveBook.run}
      />
    </>
  );

  return (
    <Screen kind="form" title={getTitle(subject)} footer={footer}>
      <Stack>
        {scan && lookupNotice}
        <CoverField control={control} autofill={autofill} cover={cover} />
        <EditionFields
          control={control}
          autofill={autofill}
          coverPhrases={cover.phrases}
          isbnNotice={!scan && lookupNotice}
        />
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
  const { bookId, scan } = route.params;
  return bookId === undefined ? <BookForm scan={scan} /> : <StoredBookForm bookId={bookId} />;
}
