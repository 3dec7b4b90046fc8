import type { SqlValue } from '@/services/SqlDatabase';

/** A tab posts a directory name here, or RELEASE_ALL, to make other tabs close that database. */
export const STORAGE_CHANNEL_NAME = 'endleaf-storage';
export const RELEASE_ALL = '*';

export type SqlWorkerRequest =
  | { kind: 'openStored'; directoryName: string }
  | { kind: 'openBytes'; bytes: Uint8Array }
  | { kind: 'execute'; sql: string; parameters: SqlValue[] };

export type SqlWorkerReply = { rows: unknown[] } | { errorMessage: string };
