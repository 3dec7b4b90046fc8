import FlashlightIcon from '@hugeicons/core-free-icons/FlashlightIcon';
import FlashlightOffIcon from '@hugeicons/core-free-icons/FlashlightOffIcon';
import type { ReactElement } from 'react';

import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface Torch {
  isOn: boolean;
  onToggle: () => void;
}

export function TorchButton({
  isOn,
  onToggle,
  hasText = true,
}: Torch & { hasText?: boolean }): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'onQuoteSurface' : 'onPrimary';
  return (
    <Touchable
      role="switch"
      label="Torch"
      aria-checked={isOn}
      onPress={onToggle}
      style={[styles.button, hasText && styles.wideButton, isOn && styles.checkedButton]}
    >
      <Icon source={isOn ? FlashlightIcon : FlashlightOffIcon} size={20} color={color} />
      {hasText && (
        <Text variant="bodyStrong" color={color} maxScale={1.4}>
          {isOn ? 'Torch on' : 'Torch off'}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wideButton: { paddingHorizontal: SPACING.lg },
  checkedButton: { borderColor: colors.onPrimary, backgroundColor: colors.onPrimary },
}));
