import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { applyOpacity } from '@/themes/colors';
import { useLayout } from '@/themes/layout';
import { createThemedStyles, useTheme } from '@/themes/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';
import { resolveTypography } from '@/themes/typography';

import { useAutoFocus } from './useAutoFocus';

// iOS derives the caret and a translucent highlight from selectionColor; Android paints it as given.
const SELECTION_OPACITY = Platform.OS === 'ios' ? 1 : 0.3;

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'multiline'> {
  label: string;
  ref?: Ref<TextInput>;
  variant?: 'body' | 'quote';
  /** Makes the input multiline, at least this tall. */
  minHeight?: number;
  hasError?: boolean;
  /** Content above the input, inside the border. */
  header?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A themed text input whose border shows focus and errors. */
export function InputBox({
  label,
  ref,
  autoFocus = false,
  variant = 'body',
  minHeight,
  hasError = false,
  header,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const autoFocusProps = useAutoFocus(autoFocus, ref);
  const typography = resolveTypography(variant, useLayout().textScale);
  const isMultiline = minHeight !== undefined;
  // On iOS a line height moves the text of a single-line input off its vertical centre.
  const { lineHeight, ...fontStyle } = typography.style;

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {header}
      <View style={styles.row}>
        {leading}
        <TextInput
          {...autoFocusProps}
          aria-label={label}
          multiline={isMultiline}
          maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.accent}
          selectionColor={applyOpacity(colors.accent, SELECTION_OPACITY)}
          selectionHandleColor={colors.accent}
          keyboardAppearance={dark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            fontStyle,
            isMultiline && [styles.multilineInput, { minHeight, lineHeight }],
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { paddingTop: SPACING.md, paddingBottom: SPACING.md, verticalAlign: 'top' },
}));
