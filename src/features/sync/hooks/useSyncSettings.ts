import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { countPendingChanges } from '@/database/pendingChangeRepository';
import { useAction, type Action } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/useServices';
import { usePersistedStore } from '@/stores/persistedStore';

import { SYNC_WORDING, type SyncWording } from '../syncMessages';
import { syncSettingsStore } from '../syncSettingsStore';
import { formatLastSync, type SyncState } from '../syncStatus';
import { useSyncController } from './useSyncController';

const CLOCK_INTERVAL_MS = 15_000;

export interface SyncSettingsModel {
  state: SyncState;
  wording: SyncWording;
  switchCaption: string;
  canPickDirectory: boolean;
  syncNow: Action;
  pickDirectory: Action;
  setEnabled: (enabled: boolean) => void;
  clearDirectory: () => void;
}

function useCurrentTime(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function formatSwitchCaption({ enabled, lastSyncAt, storageKind }: SyncState, now: number): string {
  const { lastRunPrefix, neverRunCaption } = SYNC_WORDING[storageKind];
  if (!enabled) return 'Changes stay on this phone';
  return lastSyncAt === null
    ? neverRunCaption
    : `${lastRunPrefix} ${formatLastSync(lastSyncAt, now)}`;
}

export function useSyncSettings(): SyncSettingsModel {
  const { defaultStorage, directoryPicker } = useServices().personalCloud;
  const { activityStore, changeSettings, requestSync } = useSyncController();
  const [settings] = usePersistedStore(syncSettingsStore);
  const pendingQuery = useDatabaseQuery(['pendingChangeCount'], countPendingChanges, {
    topic: 'pendingChanges',
  });
  const syncNow = useAction(requestSync);
  const pickDirectory = useAction(async () => {
    const directory = await directoryPicker?.pickDirectory();
    if (directory) void changeSettings({ directory, lastSyncAt: null });
  }, 'That folder could not be opened. Choose another.');

  const state: SyncState = {
    ...settings,
    ...useStore(activityStore),
    storageKind: directoryPicker && settings.directory ? 'directory' : defaultStorage.kind,
    pendingChangeCount: pendingQuery.data ?? 0,
    isOnline: useIsOnline(),
    isRunning: syncNow.isRunning,
  };

  return {
    state,
    wording: SYNC_WORDING[state.storageKind],
    switchCaption: formatSwitchCaption(state, useCurrentTime()),
    canPickDirectory: directoryPicker !== null,
    syncNow,
    pickDirectory,
    setEnabled: (enabled) => void changeSettings({ enabled }),
    clearDirectory: () => void changeSettings({ directory: null, lastSyncAt: null }),
  };
}
