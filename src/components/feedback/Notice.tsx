import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorName } from '@/themes/colors';
import { useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';

import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';

const CAPTION_LINE_HEIGHT = 20;

export const TONES = {
  info: { icon: InformationCircleIcon, color: 'onSurfaceVariant' },
  success: { icon: CheckmarkCircle02Icon, color: 'success' },
  error: { icon: AlertCircleIcon, color: 'error' },
} satisfies Record<string, { icon: IconSource; color: ColorName }>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconSource;
  style?: StyleProp<ViewStyle>;
}

/** An icon and a sentence. An error is also announced. */
export function Notice({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  style,
}: NoticeProps): ReactElement {
  const { color } = TONES[tone];
  const firstLineHeight = CAPTION_LINE_HEIGHT * useLayout().fontScale;
  useAnnouncement(tone === 'error' ? message : null);

  return (
    <View style={[styles.notice, style]}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon source={icon} size={18} color={color} isInline />
      </View>
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
