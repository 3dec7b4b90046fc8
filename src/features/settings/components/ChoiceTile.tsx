import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useServices } from '@/services/useServices';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

/** A radio button that takes an equal share of its row. */
export function ChoiceTile({
  label,
  isSelected,
  onSelect,
  children,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectTile(): void {
    haptics.signalSelection();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={selectTile}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      {children}
      {isSelected && (
        <View style={styles.badge}>
          <Icon source={Tick02Icon} size={16} color="surface" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 64,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  badge: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 3,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
