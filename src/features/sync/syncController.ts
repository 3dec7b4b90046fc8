import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/database/Database';
import { countConflicts } from '@/database/deletedRecordRepository';
import { countPendingChanges } from '@/database/pendingChangeRepository';
import {
  CloudStorageError,
  type CloudFailureReason,
  type CloudStorage,
} from '@/services/CloudStorage';
import type { Services } from '@/services/Services';
import { coverRevisionStore } from '@/stores/coverRevisionStore';

import { runLocalCleanup } from './deleted/runLocalCleanup';
import { emptyStorage, runSync, type SyncResult } from './engine/runSync';
import type { SyncContext } from './engine/SyncContext';
import { syncSettingsStore, type SyncSettings } from './syncSettingsStore';

/** How the last run ended; at most one of `result` and `failure` is set. */
export interface SyncActivity {
  result: SyncResult | null;
  failure: CloudFailureReason | null;
}

export interface SyncController {
  activityStore: StoreApi<SyncActivity>;
  /** Counts the runs in which a conflict added to Recently deleted. */
  conflictRunCountStore: StoreApi<number>;
  /** Runs after the current run, if there is one. Never rejects. */
  requestSync: () => Promise<void>;
  /** Stops the current run before its next write, then runs with the new settings. */
  changeSettings: (changes: Partial<SyncSettings>) => Promise<void>;
}

const NO_ACTIVITY: SyncActivity = { result: null, failure: null };

export function createSyncController(database: Database, services: Services): SyncController {
  const { crashReporter, fileSystem, installId, networkMonitor } = services;
  const { defaultStorage, directoryPicker, hashContent } = services.personalCloud;
  const settingsStore = syncSettingsStore.getInstance(services.keyValueStore);
  const activityStore = createStore(() => NO_ACTIVITY);
  const conflictRunCountStore = createStore(() => 0);
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let context = createContext();

  function openStorage(): CloudStorage {
    const { directory } = settingsStore.getState();
    return directory && directoryPicker
      ? directoryPicker.openDirectory(directory.uri)
      : defaultStorage;
  }

  function createContext(): SyncContext {
    const newContext: SyncContext = {
      installId,
      database,
      fileSystem,
      hashContent,
      storage: openStorage(),
      getNow: () => Date.now(),
      isCancelled: () => context !== newContext,
      onCoverDownloaded: () => coverRevisionStore.setState((revision) => revision + 1),
    };
    return newContext;
  }

  async function exchangeFiles(runContext: SyncContext): Promise<void> {
    // A new phone receives the results of conflicts that it had no part in.
    const isFirstDownload =
      settingsStore.getState().lastSyncAt === null && (await countPendingChanges(database)) === 0;
    const conflictCount = await countConflicts(database);
    try {
      const result = await runSync(runContext);
      if (runContext.isCancelled()) return;
      activityStore.setState({ result, failure: null });
      settingsStore.setState({ lastSyncAt: Date.now() });
    } finally {
      // A run that fails to push has already applied what it pulled.
      if (!isFirstDownload && (await countConflicts(database)) > conflictCount) {
        conflictRunCountStore.setState((runCount) => runCount + 1);
      }
    }
  }

  async function applySettings(runContext: SyncContext): Promise<void> {
    const { enabled, directory } = settingsStore.getState();
    // Android's directories are on the phone, so only iCloud waits for a connection.
    if (runContext.storage.kind === 'icloud' && !networkMonitor.isOnline()) return;
    if (enabled) await exchangeFiles(runContext);
    // A picked directory replaces the backup only once the exchange above has succeeded.
    if (defaultStorage.kind === 'autoBackup' && (!enabled || directory)) {
      await emptyStorage({ ...runContext, storage: defaultStorage });
    }
  }

  async function performRun(): Promise<void> {
    queuedRun = null;
    await runLocalCleanup(database, fileSystem).catch((error) => crashReporter.reportError(error));
    const runContext = context;
    try {
      await applySettings(runContext);
    } catch (error) {
      if (runContext.isCancelled()) return;
      const isExpected = error instanceof CloudStorageError;
      if (!isExpected) crashReporter.reportError(error);
      activityStore.setState({ result: null, failure: isExpected ? error.reason : 'failed' });
    }
  }

  function requestSync(): Promise<void> {
    queuedRun ??= mutex.runExclusive(performRun);
    return queuedRun;
  }

  return {
    activityStore,
    conflictRunCountStore,
    requestSync,
    changeSettings(changes) {
      settingsStore.setState(changes);
      activityStore.setState(NO_ACTIVITY);
      context = createContext();
      return requestSync();
    },
  };
}
