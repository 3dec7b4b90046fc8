import { buildBook, buildCrossRef, buildNote, buildQuote, buildResearchLink } from '@test/builders';
import { createFakeCloudStorage } from '@test/fakes/fakeCloudStorage';
import { createSyncedAccount, createTestAccount } from '@test/sync/TestDevice';

import { MAX_FILE_RECORD_COUNT } from './fileFormat';

const book = buildBook();
const note = buildNote({ bookId: book.id, text: 'First thought' });

describe('push', () => {
  it('carries every record type to another device', async () => {
    const otherBook = buildBook({ title: 'Tide Tables' });
    const { phone, tablet } = await createSyncedAccount(
      book,
      otherBook,
      note,
      buildQuote({ bookId: book.id, text: '知之為知之 📖' }),
      buildCrossRef({ fromBookId: book.id, toBookId: otherBook.id }),
      buildResearchLink(),
    );

    expect(await tablet.listRecords()).toEqual(await phone.listRecords());
  });

  it('starts a new file after MAX_FILE_RECORD_COUNT records', async () => {
    const { phone, storage } = await createTestAccount();
    const notes = Array.from({ length: MAX_FILE_RECORD_COUNT }, () =>
      buildNote({ bookId: book.id }),
    );
    await phone.saveRecords(book, ...notes);

    await phone.runSync();

    expect(await storage.listFiles()).toHaveLength(2);
  });

  it.each(['signedOut', 'storageFull', 'failedWrites', 'truncatedWrites'] as const)(
    'leaves changes pending on the fault %s',
    async (fault) => {
      const { phone, storage } = await createTestAccount();
      await phone.saveRecords(book, note);
      storage.setFault(fault);

      await expect(phone.runSync()).rejects.toThrow('Cloud storage operation failed');

      expect(await phone.countPendingChanges()).toBe(2);
    },
  );

  it('sends an edit that is saved while its record is being written', async () => {
    const { phone, tablet, storage } = await createTestAccount();
    const { writeFile } = storage;
    jest.spyOn(storage, 'writeFile').mockImplementationOnce(async (name, bytes) => {
      await phone.editRecord(note, { text: 'Second thought' });
      await writeFile(name, bytes);
    });
    await phone.saveRecords(book, note);

    await phone.runSync();
    await tablet.runSync();

    expect(await tablet.getRecord(note)).toMatchObject({ text: 'Second thought' });
  });

  it('writes nothing once the run is cancelled', async () => {
    const { phone, storage } = await createTestAccount();
    await phone.saveRecords(book);
    phone.context.isCancelled = () => true;

    await expect(phone.runSync()).rejects.toThrow('cancelled');

    expect(await storage.listFiles()).toEqual([]);
  });
});

describe('pull', () => {
  it('makes one listing and no other call when nothing has changed', async () => {
    const { tablet, storage } = await createSyncedAccount(book, note);
    const methods = ['listFiles', 'readFile', 'writeFile', 'deleteFile'] as const;
    const spies = methods.map((method) => jest.spyOn(storage, method));

    await tablet.runSync();

    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 0, 0, 0]);
  });

  it('applies a file that follows a truncated one', async () => {
    const { phone, tablet, storage } = await createTestAccount();
    for (const record of [book, note]) {
      await phone.saveRecords(record);
      await phone.runSync();
    }
    jest.spyOn(storage, 'readFile').mockResolvedValueOnce(Buffer.from('{"records":['));

    const result = await tablet.runSync();

    expect(result.unreadFileCount).toBe(1);
    expect(await tablet.getRecord(note)).not.toBeNull();
  });

  it('applies a file once it has been downloaded', async () => {
    const { phone, tablet, storage } = await createTestAccount();
    await phone.saveRecords(book);
    await phone.runSync();
    jest.spyOn(storage, 'readFile').mockResolvedValueOnce(null);
    await tablet.runSync();

    await tablet.runSync();

    expect(await tablet.getRecord(book)).not.toBeNull();
  });

  it('reports a file of a newer format without reading it', async () => {
    const { phone, storage } = await createTestAccount();
    storage.setFault('newerFormat');
    const readFile = jest.spyOn(storage, 'readFile');

    expect(await phone.runSync()).toMatchObject({ hasNewerFormat: true });
    expect(readFile).not.toHaveBeenCalled();
  });

  it('ignores files that are not the app’s', async () => {
    const { phone, storage } = await createTestAccount();
    await storage.writeFile('v2_holiday.json', Buffer.from('{}'));

    expect(await phone.runSync()).toMatchObject({ unreadFileCount: 0, hasNewerFormat: false });
  });
});

describe('a missing file', () => {
  it('is replaced by a device that only read it', async () => {
    const { tablet, storage, addDevice } = await createSyncedAccount(book, note);
    for (const name of await storage.listFiles()) await storage.deleteFile(name);

    await tablet.runSync();

    const newDevice = await addDevice('new');
    await newDevice.runSync();
    expect(await newDevice.getRecord(note)).toMatchObject({ text: 'First thought' });
  });

  it('makes a changed account receive the whole library', async () => {
    const { phone, addDevice } = await createSyncedAccount(book, note);
    const otherAccount = createFakeCloudStorage();
    phone.context.storage = otherAccount;

    await phone.runSync();

    const newDevice = await addDevice('new', otherAccount);
    await newDevice.runSync();
    expect(await newDevice.listRecords()).toEqual(await phone.listRecords());
  });
});
