import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 32;
const VERTICAL_SLOP = (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2;
const HIT_SLOP = { top: VERTICAL_SLOP, bottom: VERTICAL_SLOP, left: SPACING.xs, right: SPACING.xs };

const CONTENT_COLORS = {
  neutral: 'onSurface',
  accent: 'accent',
  selected: 'onPrimary',
} satisfies Record<string, ColorName>;

interface ChipProps {
  label: string;
  /** Without it the chip is plain text. */
  onPress?: () => void;
  tone?: 'neutral' | 'accent';
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconSource;
  trailingIcon?: IconSource;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  tone = 'neutral',
  role = 'button',
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const appearance = isSelected ? 'selected' : tone;
  const color = CONTENT_COLORS[appearance];
  const style = [styles.chip, styles[appearance]];
  const content = (
    <>
      {icon && <Icon source={icon} size={15} color={color} isInline />}
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} size={15} color={color} isInline />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={onPress}
      hitSlop={HIT_SLOP}
      style={style}
    >
      {content}
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  neutral: { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  accent: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
}));
