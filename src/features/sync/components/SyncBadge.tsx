import CloudAlertIcon from '@hugeicons/core-free-icons/CloudAlertIcon';
import CloudDownloadIcon from '@hugeicons/core-free-icons/CloudDownloadIcon';
import CloudOffIcon from '@hugeicons/core-free-icons/CloudOffIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';

import { Icon, type IconSource } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { ColorName } from '@/themes/colors';

import type { SyncStatus } from '../syncStatus';

export interface StatusAppearance {
  icon: IconSource;
  color: ColorName;
}

const PROBLEM: StatusAppearance = { icon: CloudAlertIcon, color: 'error' };

export const STATUS_APPEARANCES: Record<SyncStatus, StatusAppearance> = {
  off: { icon: CloudOffIcon, color: 'onSurfaceVariant' },
  offline: { icon: CloudOffIcon, color: 'onSurfaceVariant' },
  running: { icon: RefreshIcon, color: 'onSurfaceVariant' },
  waiting: { icon: CloudDownloadIcon, color: 'onSurfaceVariant' },
  upToDate: { icon: Tick02Icon, color: 'success' },
  signedOut: PROBLEM,
  storageFull: PROBLEM,
  nearlyFull: PROBLEM,
  directoryUnavailable: PROBLEM,
  newerFormat: PROBLEM,
  failed: PROBLEM,
};

export function SyncBadge({ status, label }: { status: SyncStatus; label: string }): ReactElement {
  const { icon, color } = STATUS_APPEARANCES[status];
  return (
    <Row gap="xs">
      <Icon source={icon} size={16} color={color} isInline />
      <Text variant="captionStrong" color={color} maxScale={1.5}>
        {label}
      </Text>
    </Row>
  );
}
