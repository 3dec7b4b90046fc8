import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useContentPadding } from '@/components/layout/useContentPadding';
import { Text } from '@/components/Text';
import type { ResearchLink } from '@/domain/records';
import { SPACING } from '@/themes/tokens';

import { LinkCard } from './LinkCard';
import { useLinkOrder } from '../hooks/useLinkOrder';

const DRAG_ACTIVATION_DISTANCE = 8;

export function LinkList({ storedLinks }: { storedLinks: ResearchLink[] }): ReactElement {
  const { links, moveLink } = useLinkOrder(storedLinks);
  const padding = useContentPadding();
  // Only vertical movement activates it, which leaves the swipe back to the navigator.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );

  return (
    <ReorderableList
      data={links}
      keyExtractor={(link) => link.id}
      renderItem={({ item, index }) => (
        <LinkCard link={item} index={index} linkCount={links.length} onMove={moveLink} />
      )}
      onReorder={({ from, to }) => moveLink(from, to)}
      panGesture={panGesture}
      contentContainerStyle={padding}
      ListFooterComponent={
        <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
          Links that are switched on appear on every book, in this order. Hold and drag one to move
          it.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: SPACING.sm } });
