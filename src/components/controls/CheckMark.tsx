import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/themes/theme';

import { Icon } from '../Icon';

/** The box of a checkbox. The Touchable around it has the role and the checked state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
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
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
