import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/themes/theme';
import { RADII } from '@/themes/tokens';

import { Icon } from '../Icon';

interface CheckMarkProps {
  isChecked: boolean;
  shape?: 'square' | 'round';
}

/** The box of a checkbox. The Touchable around it has the role and the checked state. */
export function CheckMark({ isChecked, shape = 'square' }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, styles[shape], isChecked && styles.checkedBox]}>
      {isChecked && <Icon source={Tick02Icon} size={18} color="surface" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  square: { borderRadius: 5 },
  round: { borderRadius: RADII.full },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
