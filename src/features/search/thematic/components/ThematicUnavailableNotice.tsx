import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';

import { useThematicEngine, useThematicStatus } from '../hooks/useThematicEngine';

/** Explains why the Thematic toggle is disabled. It renders nothing while the model can run. */
export function ThematicUnavailableNotice(): ReactElement | null {
  const { retryModel } = useThematicEngine();
  const availability = useThematicStatus('availability');

  if (availability === 'available') return null;
  if (availability === 'unsupported') {
    return <Notice message="Thematic search needs more memory than this phone has." />;
  }
  return (
    <View>
      <Notice message="Thematic search could not start on this phone." />
      <Button
        variant="text"
        label="Try again"
        accessibilityLabel="Try thematic search again"
        onPress={retryModel}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
