import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { formatCount } from '@/domain/formatting';
import type { CloudFailureReason, CloudStorageKind } from '@/services/CloudStorage';

import type { SyncActivity } from './syncController';
import type { SyncSettings } from './syncSettingsStore';

const MINUTE_MS = 60_000;

export interface SyncState extends SyncActivity, SyncSettings {
  storageKind: CloudStorageKind;
  pendingChangeCount: number;
  isOnline: boolean;
  /** True during a run that the reader asked for. */
  isRunning: boolean;
}

export type SyncStatus =
  | CloudFailureReason
  | 'off'
  | 'offline'
  | 'newerFormat'
  | 'nearlyFull'
  | 'running'
  | 'waiting'
  | 'upToDate';

export function getSyncStatus(state: SyncState): SyncStatus {
  const { result } = state;
  if (!state.enabled) return 'off';
  if (state.storageKind === 'icloud' && !state.isOnline) return 'offline';
  if (state.failure) return state.failure;
  if (result?.hasNewerFormat) return 'newerFormat';
  if (result?.isNearlyFull) return 'nearlyFull';
  if (result && result.unreadFileCount > 0) return 'waiting';
  return !result || state.isRunning || state.pendingChangeCount > 0 ? 'running' : 'upToDate';
}

export function formatLastSync(lastSyncAt: number, now: number): string {
  if (now - lastSyncAt < MINUTE_MS) return 'just now';
  return formatDistanceStrict(lastSyncAt, now, { addSuffix: true, roundingMethod: 'floor' });
}

export function formatPendingChanges(pendingChangeCount: number): string {
  if (pendingChangeCount === 0) return 'No changes waiting';
  return `${formatCount(pendingChangeCount, 'change')} waiting`;
}
