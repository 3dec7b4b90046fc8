import { deleteBooks } from '@/database/bookDeletion';
import type { Database } from '@/database/Database';
import type { RecordKey } from '@/database/deletedRecordRepository';
import { countPendingChanges } from '@/database/pendingChangeRepository';
import { getRecord, scanRecords } from '@/database/readRecords';
import { editRecord, saveRecords } from '@/database/writeRecords';
import { computeContentHash } from '@/domain/contentHash';
import {
  RECORD_TYPES,
  type LibraryRecord,
  type RecordContent,
  type RecordOfType,
  type RecordType,
} from '@/domain/records';
import { listDeletedEntries } from '@/features/sync/deleted/deletedEntries';
import { describeEntry } from '@/features/sync/deleted/describeEntry';
import { purgeEntries } from '@/features/sync/deleted/purgeEntries';
import { restoreEntry } from '@/features/sync/deleted/restoreEntry';
import { runSync } from '@/features/sync/engine/runSync';
import type { SyncContext } from '@/features/sync/engine/SyncContext';
import type { CloudStorage } from '@/services/CloudStorage';

import { createFakeCloudStorage, type CloudFiles } from '../fakes/fakeCloudStorage';
import { createInMemoryDatabase, seedRecords } from '../fakes/inMemoryDatabase';
import { createInMemoryFileSystem } from '../fakes/inMemoryStorage';

export const START_TIME = Date.UTC(2025, 0, 1);

interface TypedKey<Type extends RecordType> {
  type: Type;
  id: string;
}

/** A phone without its screens: a real database and the sync engine. */
export class TestDevice {
  readonly context: SyncContext;
  readonly fileSystem = createInMemoryFileSystem();

  constructor(
    readonly database: Database,
    context: Pick<SyncContext, 'installId' | 'storage' | 'getNow'> & Partial<SyncContext>,
  ) {
    this.context = {
      database,
      fileSystem: this.fileSystem,
      hashContent: async (bytes) => computeContentHash(bytes),
      isCancelled: () => false,
      onCoverDownloaded: () => {},
      ...context,
    };
  }

  runSync() {
    return runSync(this.context);
  }

  saveRecords(...records: RecordContent[]) {
    return seedRecords(this.database, records);
  }

  /** Writes as an import, Undo import or a lookup does. */
  saveAutomatically(...records: RecordContent[]) {
    return this.database.runTransaction((transaction) =>
      saveRecords(transaction, records, 'automatic'),
    );
  }

  editRecord<Type extends RecordType>(key: TypedKey<Type>, changes: Partial<RecordOfType<Type>>) {
    return this.database.runTransaction((transaction) =>
      editRecord(transaction, key.type, key.id, changes),
    );
  }

  deleteRecord(key: RecordKey) {
    return key.type === 'book'
      ? this.database.runTransaction((transaction) => deleteBooks(transaction, [key.id]))
      : this.editRecord(key, { deleted: true, deletionReason: 'user' });
  }

  restoreEntry(key: RecordKey) {
    return this.database.runTransaction((transaction) => restoreEntry(transaction, key));
  }

  purgeEntry(key: RecordKey) {
    return this.database.runTransaction((transaction) => purgeEntries(transaction, [key]));
  }

  getRecord<Type extends RecordType>({ type, id }: TypedKey<Type>) {
    return getRecord(this.database, type, id);
  }

  /** Includes tombstones; ordered by id. */
  async listRecords() {
    const records: LibraryRecord[] = [];
    for (const type of RECORD_TYPES) {
      await scanRecords(this.database, type, (batch) => void records.push(...batch));
    }
    return records.sort((first, second) => (first.id < second.id ? -1 : 1));
  }

  /** The record of each entry in Recently deleted. */
  async listDeletedRecords() {
    return (await listDeletedEntries(this.database)).map(({ record }) => record);
  }

  async listDeletedTexts() {
    return (await listDeletedEntries(this.database)).map((entry) => describeEntry(entry).text);
  }

  countPendingChanges() {
    return countPendingChanges(this.database);
  }
}

/** Two devices on one cloud. Their shared clock advances by 1 ms each time that it is read. */
export async function createTestAccount(storage = createFakeCloudStorage()) {
  let now = START_TIME;
  const getNow = () => (now += 1);
  const addDevice = async (installId: string, deviceStorage: CloudStorage = storage) =>
    new TestDevice(await createInMemoryDatabase({ installId, getNow }), {
      installId,
      storage: deviceStorage,
      getNow,
    });
  const phone = await addDevice('phone');
  const tablet = await addDevice('tablet');

  return {
    storage,
    phone,
    tablet,
    addDevice,
    advanceTime: (durationMs: number) => void (now += durationMs),
    async syncDevices() {
      for (const device of [phone, tablet, phone, tablet]) await device.runSync();
    },
  };
}

/** An account whose two devices both hold `records`. */
export async function createSyncedAccount(...records: RecordContent[]) {
  const account = await createTestAccount();
  await account.phone.saveRecords(...records);
  await account.syncDevices();
  return account;
}

/** Returns the content of all files as one string. */
export async function readCloudText(files: CloudFiles): Promise<string> {
  const contents = await Promise.all((await files.listFiles()).map((name) => files.readFile(name)));
  return contents.map((bytes) => Buffer.from(bytes ?? []).toString()).join('\n');
}
