import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/feedback/ToastHost';
import { ThematicProvider } from '@/features/search/thematic/components/ThematicProvider';
import { BackgroundTasks } from '@/features/startup/BackgroundTasks';
import { CrashScreen } from '@/features/startup/CrashScreen';
import { DatabaseProvider } from '@/features/startup/DatabaseProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/useServices';
import { FONT_ASSETS } from '@/themes/fontAssets';
import { ThemeProvider } from '@/themes/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a fontError the app starts with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => services.crashReporter.reportError(error)}
              >
                <DatabaseProvider>
                  <ThematicProvider>
                    <RootNavigator />
                  </ThematicProvider>
                  <BackgroundTasks />
                </DatabaseProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
