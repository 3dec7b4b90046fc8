import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/themes/tokens';

import { Notice } from '../feedback/Notice';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a form control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      {error !== undefined && <Notice tone="error" message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
