import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Quote } from '@/domain/records';
import { useDisclosure } from '@/hooks/useDisclosure';
import { SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { RelatedPassages } from '../../thematic/components/RelatedPassages';
import { useIsThematicAvailable } from '../../thematic/hooks/useThematicEngine';

const LABEL = 'Related passages';

/** Starts collapsed, so that opening the tab does not load the embedding model. */
export function RelatedPassagesExpander({ quote }: { quote: Quote }): ReactElement | null {
  const { isOpen, open, close } = useDisclosure();
  if (!useIsThematicAvailable()) return null;

  return (
    <View style={[styles.expander, !isOpen && styles.collapsedExpander]}>
      <Touchable
        label={LABEL}
        aria-expanded={isOpen}
        onPress={isOpen ? close : open}
        style={styles.button}
      >
        <Text variant="captionStrong" color="accent">
          {LABEL}
        </Text>
        <Icon source={isOpen ? ArrowUp01Icon : ArrowDown01Icon} size={18} color="accent" isInline />
      </Touchable>
      {isOpen && <RelatedPassages annotation={quote} variant="inline" />}
    </View>
  );
}

// The negative margins offset the part of the touch target that is taller than its label.
const styles = StyleSheet.create({
  expander: { marginTop: -SPACING.sm },
  collapsedExpander: { marginBottom: -SPACING.lg },
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
