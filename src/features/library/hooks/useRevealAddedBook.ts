import { useEffect, useRef } from 'react';

import { getLastAddedBook } from '@/database/bookRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/services/useServices';
import { usePersistedStore } from '@/stores/persistedStore';

import { libraryViewStore, NO_FILTER } from '../libraryViewStore';

/** Clears the Library's filter when it would hide a book that has just been added on this device. */
export function useRevealAddedBook(): void {
  const { installId } = useServices();
  const [{ filter }, updateView] = usePersistedStore(libraryViewStore);
  const { data: lastBook } = useDatabaseQuery(['lastAddedBook', filter], (database) =>
    getLastAddedBook(database, filter, installId),
  );
  const seenRowIdRef = useRef<number | null>(null);

  useEffect(() => {
    if (!lastBook) return;
    const isNew = seenRowIdRef.current !== null && lastBook.rowId > seenRowIdRef.current;
    seenRowIdRef.current = lastBook.rowId;
    if (isNew && lastBook.isFilteredOut) updateView({ filter: NO_FILTER });
  }, [lastBook, updateView]);
}
