import { strFromU8 } from 'fflate';

import { createUserCoverPath } from '@/domain/coverPaths';
import { createSubtask, processSlowItems, type LongTask } from '@/domain/longTask';
import type { LibraryRecord } from '@/domain/records';
import { decodeRecordFile } from '@/features/sync/engine/fileFormat';
import type { PickedDocument } from '@/services/DocumentPicker';

import type { BackupContext } from './BackupContext';
import {
  BACKUP_VERSION,
  BackupRejectedError,
  createRecordFilePath,
  createSizeBudget,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MAX_ARCHIVE_BYTES,
  type BackupLimits,
  type Manifest,
} from './backupFormat';
import {
  hasZipSignature,
  InvalidZipError,
  listZipEntries,
  readZipEntry,
  type ZipEntry,
} from '../zip/zipReader';

type ReadContext = Pick<BackupContext, 'hashContent' | 'limits'>;

interface ListedFile {
  contentHash: string;
  entry: ZipEntry;
}

/** A backup whose every file has been verified. Its covers stay in the archive until restored. */
export interface Backup {
  createdAt: number;
  records: LibraryRecord[];
  covers: ListedFile[];
}

/**
 * Keys entries by their path from the manifest's directory. Zipping an unzipped backup again adds
 * a parent directory, and some Windows tools write backslashes.
 */
function indexEntries(archive: Uint8Array): Map<string, ZipEntry> {
  const entries = listZipEntries(archive).map((entry) => ({
    ...entry,
    path: entry.path.replaceAll('\\', '/'),
  }));
  const manifestEntry = entries.find(({ path }) => path.split('/').at(-1) === MANIFEST_PATH);
  const rootDirectory = manifestEntry?.path.slice(0, -MANIFEST_PATH.length) ?? '';
  return new Map(
    entries
      .filter(({ path }) => path.startsWith(rootDirectory))
      .map((entry) => [entry.path.slice(rootDirectory.length), entry]),
  );
}

function parseManifestJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new BackupRejectedError('damaged', `${MANIFEST_PATH} is not JSON`);
  }
}

function readManifest(entry: ZipEntry | undefined, limits: BackupLimits): Manifest {
  if (!entry) throw new BackupRejectedError('notBackup', `${MANIFEST_PATH} is missing`);
  if (entry.byteCount > limits.maxFileBytes) {
    throw new BackupRejectedError('tooLarge', `${MANIFEST_PATH} has ${entry.byteCount} bytes`);
  }

  const json = parseManifestJson(readZipEntry(entry));
  const header = manifestHeaderSchema.safeParse(json).data;
  if (!header) throw new BackupRejectedError('notBackup', `${MANIFEST_PATH} has another format`);
  if (header.version > BACKUP_VERSION) {
    throw new BackupRejectedError(
      'newerVersion',
      `version ${header.version} is newer than supported version ${BACKUP_VERSION}`,
    );
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw new BackupRejectedError('damaged', `${MANIFEST_PATH} fails its schema`);
  return manifest;
}

async function readVerifiedFile(context: ReadContext, file: ListedFile): Promise<Uint8Array> {
  const bytes = readZipEntry(file.entry);
  if ((await context.hashContent(bytes)) !== file.contentHash) {
    throw new BackupRejectedError(
      'damaged',
      `A file does not match contentHash ${file.contentHash}`,
    );
  }
  return bytes;
}

async function readArchive(
  context: ReadContext,
  archive: Uint8Array,
  task: LongTask,
): Promise<Backup> {
  const entriesByPath = indexEntries(archive);
  const manifest = readManifest(entriesByPath.get(MANIFEST_PATH), context.limits);
  const budget = createSizeBudget(context.limits);

  function findFile(path: string, contentHash: string): ListedFile {
    const entry = entriesByPath.get(path);
    if (!entry) throw new BackupRejectedError('damaged', `${path} is missing`);
    if (!budget.reserveFile(entry.byteCount)) {
      throw new BackupRejectedError(
        'tooLarge',
        `${path} of ${entry.byteCount} bytes exceeds the limits`,
      );
    }
    return { contentHash, entry };
  }

  const recordFiles = manifest.recordFileHashes.map((hash) =>
    findFile(createRecordFilePath(hash), hash),
  );
  const covers = manifest.coverHashes.map((hash) => findFile(createUserCoverPath(hash), hash));
  const recordsFraction = recordFiles.length / (recordFiles.length + covers.length);

  const records: LibraryRecord[] = [];
  await processSlowItems(recordFiles, createSubtask(task, 0, recordsFraction), async (file) => {
    const fileRecords = decodeRecordFile(await readVerifiedFile(context, file));
    if (!fileRecords) {
      throw new BackupRejectedError('damaged', `Record file ${file.contentHash} fails its schema`);
    }
    records.push(...fileRecords);
  });
  await processSlowItems(covers, createSubtask(task, recordsFraction, 1), async (file) => {
    await readVerifiedFile(context, file);
  });
  return { createdAt: manifest.createdAt, records, covers };
}

/** Verifies the whole backup and writes nothing. Throws BackupRejectedError for one that is refused. */
export async function readBackup(
  context: ReadContext,
  document: PickedDocument,
  task: LongTask = {},
): Promise<Backup> {
  if (document.byteCount > MAX_ARCHIVE_BYTES) {
    throw new BackupRejectedError(
      'tooLarge',
      `byteCount ${document.byteCount} exceeds ${MAX_ARCHIVE_BYTES}`,
    );
  }
  const archive = await document.readBytes();
  if (!hasZipSignature(archive))
    throw new BackupRejectedError('notBackup', 'The file is not a zip');
  try {
    return await readArchive(context, archive, task);
  } catch (error) {
    throw error instanceof InvalidZipError
      ? new BackupRejectedError('damaged', error.message)
      : error;
  }
}
