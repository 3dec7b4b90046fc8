import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Action } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useWriteAction } from '@/hooks/useWriteAction';

import type { SharedItem } from '../link/sharedItem';
import { findLibraryMatch, saveSharedItem, type LibraryMatch } from '../saveSharedItem';

export interface SharedItemState {
  match: UseQueryResult<LibraryMatch>;
  save: Action;
  /** True once the reader has saved the item from this screen. */
  wasSaved: boolean;
}

export function useSharedItem(item: SharedItem): SharedItemState {
  const [wasSaved, setWasSaved] = useState(false);
  const match = useDatabaseQuery(['libraryMatch', item], (database) =>
    findLibraryMatch(database, item),
  );
  const save = useWriteAction(
    (transaction) => saveSharedItem(transaction, item),
    () => setWasSaved(true),
  );
  return { match, save, wasSaved };
}
