import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_CONTENT_WIDTH } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import { Overlay, type OverlayProps } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Touchable } from '../controls/Touchable';
import { useBottomInset } from '../layout/useContentPadding';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Mounted only while the sheet is on screen, so their state resets each time that it opens. */
  children: ReactNode;
  /** Buttons pinned under the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({
  isOpen,
  onClosed,
  ...panelProps
}: OverlayProps & SheetPanelProps): ReactElement {
  return (
    <Overlay
      position="bottom"
      label={panelProps.title}
      isOpen={isOpen}
      onClose={panelProps.onClose}
      onClosed={onClosed}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({ title, onClose, children, footer }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withSpring(0));
    });

  return (
    <Animated.View style={[styles.panel, { paddingBottom }, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Touchable
            label="Close sheet"
            onPress={onClose}
            hitSlop={SPACING.sm}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </Touchable>
          <OverlayTitle numberOfLines={2} style={styles.title}>
            {title}
          </OverlayTitle>
        </View>
      </GestureDetector>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handleTarget: {
    alignSelf: 'center',
    height: SPACING.xxl,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  handle: { width: 40, height: 4, borderRadius: RADII.full, backgroundColor: colors.outline },
  title: { marginHorizontal: SPACING.xl, marginBottom: SPACING.xs },
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  contentAboveFooter: { paddingBottom: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
