import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/themes/theme';
import { TOUCH_TARGET_SIZE } from '@/themes/tokens';

/** Fills a screen's footer while a change to many records is being saved. */
export function UpdateProgress({ subject }: { subject: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={styles.row}>
      <ActivityIndicator aria-hidden size={20} color={colors.accent} />
      <Text maxScale={1.5}>{`Updating ${subject}…`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
