import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';

interface CheckboxChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Both states have an icon, so that toggling a chip does not reflow its group. */
export function CheckboxChip(props: CheckboxChipProps): ReactElement {
  return <Chip role="checkbox" icon={props.isSelected ? Tick02Icon : Add01Icon} {...props} />;
}
