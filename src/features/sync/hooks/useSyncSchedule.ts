import { useEffect } from 'react';

import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/services/useServices';

import { startSyncSchedule } from '../syncSchedule';
import { useSyncController } from './useSyncController';

/** Keeps sync running for as long as the calling component is mounted. */
export function useSyncSchedule(): void {
  const database = useDatabase();
  const { networkMonitor } = useServices();
  const { requestSync } = useSyncController();
  useEffect(
    () => startSyncSchedule(database, networkMonitor, requestSync),
    [database, networkMonitor, requestSync],
  );
}
