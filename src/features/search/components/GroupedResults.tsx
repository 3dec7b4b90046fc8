import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenList } from '@/components/layout/ScreenList';
import { Section } from '@/components/layout/Section';
import type { SearchableType } from '@/database/searchRepository';
import { formatNumber, joinDetails } from '@/domain/formatting';
import { SPACING } from '@/themes/tokens';

import { SearchResultCard } from './SearchResultCard';
import { useResultAnnouncement } from '../hooks/useResultAnnouncement';
import { useScrollReset } from '../hooks/useScrollReset';
import {
  describeGroups,
  formatGroupCount,
  GROUP_NAMES,
  PREVIEW_RESULT_COUNT,
} from '../resultGroups';
import type { SearchGroup, SearchResult } from '../searchResults';

type ResultRow =
  | { kind: 'heading'; group: SearchGroup; hasMore: boolean }
  | { kind: 'result'; result: SearchResult }
  | { kind: 'footer'; group: SearchGroup };

function listRows(groups: SearchGroup[], expandedTypes: SearchableType[]): ResultRow[] {
  return groups.flatMap((group, index) => {
    const isLast = index === groups.length - 1;
    const isExpanded = isLast || expandedTypes.includes(group.type);
    const results = isExpanded ? group.results : group.results.slice(0, PREVIEW_RESULT_COUNT);
    const hasMore = results.length < group.totalCount;
    const rows: ResultRow[] = [{ kind: 'heading', group, hasMore }];
    for (const result of results) rows.push({ kind: 'result', result });
    if (isLast && hasMore) rows.push({ kind: 'footer', group });
    return rows;
  });
}

function getRowKey(row: ResultRow): string {
  return row.kind === 'result'
    ? `${row.result.type}:${row.result.id}`
    : `${row.kind}:${row.group.type}`;
}

interface GroupedResultsProps {
  /** A new query scrolls to the top and collapses the groups. */
  query: string;
  /** Undefined while the search is loading or has failed. */
  groups: readonly SearchGroup[] | undefined;
  header?: ReactElement | null;
  /** Shown while there are no results, whatever the reason. */
  emptyState: ReactElement;
  onOpenResult?: () => void;
  /** Opens every match of a group. Without it, See all expands the group in this list. */
  onOpenGroup?: (type: SearchableType) => void;
}

export function GroupedResults({
  query,
  groups,
  header,
  emptyState,
  onOpenResult,
  onOpenGroup,
}: GroupedResultsProps): ReactElement {
  const listRef = useScrollReset<ResultRow>(query);
  const [expansion, setExpansion] = useState({ query, types: [] as SearchableType[] });
  const expandedTypes = expansion.query === query ? expansion.types : [];
  const visibleGroups = groups?.filter((group) => group.totalCount > 0) ?? [];
  useResultAnnouncement(groups ? describeGroups(visibleGroups) : null);

  function showGroup(type: SearchableType): void {
    if (onOpenGroup) onOpenGroup(type);
    else setExpansion({ query, types: [...expandedTypes, type] });
  }

  function renderRow(row: ResultRow): ReactElement {
    if (row.kind === 'result')
      return <SearchResultCard result={row.result} onOpen={onOpenResult} />;
    const { type, totalCount } = row.group;
    const label = `See all ${formatGroupCount(row.group)}`;
    const onPress = (): void => showGroup(type);
    if (row.kind === 'footer') return <Button variant="outlined" label={label} onPress={onPress} />;
    return (
      <View style={styles.heading}>
        <Section
          title={joinDetails([GROUP_NAMES[type].title, formatNumber(totalCount)])}
          action={
            row.hasMore && (
              <Button variant="text" label="See all" accessibilityLabel={label} onPress={onPress} />
            )
          }
        />
      </View>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={listRows(visibleGroups, expandedTypes)}
      keyExtractor={getRowKey}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => (
        <View style={item.kind === 'result' && styles.result}>{renderRow(item)}</View>
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  // The padding holds the touch target of See all, which is taller than the heading.
  heading: { paddingVertical: SPACING.md },
  result: { paddingBottom: SPACING.md },
});
