import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';

import { findSharePayload } from '@/features/sharing/link/shareUrl';

import { useRecentSearches } from './useRecentSearches';
import type { RecentSearch, SearchMode } from '../recentSearches';
import { useIsThematicAvailable } from '../thematic/hooks/useThematicEngine';

/** What the Search tab shows under its field. ActiveView has one case for each kind. */
export type SearchView =
  { kind: 'idle' } | { kind: 'shareLink'; payload: string } | { kind: SearchMode; query: string };

export interface Search {
  text: string;
  setText: (text: string) => void;
  mode: SearchMode;
  setMode: (mode: SearchMode) => void;
  view: SearchView;
  isThematicAvailable: boolean;
  /** True from the field's first focus until the reader leaves the screen. */
  hasFocusedField: boolean;
  markFieldFocused: () => void;
  saveSearch: () => void;
  repeatSearch: (search: RecentSearch) => void;
}

function selectView(query: string, mode: SearchMode): SearchView {
  if (query === '') return { kind: 'idle' };
  const payload = findSharePayload(query);
  return payload === null ? { kind: mode, query } : { kind: 'shareLink', payload };
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [selectedMode, setMode] = useState<SearchMode>('keyword');
  const [hasFocusedField, setHasFocusedField] = useState(false);
  const { addSearch } = useRecentSearches();
  const isThematicAvailable = useIsThematicAvailable();
  const mode = isThematicAvailable ? selectedMode : 'keyword';
  // The field shows each keystroke before the results render.
  const view = selectView(useDeferredValue(text.trim()), mode);

  useFocusEffect(useCallback(() => () => setHasFocusedField(false), []));

  function saveSearch(): void {
    if (view.kind !== 'shareLink') addSearch({ query: text, mode });
  }

  function repeatSearch(search: RecentSearch): void {
    setText(search.query);
    setMode(search.mode);
    addSearch(search);
    Keyboard.dismiss();
  }

  return {
    text,
    setText,
    mode,
    setMode,
    view,
    isThematicAvailable,
    hasFocusedField,
    markFieldFocused: () => setHasFocusedField(true),
    saveSearch,
    repeatSearch,
  };
}
