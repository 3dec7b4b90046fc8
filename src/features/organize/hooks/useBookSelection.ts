import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import type { BookFilter } from '@/database/bookRepository';
import { listBookIds } from '@/database/organizeRepository';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import type { TabParamList } from '@/navigation/routes';
import { useServices } from '@/services/useServices';

export interface BookSelection {
  /** Null outside selection mode. */
  bookIds: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  /** Also starts selection mode. */
  toggleBook: (bookId: string) => void;
  /** Adds every book that passes the filter, loaded or not. */
  selectAll: () => void;
}

/** Selection mode of the Library. It ends by itself when the library has no books. */
export function useBookSelection(filter: BookFilter, hasBooks: boolean): BookSelection {
  const database = useDatabase();
  const { haptics } = useServices();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const [bookIds, setBookIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = bookIds !== null;
  const endSelection = (): void => setBookIds(null);
  if (isSelecting && !hasBooks) endSelection();

  const selectAll = useAction(async () => {
    const filteredIds = await listBookIds(database, filter);
    setBookIds((previousIds) => previousIds && new Set([...previousIds, ...filteredIds]));
  }, 'The books could not be selected. Try again.');
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isSelecting ? 'none' : 'flex' } });
  }, [navigation, isSelecting]);

  function toggleBook(bookId: string): void {
    haptics.signalSelection();
    setBookIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(bookId)) nextIds.delete(bookId);
      else nextIds.add(bookId);
      return nextIds;
    });
  }

  return {
    bookIds,
    startSelection: () => setBookIds(new Set()),
    endSelection,
    toggleBook,
    selectAll: selectAll.run,
  };
}
