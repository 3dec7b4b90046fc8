import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';
import { SPACING } from '@/themes/tokens';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { BottomBarContext, useBottomInset, useContentPadding } from './useContentPadding';

/** Room under a focused field for its error or its row of suggestions. */
const FOCUSED_FIELD_CLEARANCE = 64;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** False when `children` is a list, which scrolls by itself. */
  isScrollable?: boolean;
  /** Controls pinned under the header, inside the gutter. */
  toolbar?: ReactNode;
  /** Buttons pinned to the bottom edge, and above the keyboard when it is open. */
  footer?: ReactNode;
  /** Drawn behind everything else. */
  backdrop?: ReactNode;
}

/** Owns a screen's header, safe areas, scrolling and keyboard avoidance. */
export function Screen({
  children,
  isScrollable = true,
  toolbar,
  footer,
  backdrop,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { gutter } = useLayout();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const defaultBottomBar = headerProps.kind === 'tab' ? 'tabBar' : 'none';
  // The open keyboard covers the bottom inset, so the footer moves down by that much.
  const keyboardOverlap = bottomInset - SPACING.md;

  return (
    <View style={styles.screen}>
      {backdrop}
      <ScreenHeader {...headerProps} />
      {toolbar && <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>{toolbar}</View>}
      <BottomBarContext value={footer ? 'footer' : defaultBottomBar}>
        <View style={styles.body}>
          {isScrollable ? (
            <ScrollContent footerHeight={footer ? footerHeight - keyboardOverlap : 0}>
              {children}
            </ScrollContent>
          ) : (
            children
          )}
        </View>
      </BottomBarContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingHorizontal: gutter, paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ScrollContentProps {
  footerHeight: number;
  children: ReactNode;
}

function ScrollContent({ footerHeight, children }: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  toolbar: { gap: SPACING.md, paddingVertical: SPACING.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xl },
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
