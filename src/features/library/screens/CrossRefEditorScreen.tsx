import Unlink01Icon from '@hugeicons/core-free-icons/Unlink01Icon';
import type { ReactElement } from 'react';

import { BookRow } from '@/components/books/BookRow';
import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/fields/TextField';
import { ListCard } from '@/components/layout/Card';
import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { DiscardChangesGuard } from '@/components/overlays/DiscardChangesGuard';
import type { BookSummary, CrossRef } from '@/domain/records';
import { useBookSummary } from '@/hooks/useBookSummary';
import { useFirstValue } from '@/hooks/useFirstValue';
import type { ScreenProps } from '@/navigation/routes';

import { useBookDetail } from '../hooks/useBookDetail';
import { useCrossRefEditor } from '../hooks/useCrossRefEditor';

interface CrossRefFormProps {
  book: BookSummary;
  otherBook: BookSummary;
  crossRef: CrossRef | undefined;
}

function CrossRefForm({ book, otherBook, crossRef }: CrossRefFormProps): ReactElement {
  const { comment, setComment, commentError, hasChanges, isSavedRef, saveLink, removeLink } =
    useCrossRefEditor(book, otherBook, crossRef);
  return (
    <Screen
      kind="form"
      title="Cross-reference"
      footer={
        <Button
          label="Save"
          disabled={commentError !== undefined}
          isBusy={saveLink.isRunning}
          onPress={saveLink.run}
        />
      }
    >
      <ListCard>
        <BookRow book={book} />
        <BookRow book={otherBook} />
      </ListCard>
      <TextField
        label="Comment"
        placeholder="How are these books related?"
        hint="Optional. The link and its comment show on both books."
        error={commentError}
        minHeight={120}
        value={comment}
        onChangeText={setComment}
      />
      {crossRef && (
        <Button
          variant="destructive"
          icon={Unlink01Icon}
          label="Remove link"
          onPress={() => removeLink.run(crossRef.id)}
        />
      )}
      <DiscardChangesGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  );
}

export function CrossRefEditorScreen({ route }: ScreenProps<'CrossRefEditor'>): ReactElement {
  const { bookId, otherBookId, crossRefId } = route.params;
  const detailQuery = useBookDetail(bookId);
  const otherBookQuery = useBookSummary(otherBookId);
  const detail = useFirstValue(detailQuery.data);
  const otherBook = useFirstValue(otherBookQuery.data);
  if (!detail) return <RecordFallbackScreen query={detailQuery} recordName="book" />;
  if (!otherBook) return <RecordFallbackScreen query={otherBookQuery} recordName="book" />;

  const link = detail.linkedBooks.find(({ crossRef }) => crossRef.id === crossRefId);
  return <CrossRefForm book={detail.book} otherBook={otherBook} crossRef={link?.crossRef} />;
}
