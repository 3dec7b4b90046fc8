import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled';
  color?: ColorName;
  isIconFilled?: boolean;
  /** Shown at the corner when above zero. `label` must state it too. */
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = 'onSurface',
  isIconFilled,
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  return (
    <Touchable style={[styles.button, isFilled && styles.filled, style]} {...touchableProps}>
      <Icon source={icon} color={isFilled ? 'onPrimary' : color} isFilled={isIconFilled} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="smallStrong" color="onPrimary" align="center" maxScale={1}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    right: 2,
    minWidth: 17,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}));
