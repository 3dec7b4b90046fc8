import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import type { SearchableType } from '@/database/searchRepository';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/themes/tokens';

import { GroupedResults } from './GroupedResults';
import { useKeywordSearch } from '../hooks/useKeywordSearch';
import { ThematicUnavailableNotice } from '../thematic/components/ThematicUnavailableNotice';

interface KeywordResultsProps {
  query: string;
  /** Limits the search to the notes and quotes of this book. */
  bookId?: string;
  noMatchesState: ReactElement;
  /** Called when the reader opens a result or a whole group. */
  onOpenResult?: () => void;
}

export function KeywordResults({
  query,
  bookId,
  noMatchesState,
  onOpenResult,
}: KeywordResultsProps): ReactElement {
  const navigation = useAppNavigation();
  const search = useKeywordSearch(query, bookId);

  function openGroup(type: SearchableType): void {
    onOpenResult?.();
    Keyboard.dismiss();
    if (type === 'book' || type === 'crossRef') navigation.navigate('AllMatches', { type, query });
    else navigation.navigate('Passages', { collection: `${type}s`, query, bookId });
  }

  return (
    <GroupedResults
      query={query}
      groups={search.isError ? undefined : search.data}
      header={<ThematicUnavailableNotice style={styles.notice} />}
      emptyState={<QueryFallback query={search}>{noMatchesState}</QueryFallback>}
      onOpenResult={onOpenResult}
      onOpenGroup={openGroup}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: SPACING.sm } });
