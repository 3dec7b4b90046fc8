import { HugeiconsIcon, type IconSvgElement } from '@hugeicons/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { useTheme } from '@/themes/theme';

export type IconSource = IconSvgElement;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({
  source,
  size = 22,
  color = 'onSurface',
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <HugeiconsIcon
        icon={source}
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.5}
      />
    </View>
  );
}
