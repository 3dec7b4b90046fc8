import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { createThemedStyles } from './theme';
import { SPACING } from './tokens';

export const MAX_CONTENT_WIDTH = 680;
const NARROW_WIDTH = 360;
const LARGE_TEXT_SCALE = 1.4;

export interface Layout {
  /** Size of the app's root view. */
  width: number;
  height: number;
  /** Horizontal screen padding. On a tablet it grows to centre the content. */
  gutter: number;
  contentWidth: number;
  isNarrow: boolean;
  /** The reader's text size setting. */
  textScale: number;
  /** textScale multiplied by the system font scale. */
  fontScale: number;
  /** True when side-by-side layouts must stack. */
  isLargeText: boolean;
}

const LayoutContext = createContext<Layout | null>(null);

export function useLayout(): Layout {
  const layout = use(LayoutContext);
  if (!layout) throw new Error('useLayout requires a LayoutProvider');
  return layout;
}

interface LayoutProviderProps {
  textScale: number;
  children: ReactNode;
}

export function LayoutProvider({ textScale, children }: LayoutProviderProps): ReactElement {
  const styles = useStyles();
  const windowDimensions = useWindowDimensions();
  const [rootFrame, setRootFrame] = useState<LayoutRectangle | null>(null);
  const { width, height } = rootFrame ?? windowDimensions;
  const fontScale = windowDimensions.fontScale * textScale;

  const layout = useMemo(() => {
    const isNarrow = width < NARROW_WIDTH;
    const minGutter = isNarrow ? SPACING.lg : SPACING.xl;
    const gutter = Math.max(minGutter, (width - MAX_CONTENT_WIDTH) / 2);
    const contentWidth = width - 2 * gutter;
    const isLargeText = fontScale >= LARGE_TEXT_SCALE;
    return { width, height, gutter, contentWidth, isNarrow, textScale, fontScale, isLargeText };
  }, [width, height, textScale, fontScale]);

  return (
    <View style={styles.root} onLayout={(event) => setRootFrame(event.nativeEvent.layout)}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
