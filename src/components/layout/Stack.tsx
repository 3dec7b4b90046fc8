import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/themes/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

/** A column with even gaps. */
export function Stack({ gap = 'lg', style, ...viewProps }: StackProps): ReactElement {
  return <View style={[{ gap: SPACING[gap] }, style]} {...viewProps} />;
}

/** A row with even gaps, centred vertically. */
export function Row({ gap = 'sm', style, ...viewProps }: StackProps): ReactElement {
  return <Stack gap={gap} style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
