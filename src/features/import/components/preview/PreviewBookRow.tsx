import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BookRow } from '@/components/books/BookRow';
import { Button } from '@/components/controls/Button';
import { joinDetails } from '@/domain/formatting';
import { useLayout } from '@/themes/layout';

import { listAdditions } from '../../importMessages';
import { isRestorable, type PreviewBook } from '../../importPreview';

const OUTCOME_NAMES: Record<PreviewBook['outcome'], string> = {
  new: 'New',
  duplicate: 'In your library',
  deleted: 'Deleted',
  restored: 'To restore',
};

interface PreviewBookRowProps {
  previewBook: PreviewBook;
  onToggleRestore: (bookId: string) => void;
}

export function PreviewBookRow({
  previewBook,
  onToggleRestore,
}: PreviewBookRowProps): ReactElement {
  const { isLargeText } = useLayout();
  const { book, bookId, outcome, quoteCount, noteCount } = previewBook;
  const additions = listAdditions({ quotes: quoteCount, notes: noteCount }).join(', ');
  const buttonLabel = outcome === 'deleted' ? 'Restore' : 'Skip';
  const restoreButton = isRestorable(previewBook) && (
    <Button
      variant="text"
      label={buttonLabel}
      accessibilityLabel={`${buttonLabel} ${book.title}`}
      onPress={() => onToggleRestore(bookId)}
      style={isLargeText && styles.stackedButton}
    />
  );

  return (
    <>
      <BookRow
        book={book}
        caption={joinDetails([additions || book.authors[0], OUTCOME_NAMES[outcome]])}
        numberOfLines={isLargeText ? 4 : 2}
        trailing={!isLargeText && restoreButton}
      />
      {isLargeText && restoreButton}
    </>
  );
}

const styles = StyleSheet.create({ stackedButton: { alignSelf: 'flex-start' } });
