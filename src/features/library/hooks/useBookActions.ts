import { editRecord } from '@/database/writeRecords';
import type { LabelKind } from '@/domain/labels';
import type { Book, ReadingStatus } from '@/domain/records';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePersistedStore } from '@/stores/persistedStore';

import { toggleFilterLabel } from '../libraryFilters';
import { libraryViewStore, NO_FILTER } from '../libraryViewStore';
import { createStatusChange } from '../statusChange';

interface BookActions {
  setStatus: (status: ReadingStatus) => void;
  setRating: (rating: number | null) => void;
  showBooksWithLabel: (kind: LabelKind, name: string) => void;
}

export function useBookActions(book: Book): BookActions {
  const navigation = useAppNavigation();
  const [, updateLibraryView] = usePersistedStore(libraryViewStore);
  const setStatus = useWriteAction((transaction, status: ReadingStatus) =>
    editRecord(
      transaction,
      'book',
      book.id,
      createStatusChange(book, status, transaction.getNow()),
    ),
  );
  const setRating = useWriteAction((transaction, rating: number | null) =>
    editRecord(transaction, 'book', book.id, { rating }),
  );

  return {
    setStatus: setStatus.run,
    setRating: setRating.run,
    showBooksWithLabel(kind, name) {
      updateLibraryView({ filter: toggleFilterLabel(NO_FILTER, kind, name) });
      navigation.popTo('Tabs', { screen: 'Library' });
    },
  };
}
