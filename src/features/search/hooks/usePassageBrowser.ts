import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import type { PassageFilter } from '@/database/passageRepository';
import type { RootStackParamList } from '@/navigation/routes';

import { PASSAGE_COLLECTIONS } from '../passageCollections';

export interface PassageBrowser {
  text: string;
  setText: (text: string) => void;
  /** The trimmed text. When it is empty, every passage that passes `filter` is listed. */
  query: string;
  filter: PassageFilter;
  selectBook: (bookId: string | undefined) => void;
  toggleTag: (tag: string) => void;
  clearFilters: () => void;
}

export function usePassageBrowser(params: RootStackParamList['Passages']): PassageBrowser {
  const [text, setText] = useState(params.query ?? '');
  const [bookId, setBookId] = useState(params.bookId);
  const [tags, setTags] = useState(params.tag === undefined ? [] : [params.tag]);
  const filter = useMemo(
    () => ({ ...PASSAGE_COLLECTIONS[params.collection].filter, bookId, tags }),
    [params.collection, bookId, tags],
  );

  function toggleTag(tag: string): void {
    setTags(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);
  }

  const clearFilters = useCallback(() => {
    setBookId(undefined);
    setTags([]);
  }, []);

  return {
    text,
    setText,
    query: useDeferredValue(text.trim()),
    filter,
    selectBook: setBookId,
    toggleTag,
    clearFilters,
  };
}
