import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { FONTS } from './typography';

export type Theme = MD3Theme & { colors: Colors };

function createTheme(baseTheme: MD3Theme, colors: Colors): Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.accent,
      backdrop: colors.scrim,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

/** Returns a hook that gives the style sheet for the current appearance. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create<Styles>(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
