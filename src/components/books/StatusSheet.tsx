import type { ReactElement } from 'react';

import { STATUS_NAMES } from '@/domain/formatting';
import { READING_STATUSES, type BookStatus, type ReadingStatus } from '@/domain/records';

import { STATUS_ICONS } from './StatusBadge';
import { ActionSheet } from '../overlays/ActionSheet';
import type { OverlayProps } from '../overlays/Overlay';

interface StatusSheetProps extends Omit<OverlayProps, 'onClosed'> {
  title: string;
  status: BookStatus | null;
  onChange: (status: ReadingStatus) => void;
}

export function StatusSheet({ status, onChange, ...sheetProps }: StatusSheetProps): ReactElement {
  const actions = READING_STATUSES.map((option) => ({
    icon: STATUS_ICONS[option],
    title: STATUS_NAMES[option],
    isSelected: option === status,
    onPress: () => onChange(option),
  }));
  return <ActionSheet actions={actions} {...sheetProps} />;
}
