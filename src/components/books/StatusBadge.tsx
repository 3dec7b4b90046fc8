import Bookmark02Icon from '@hugeicons/core-free-icons/Bookmark02Icon';
import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import MinusSignCircleIcon from '@hugeicons/core-free-icons/MinusSignCircleIcon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { STATUS_NAMES } from '@/domain/formatting';
import type { BookStatus } from '@/domain/records';
import type { ColorName } from '@/themes/colors';
import { useLayout } from '@/themes/layout';

import { Icon, type IconSource } from '../Icon';
import { Row } from '../layout/Stack';
import { Text } from '../Text';

export const STATUS_ICONS: Record<BookStatus, IconSource> = {
  want: Bookmark02Icon,
  reading: BookOpen01Icon,
  read: CheckmarkCircle02Icon,
  abandoned: MinusSignCircleIcon,
  pendingLookup: Clock01Icon,
};

const STATUS_COLORS: Record<BookStatus, ColorName> = {
  want: 'onSurfaceVariant',
  reading: 'accent',
  read: 'success',
  abandoned: 'onSurfaceVariant',
  pendingLookup: 'onSurfaceVariant',
};

export function StatusBadge({ status }: { status: BookStatus }): ReactElement {
  const color = STATUS_COLORS[status];
  return (
    <Row gap="xs">
      <Icon source={STATUS_ICONS[status]} size={14 * useLayout().fontScale} color={color} />
      <Text variant="small" color={color} style={styles.name}>
        {STATUS_NAMES[status]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
