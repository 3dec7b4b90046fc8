import { HugeiconsIcon, type IconSvgElement } from '@hugeicons/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { useLayout } from '@/themes/layout';
import { useTheme } from '@/themes/theme';

const MAX_INLINE_SCALE = 1.4;

export type IconSource = IconSvgElement;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Scales `size` with the font, for an icon in a line of text. */
  isInline?: boolean;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({
  source,
  size = 22,
  color = 'onSurface',
  isFilled = false,
  isInline = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const scale = isInline ? Math.min(fontScale, MAX_INLINE_SCALE) : 1;
  return (
    <View aria-hidden>
      <HugeiconsIcon
        icon={source}
        size={size * scale}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.5}
      />
    </View>
  );
}
