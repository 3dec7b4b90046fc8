import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';

interface PromptCardProps {
  icon: IconSource;
  title: string;
  message: string;
  children?: ReactNode;
}

export function PromptCard({ icon, title, message, children }: PromptCardProps): ReactElement {
  return (
    <Card>
      <Row gap="lg">
        <Icon source={icon} color="accent" />
        <View style={styles.text}>
          <Text variant="bodyMedium">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {message}
          </Text>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
