import { z } from 'zod';

import { FORMAT_VERSION } from '@/features/sync/engine/fileFormat';

export const MEGABYTE = 1024 * 1024;
export const MANIFEST_PATH = 'manifest.json';
export const BACKUP_FORMAT = 'endleaf-backup';
/** The record files of a backup are those of sync, so the two formats have one version. */
export const BACKUP_VERSION = FORMAT_VERSION;

/** Exceeds maxTotalBytes by more than the manifest and zip headers of maxFileCount files. */
export const MAX_ARCHIVE_BYTES = 300 * MEGABYTE;

/** Limits on the uncompressed files that a manifest lists. The writer and the reader share them. */
export const BACKUP_LIMITS = {
  maxFileCount: 20_000,
  maxFileBytes: 16 * MEGABYTE,
  maxTotalBytes: 280 * MEGABYTE,
};

export type BackupLimits = typeof BACKUP_LIMITS;

const MAX_TIMESTAMP = 8.64e15;
const contentHashSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

/** Each file is named by its content hash, so the manifest lists only hashes. */
export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.int().min(0).max(MAX_TIMESTAMP),
  recordFileHashes: z.array(contentHashSchema),
  coverHashes: z.array(contentHashSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function createRecordFilePath(contentHash: string): string {
  return `records/${contentHash}.json`;
}

export type RejectionReason = 'notBackup' | 'damaged' | 'tooLarge' | 'newerVersion';

export class BackupRejectedError extends Error {
  constructor(
    readonly reason: RejectionReason,
    message: string,
  ) {
    super(message);
  }
}

export interface SizeBudget {
  /** Counts a file and returns true, unless it would exceed a limit. */
  reserveFile(byteCount: number): boolean;
}

export function createSizeBudget(limits: BackupLimits): SizeBudget {
  let remainingFileCount = limits.maxFileCount;
  let remainingBytes = limits.maxTotalBytes;
  return {
    reserveFile(byteCount) {
      if (remainingFileCount === 0 || byteCount > Math.min(limits.maxFileBytes, remainingBytes)) {
        return false;
      }
      remainingFileCount -= 1;
      remainingBytes -= byteCount;
      return true;
    },
  };
}
