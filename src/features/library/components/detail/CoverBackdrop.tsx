import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useCoverUri, type CoverSubject } from '@/components/books/BookCover';
import { chooseCoverDesign } from '@/components/books/coverDesign';
import { applyOpacity } from '@/themes/colors';
import { useTheme } from '@/themes/theme';

const BACKDROP_HEIGHT = 350;
const BLUR_RADIUS = 60;

interface CoverBackdropProps {
  book: CoverSubject;
  scrollOffset: SharedValue<number>;
}

/** The cover's colour, fading down the top of the screen and out as the screen scrolls. */
export function CoverBackdrop({ book, scrollOffset }: CoverBackdropProps): ReactElement {
  const { colors, dark } = useTheme();
  const uri = useCoverUri(book);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - scrollOffset.get() / BACKDROP_HEIGHT),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.backdrop,
        { backgroundColor: chooseCoverDesign(book.title).clothColor },
        fadeStyle,
      ]}
    >
      {uri !== null && (
        <Image
          source={{ uri }}
          blurRadius={BLUR_RADIUS}
          cachePolicy="memory"
          style={styles.image}
        />
      )}
      <LinearGradient
        colors={[
          applyOpacity(colors.background, dark && uri === null ? 0.25 : 0.55),
          applyOpacity(colors.background, 0.84),
          colors.background,
        ]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BACKDROP_HEIGHT,
    overflow: 'hidden',
  },
  // A blurred image fades at its edges, so they lie outside the backdrop.
  image: {
    position: 'absolute',
    top: -2 * BLUR_RADIUS,
    left: -2 * BLUR_RADIUS,
    right: -2 * BLUR_RADIUS,
    bottom: 0,
  },
});
