import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { SlidingTabs } from '@/components/controls/SlidingTabs';
import { Text } from '@/components/Text';
import { formatCount, formatNumber, STATUS_NAMES } from '@/domain/formatting';
import type { BookStatus } from '@/domain/records';
import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import type { LibraryFacets } from '../../libraryFilters';

type StatusTab = BookStatus | 'all';

const PERMANENT_TABS: StatusTab[] = ['all', 'reading', 'want', 'read'];
/** Shown only while they have books or are selected. */
const OPTIONAL_TABS: BookStatus[] = ['abandoned', 'pendingLookup'];

interface StatusTabsProps {
  facets: LibraryFacets;
  status: BookStatus | null;
  onChange: (status: BookStatus | null) => void;
}

export function StatusTabs({ facets, status, onChange }: StatusTabsProps): ReactElement {
  const styles = useStyles();
  const { contentWidth, fontScale, gutter } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const names = { all: 'All', ...STATUS_NAMES };
  const totalCount = Object.values(facets.statusCounts).reduce((sum, count) => sum + count);
  const counts = { all: totalCount, ...facets.statusCounts };
  const tabs = [
    ...PERMANENT_TABS,
    ...OPTIONAL_TABS.filter((tab) => counts[tab] > 0 || tab === status),
  ];
  const selectedTab: StatusTab = status ?? 'all';

  // Scrolling in proportion to the selected tab's index keeps that tab on screen.
  const maxOffset = Math.max(0, rowWidth - contentWidth - 2 * gutter);
  const offset = (maxOffset * tabs.indexOf(selectedTab)) / (tabs.length - 1);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        onContentSizeChange={(width) => setRowWidth(width)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: gutter }}
      >
        <SlidingTabs
          options={tabs.map((value) => ({
            value,
            label: `${names[value]}, ${formatCount(counts[value], 'book')}`,
          }))}
          value={selectedTab}
          onChange={(tab: StatusTab) => onChange(tab === 'all' ? null : tab)}
          style={styles.tabs}
          tabStyle={styles.tab}
          indicatorStyle={styles.underline}
          renderTab={({ value }, isSelected) => (
            <View style={[styles.tabText, { gap: SPACING.xs * fontScale }]}>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              >
                {names[value]}
              </Text>
              <Text variant="small" color="onSurfaceVariant">
                {formatNumber(counts[value])}
              </Text>
            </View>
          )}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  tabs: { gap: 20 },
  tab: {
    minWidth: 44,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tabText: { flexDirection: 'row', alignItems: 'baseline' },
  underline: { borderBottomWidth: 3, borderBottomColor: colors.accent },
}));
