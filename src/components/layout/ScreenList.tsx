import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/themes/tokens';

import { useListPadding } from './useContentPadding';

// By default FlashList holds the visible rows still, which hides a row added at the top.
const CONTENT_POSITION_OPTIONS = { disabled: true };

function ItemGap(): ReactElement {
  return <View style={styles.itemGap} />;
}

/** A virtualized list that fills a Screen whose isScrollable is false. */
export function ScreenList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      contentContainerStyle={useListPadding()}
      ItemSeparatorComponent={ItemGap}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ itemGap: { height: SPACING.md } });
