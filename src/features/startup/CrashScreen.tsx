import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { NewerSchemaError } from '@/database/migrations/migrator';
import { SPACING } from '@/themes/tokens';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {error instanceof NewerSchemaError ? (
        <EmptyState
          illustration="fullShelf"
          title="Update Endleaf"
          message="A newer version of Endleaf saved this notebook. It is safe, and will open once you update the app."
        />
      ) : (
        <ErrorState
          title="Something went wrong"
          message="Everything you saved is still on this phone. If this happens again, check that the phone has free space."
          onRetry={resetErrorBoundary}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxxl },
});
