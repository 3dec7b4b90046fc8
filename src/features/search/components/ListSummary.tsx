import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/themes/tokens';

import { useResultAnnouncement } from '../hooks/useResultAnnouncement';

/** The count above a list, which is also announced. */
export function ListSummary({ text }: { text: string }): ReactElement {
  useResultAnnouncement(text);
  return (
    <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.summary}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: SPACING.xs, marginBottom: SPACING.md } });
