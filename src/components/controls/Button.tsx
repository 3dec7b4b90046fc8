import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/themes/colors';
import { createThemedStyles, useTheme } from '@/themes/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'destructive' | 'text';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onPrimary',
  outlined: 'onSurface',
  destructive: 'error',
  text: 'accent',
};
const ICON_SIZE = 20;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  /** Replaces `label` for the screen reader when the label alone is ambiguous. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={ICON_SIZE} color={colors[color]} />}
      {!isBusy && icon && <Icon source={icon} size={ICON_SIZE} color={color} isInline />}
      <Text
        variant={variant === 'text' ? 'captionStrong' : 'bodyStrong'}
        color={color}
        align={variant === 'text' ? 'auto' : 'center'}
        maxScale={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: colors.primary, borderWidth: 1, borderColor: colors.primary },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.error },
  text: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
