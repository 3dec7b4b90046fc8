import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useLayout } from '@/themes/layout';
import { SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';

/** An icon button's glyph sits this far inside its touch target. */
export const ICON_BUTTON_INSET = SPACING.md;

export interface ScreenHeaderProps {
  title: string;
  /** "tab" has a large title and no way back; "form" has a close button. */
  kind?: 'tab' | 'detail' | 'form';
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** Replaces going back, by the header's button or Android Back, for a screen with steps. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  kind = 'detail',
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { gutter, isNarrow } = useLayout();
  useAndroidBack(onBack !== undefined, () => onBack?.());
  const isTab = kind === 'tab';
  const tabTitleVariant = isNarrow ? 'title' : 'display';
  const spacingStyle = {
    marginTop: Math.max(insets.top, SPACING.md) + SPACING.xs,
    paddingHorizontal: isTab ? gutter : gutter - ICON_BUTTON_INSET,
  };

  return (
    <View style={[styles.header, spacingStyle]}>
      {!isTab && (
        <IconButton
          icon={kind === 'form' ? Cancel01Icon : ArrowLeft01Icon}
          label={kind === 'form' ? 'Close' : 'Back'}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.title}>
        {title !== '' && (
          <Text
            role="heading"
            variant={isTab ? tabTitleVariant : 'heading'}
            maxScale={isTab ? 1 : 1.3}
            numberOfLines={1}
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.xs,
    gap: SPACING.xs,
  },
  title: { flex: 1 },
});
