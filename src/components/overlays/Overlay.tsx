import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';
import { SPACING } from '@/themes/tokens';

import { CanTakeFocusContext } from './CanTakeFocusContext';

export const TRANSITION_MS = 220;

export interface OverlayProps {
  isOpen: boolean;
  /** Called for the scrim, Android Back and the screen reader's escape gesture. */
  onClose: () => void;
  /**
   * Called once the overlay has left the screen. iOS cannot present another sheet, dialog or
   * system picker until then.
   */
  onClosed?: () => void;
}

interface OverlayFrameProps extends OverlayProps {
  label: string;
  /** Content at the bottom slides in; content in the centre fades in. */
  position: 'bottom' | 'center';
  children: ReactNode;
}

/**
 * A native modal with a scrim. The platform confines the screen reader to it, and afterwards
 * returns the focus to the element that had it.
 */
export function Overlay({
  isOpen,
  onClose,
  onClosed,
  label,
  position,
  children,
}: OverlayFrameProps): ReactElement {
  const styles = useStyles();
  const { height } = useLayout();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  // Stays true through the exit transition.
  const [isPresented, setIsPresented] = useState(isOpen);
  if (isOpen && !isPresented) setIsPresented(true);
  const [canTakeFocus, setCanTakeFocus] = useState(false);

  const finishTransition = useEffectEvent(() => {
    setIsPresented(isOpen);
    setCanTakeFocus(isOpen);
    // Android's Modal has no onDismiss event.
    if (!isOpen && Platform.OS === 'android') onClosed?.();
  });

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: TRANSITION_MS }));
    if (!isPresented) return undefined;
    const timeoutId = setTimeout(() => finishTransition(), TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isPresented, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const transitionStyle = useAnimatedStyle(() =>
    position === 'bottom'
      ? { transform: [{ translateY: (1 - progress.get()) * height }] }
      : { opacity: progress.get() },
  );
  const positionStyle: ViewStyle = {
    justifyContent: position === 'bottom' ? 'flex-end' : 'center',
    paddingTop: insets.top + SPACING.xl,
  };

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView style={styles.layer}>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            aria-hidden
            accessible={false}
            focusable={false}
            onPress={onClose}
            style={styles.scrim}
          />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={styles.layer} pointerEvents="box-none">
          <Animated.View
            onAccessibilityEscape={onClose}
            pointerEvents={isOpen ? 'box-none' : 'none'}
            style={[styles.content, positionStyle, transitionStyle]}
          >
            <CanTakeFocusContext value={canTakeFocus}>{children}</CanTakeFocusContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center' },
}));
