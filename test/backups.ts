import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { createHash } from 'node:crypto';

import type { Database } from '@/database/Database';
import { selectRecords } from '@/database/readRecords';
import { formatContentHash } from '@/domain/contentHash';
import { createUserCoverPath } from '@/domain/coverPaths';
import type { LongTask } from '@/domain/longTask';
import { RECORD_TYPES, type RecordContent } from '@/domain/records';
import type { BackupContext } from '@/features/export/backup/BackupContext';
import { BACKUP_LIMITS, MANIFEST_PATH } from '@/features/export/backup/backupFormat';
import { createBackup } from '@/features/export/backup/createBackup';
import { readBackup } from '@/features/export/backup/readBackup';
import {
  MERGE_ONLY,
  restoreBackup,
  type RestoreOptions,
} from '@/features/export/backup/restoreBackup';

import { buildBook } from './builders';
import { createPickedDocument } from './fakes/fakePickedDocument';
import { createInMemoryDatabase, seedRecords } from './fakes/inMemoryDatabase';
import { createInMemoryFileSystem } from './fakes/inMemoryStorage';

export async function hashContent(bytes: Uint8Array) {
  return formatContentHash(Uint8Array.from(createHash('sha256').update(bytes).digest()));
}

export function createBackupContext(database: Database): BackupContext {
  return { database, fileSystem: createInMemoryFileSystem(), hashContent, limits: BACKUP_LIMITS };
}

let lastTimestamp = Date.UTC(2026, 2, 4, 12);

/** All devices share a clock that advances on each reading, so a later write has a later version. */
export async function createDevice(records: RecordContent[] = [], installId = 'device-a') {
  const database = await createInMemoryDatabase({ installId, getNow: () => (lastTimestamp += 10) });
  await seedRecords(database, records);
  return createBackupContext(database);
}

export async function addBookWithCover(
  device: BackupContext,
  bytes = Uint8Array.of(0xff, 0xd8, 1),
) {
  const path = createUserCoverPath(await hashContent(bytes));
  const book = buildBook({ coverSource: 'user', coverUri: path });
  await device.fileSystem.writeFile(path, bytes);
  await seedRecords(device.database, [book]);
  return { book, path, bytes };
}

export async function createArchive(device: BackupContext) {
  return (await createBackup(device)).file.bytes;
}

export function readArchive(archive: Uint8Array, limits = BACKUP_LIMITS) {
  return readBackup({ hashContent, limits }, createPickedDocument('backup.zip', archive));
}

export async function restoreArchive(
  device: BackupContext,
  archive: Uint8Array,
  options: Partial<RestoreOptions> = {},
  task: LongTask = {},
) {
  return restoreBackup(device, await readArchive(archive), { ...MERGE_ONLY, ...options }, task);
}

export function editArchive(archive: Uint8Array, editFiles: (files: Unzipped) => void) {
  const files = unzipSync(archive);
  editFiles(files);
  return zipSync(files);
}

export function editManifest(archive: Uint8Array, changes: object) {
  return editArchive(archive, (files) => {
    const manifest = JSON.parse(strFromU8(files[MANIFEST_PATH] ?? new Uint8Array()));
    files[MANIFEST_PATH] = strToU8(JSON.stringify({ ...manifest, ...changes }));
  });
}

/** Includes tombstones. */
export async function listAllRecords({ database }: { database: Database }) {
  const groups = RECORD_TYPES.map((type) => selectRecords(database, type, 'ORDER BY id'));
  return (await Promise.all(groups)).flat();
}
