import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/themes/tokens';

import { Text } from '../Text';
import { Row, Stack } from './Stack';

interface SectionProps {
  title: string;
  /** A text button at the end of the title row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row style={styles.titleRow}>
        <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  action: { marginVertical: -SPACING.md },
});
