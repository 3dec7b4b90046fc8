import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '@/themes/colors';
import { useLayout } from '@/themes/layout';
import { useTheme } from '@/themes/theme';
import { resolveTypography, type TextVariant } from '@/themes/typography';

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Limits scaling, for text in a control that cannot grow. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align = 'auto',
  maxScale,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const typography = resolveTypography(variant, useLayout().textScale, maxScale);
  // Readers' text can be in any script, so its direction follows its content.
  const contentStyle: TextStyle = {
    color: colors[color],
    textAlign: align,
    writingDirection: 'auto',
  };
  return (
    <PaperText
      maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
      style={[typography.style, contentStyle, style]}
      {...textProps}
    />
  );
}
