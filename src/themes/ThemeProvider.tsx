import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { appearanceStore } from '@/stores/appearanceStore';
import { usePersistedStore } from '@/stores/persistedStore';

import { LayoutProvider } from './layout';
import { DARK_THEME, LIGHT_THEME } from './theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [{ appearance, textScale }] = usePersistedStore(appearanceStore);
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';

  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LayoutProvider textScale={textScale}>{children}</LayoutProvider>
    </PaperProvider>
  );
}
