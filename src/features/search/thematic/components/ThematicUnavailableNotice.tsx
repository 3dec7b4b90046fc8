import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/layout/Stack';
import { useLayout } from '@/themes/layout';

import { useThematicEngine, useThematicStatus } from '../hooks/useThematicEngine';

const MESSAGES = {
  unsupported: 'Thematic search needs more memory than this phone has.',
  failed: 'Thematic search could not start on this phone.',
};

interface ThematicUnavailableNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Explains why the Thematic toggle is disabled. It renders nothing while the model can run. */
export function ThematicUnavailableNotice({
  style,
}: ThematicUnavailableNoticeProps): ReactElement | null {
  const { retryModel } = useThematicEngine();
  const availability = useThematicStatus('availability');
  const { isLargeText } = useLayout();

  if (availability === 'available') return null;
  return (
    <Row gap="md" style={[isLargeText && styles.column, style]}>
      <Notice message={MESSAGES[availability]} style={!isLargeText && styles.message} />
      {availability === 'failed' && (
        <Button
          variant="text"
          label="Try again"
          accessibilityLabel="Try thematic search again"
          onPress={retryModel}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column', alignItems: 'stretch' },
  message: { flex: 1 },
});
