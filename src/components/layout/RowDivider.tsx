import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

/** A list's ItemSeparatorComponent for rows that are not cards. */
export function RowDivider(): ReactElement {
  return <Divider bold />;
}
