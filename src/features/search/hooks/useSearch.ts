import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';

import { useRecentSearches } from './useRecentSearches';
import type { RecentSearch, SearchMode } from '../recentSearches';
import { useIsThematicAvailable } from '../thematic/hooks/useThematicEngine';

export interface Search {
  text: string;
  setText: (text: string) => void;
  /** The trimmed text. It lags behind `text`, so that the field shows each keystroke first. */
  query: string;
  mode: SearchMode;
  setMode: (mode: SearchMode) => void;
  isThematicAvailable: boolean;
  /** True from the field's first focus until the reader leaves the screen. */
  hasFocusedField: boolean;
  markFieldFocused: () => void;
  saveSearch: () => void;
  repeatSearch: (search: RecentSearch) => void;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [selectedMode, setMode] = useState<SearchMode>('keyword');
  const [hasFocusedField, setHasFocusedField] = useState(false);
  const { addSearch } = useRecentSearches();
  const isThematicAvailable = useIsThematicAvailable();
  const mode = isThematicAvailable ? selectedMode : 'keyword';

  useFocusEffect(useCallback(() => () => setHasFocusedField(false), []));

  const repeatSearch = useCallback((search: RecentSearch) => {
    setText(search.query);
    setMode(search.mode);
  }, []);

  return {
    text,
    setText,
    query: useDeferredValue(text.trim()),
    mode,
    setMode,
    isThematicAvailable,
    hasFocusedField,
    markFieldFocused: () => setHasFocusedField(true),
    saveSearch: () => addSearch({ query: text, mode }),
    repeatSearch,
  };
}
