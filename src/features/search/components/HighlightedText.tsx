import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/Text';
import { createThemedStyles } from '@/themes/theme';
import { FONTS } from '@/themes/typography';

import type { TextWithHighlights } from '../highlights';

interface HighlightedTextProps extends Omit<TextProps, 'children' | 'variant'> {
  content: TextWithHighlights;
  variant: keyof typeof HIGHLIGHT_FONTS;
}

/** A highlight is also heavier, so that it does not rely on colour alone. */
const HIGHLIGHT_FONTS = {
  body: FONTS.semibold,
  bodyMedium: FONTS.semibold,
  caption: FONTS.semibold,
  quote: FONTS.semiboldItalic,
};

export function HighlightedText({
  content: { text, ranges },
  variant,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const highlightStyle = [useStyles().highlight, { fontFamily: HIGHLIGHT_FONTS[variant] }];
  return (
    <Text variant={variant} {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <NativeText testID="highlight" style={highlightStyle}>
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { color: colors.onSurface, backgroundColor: colors.highlight },
}));
