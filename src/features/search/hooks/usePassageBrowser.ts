import { useDeferredValue, useState } from 'react';

import type { PassageFilter } from '@/database/passageRepository';
import type { RootStackParamList } from '@/navigation/routes';

import { PASSAGE_COLLECTIONS } from '../passageCollections';

export interface PassageBrowser {
  text: string;
  setText: (text: string) => void;
  /** The trimmed text. When it is empty, every passage that passes `filter` is listed. */
  query: string;
  filter: PassageFilter;
  /** True when a book or a tag is selected. */
  isFiltered: boolean;
  selectBook: (bookId: string | undefined) => void;
  toggleTag: (tag: string) => void;
  clearFilters: () => void;
}

export function usePassageBrowser(params: RootStackParamList['Passages']): PassageBrowser {
  const [text, setText] = useState(params.query ?? '');
  const [bookId, setBookId] = useState(params.bookId);
  const [tags, setTags] = useState(params.tag === undefined ? [] : [params.tag]);

  function toggleTag(tag: string): void {
    setTags(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);
  }

  function clearFilters(): void {
    setBookId(undefined);
    setTags([]);
  }

  return {
    text,
    setText,
    query: useDeferredValue(text.trim()),
    filter: { ...PASSAGE_COLLECTIONS[params.collection].filter, bookId, tags },
    isFiltered: bookId !== undefined || tags.length > 0,
    selectBook: setBookId,
    toggleTag,
    clearFilters,
  };
}
