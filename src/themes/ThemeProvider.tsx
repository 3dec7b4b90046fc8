import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/services/useServices';
import { appearanceStore } from '@/stores/appearanceStore';
import { usePersistedStore } from '@/stores/persistedStore';

import { LayoutProvider } from './layout';
import { DARK_THEME, LIGHT_THEME } from './theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { nativeAppearance } = useServices();
  const [{ appearance, textScale }] = usePersistedStore(appearanceStore);
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    nativeAppearance.setColorScheme(appearance);
  }, [nativeAppearance, appearance]);

  useEffect(() => {
    nativeAppearance.setWindowColor(theme.colors.background);
  }, [nativeAppearance, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LayoutProvider textScale={textScale}>{children}</LayoutProvider>
    </PaperProvider>
  );
}
