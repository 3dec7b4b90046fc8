import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { libraryRecordSchema, type LibraryRecord } from '@/domain/records';

/** Raise it for any change to the record schemas: an older app would drop fields that it lacks. */
export const FORMAT_VERSION = 1;
export const MAX_FILE_RECORD_COUNT = 1000;

const SEQUENCE_DIGIT_COUNT = 8;
const RECORD_FILE_PATTERN = /^v(\d+)_[\w-]+_\d+_[0-9a-f]{32}\.json$/;
const COVER_FILE_PATTERN = /^cover_[0-9a-f]{32}\.jpg$/;

const recordFileSchema = z.object({
  records: z.array(libraryRecordSchema).max(MAX_FILE_RECORD_COUNT),
});

/** Returns 0 for a name that is not a record file's. A picked directory can hold any file. */
function getFormatVersion(name: string): number {
  return Number(RECORD_FILE_PATTERN.exec(name)?.[1] ?? 0);
}

export function isRecordFile(name: string): boolean {
  return getFormatVersion(name) === FORMAT_VERSION;
}

export function isNewerFormatFile(name: string): boolean {
  return getFormatVersion(name) > FORMAT_VERSION;
}

export function isCoverFile(name: string): boolean {
  return COVER_FILE_PATTERN.test(name);
}

export function isWrittenBy(name: string, installId: string): boolean {
  return name.startsWith(`v${FORMAT_VERSION}_${installId}_`);
}

export function hasContentHash(name: string, contentHash: string): boolean {
  return name.includes(`_${contentHash}.`);
}

export function createRecordFileName(
  installId: string,
  sequence: number,
  contentHash: string,
): string {
  const paddedSequence = String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
  return `v${FORMAT_VERSION}_${installId}_${paddedSequence}_${contentHash}.json`;
}

export function createCoverFileName(contentHash: string): string {
  return `cover_${contentHash}.jpg`;
}

export function encodeRecordFile(records: readonly LibraryRecord[]): Uint8Array {
  return strToU8(JSON.stringify({ records }));
}

/** Returns null when `bytes` are not a valid record file. */
export function decodeRecordFile(bytes: Uint8Array): LibraryRecord[] | null {
  try {
    return recordFileSchema.parse(JSON.parse(strFromU8(bytes))).records;
  } catch {
    return null;
  }
}
