import { formatRecordCounts } from '@/domain/formatting';
import type { LibraryRecord, RecordType } from '@/domain/records';

import { MAX_ARCHIVE_BYTES, MEGABYTE, type RejectionReason } from './backup/backupFormat';

type RecordCounts = Record<RecordType, number>;

export const SIZE_LIMIT_TEXT = `${MAX_ARCHIVE_BYTES / MEGABYTE} MB`;

export const REJECTION_MESSAGES: Record<RejectionReason, { title: string; explanation: string }> = {
  notBackup: {
    title: 'This is not an Endleaf backup',
    explanation: 'A backup is a zip file whose name starts with “endleaf-backup”.',
  },
  damaged: {
    title: 'This backup is damaged',
    explanation: 'Part of it is missing or has been altered. Copy it again, or try an earlier one.',
  },
  tooLarge: {
    title: 'That file is too large to restore',
    explanation: `A backup holds at most ${SIZE_LIMIT_TEXT}, zipped or unzipped.`,
  },
  newerVersion: {
    title: 'This backup needs a newer Endleaf',
    explanation: 'Update the app, then restore it again.',
  },
};

export function countRecordsByType(records: readonly LibraryRecord[]): RecordCounts {
  const counts = { book: 0, note: 0, quote: 0, crossRef: 0, researchLink: 0 };
  for (const { type } of records) counts[type] += 1;
  return counts;
}

export function describeRecords(records: readonly LibraryRecord[]): string {
  return formatRecordCounts(countRecordsByType(records));
}
