import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenList } from '@/components/layout/ScreenList';
import { Stack } from '@/components/layout/Stack';
import { formatCount } from '@/domain/formatting';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDisclosure } from '@/hooks/useDisclosure';
import { SPACING } from '@/themes/tokens';

import { DescriptorSheet } from './DescriptorSheet';
import { PortraitCard } from './PortraitCard';
import { RequestButton } from './RequestButton';
import { RequestFallback } from './RequestFallback';
import { SuggestionCard } from './SuggestionCard';
import { useDescriptorSelection } from '../hooks/useDescriptorSelection';
import { useRecommendations, type Suggestion } from '../hooks/useRecommendations';
import type { Portrait } from '../portrait/buildPortrait';

/** The portrait, the request button and the suggestions, in one scrolling list. */
export function SuggestionList({ portrait }: { portrait: Portrait }): ReactElement {
  const { selectedDescriptors } = useDescriptorSelection(portrait.descriptors);
  const { status, suggestions, requestRecommendations } = useRecommendations();
  const descriptorSheet = useDisclosure();
  useAnnouncement(suggestions.length > 0 ? formatCount(suggestions.length, 'suggestion') : null);

  // The portrait fills most of a phone's screen, so a request scrolls its outcome into view.
  const listRef = useRef<FlashListRef<Suggestion>>(null);
  const portraitHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (status === 'idle') return;
    listRef.current?.scrollToOffset({
      offset: portraitHeightRef.current + SPACING.lg,
      animated: !isMotionReduced,
    });
  }, [status, isMotionReduced]);

  const header = (
    <Stack style={styles.header}>
      <View
        onLayout={(event) => {
          portraitHeightRef.current = event.nativeEvent.layout.height;
        }}
      >
        <PortraitCard
          labels={portrait.topLabels}
          descriptors={selectedDescriptors}
          onAdjust={descriptorSheet.open}
        />
      </View>
      <RequestButton
        status={status}
        disabled={selectedDescriptors.length === 0}
        onPress={() => requestRecommendations(selectedDescriptors)}
      />
    </Stack>
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        data={suggestions}
        keyExtractor={({ book }) => book.isbn13}
        renderItem={({ item }) => <SuggestionCard {...item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<RequestFallback status={status} onAdjust={descriptorSheet.open} />}
      />
      <DescriptorSheet
        descriptors={portrait.descriptors}
        isOpen={descriptorSheet.isOpen}
        onClose={descriptorSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.lg } });
