import { buildBook, buildNote } from '@test/builders';
import { createSyncedAccount, readCloudText } from '@test/sync/TestDevice';

import { COMPACTION_INTERVAL_MS, GRACE_PERIOD_MS, MAX_SMALL_FILE_COUNT } from './compaction';

const book = buildBook();
const note = buildNote({ bookId: book.id, text: 'A private thought' });

type Account = Awaited<ReturnType<typeof createSyncedAccount>>;

async function syncPastGracePeriod({ syncDevices, advanceTime }: Account) {
  await syncDevices();
  advanceTime(GRACE_PERIOD_MS);
  await syncDevices();
}

async function createAccountWithSmallFiles() {
  const account = await createSyncedAccount(book);
  for (let index = 0; index < MAX_SMALL_FILE_COUNT; index += 1) {
    await account.tablet.saveRecords(buildNote({ bookId: book.id }));
    await account.tablet.runSync();
  }
  return account;
}

it('deletes no file during the grace period', async () => {
  const { storage } = await createAccountWithSmallFiles();

  expect(await storage.listFiles()).toHaveLength(MAX_SMALL_FILE_COUNT + 2);
});

it('replaces the small files of all devices with one that holds every record', async () => {
  const { tablet, storage, advanceTime, addDevice } = await createAccountWithSmallFiles();
  advanceTime(GRACE_PERIOD_MS);

  await tablet.runSync();

  const newDevice = await addDevice('new');
  await newDevice.runSync();
  expect(await storage.listFiles()).toHaveLength(1);
  expect(await newDevice.listRecords()).toEqual(await tablet.listRecords());
});

it('uploads nothing again after another device has compacted', async () => {
  const { phone, tablet, storage, advanceTime } = await createAccountWithSmallFiles();
  advanceTime(GRACE_PERIOD_MS);
  await tablet.runSync();

  await phone.runSync();

  expect(await storage.listFiles()).toHaveLength(1);
});

it('keeps the old files when their replacement cannot be written', async () => {
  const { phone, storage, advanceTime } = await createSyncedAccount(book, note);
  await phone.editRecord(note, { text: 'Revised' });
  await phone.runSync();
  const expectedNames = await storage.listFiles();
  storage.setFault('truncatedWrites');

  for (const durationMs of [COMPACTION_INTERVAL_MS, GRACE_PERIOD_MS]) {
    advanceTime(durationMs);
    await expect(phone.runSync()).rejects.toThrow();
  }

  expect(await storage.listFiles()).toEqual(expectedNames);
});

it('removes purged text from the cloud', async () => {
  const account = await createSyncedAccount(book, note);
  await account.tablet.deleteRecord(note);
  await account.tablet.purgeEntry(note);

  await syncPastGracePeriod(account);

  expect(await readCloudText(account.storage)).not.toContain(note.text);
});

it('removes the losing version from the cloud when its conflict copy is purged', async () => {
  const account = await createSyncedAccount(book, note);
  await account.phone.editRecord(note, { text: 'Losing text' });
  await account.tablet.editRecord(note, { text: 'Winning text' });
  await account.syncDevices();
  for (const copy of await account.tablet.listDeletedRecords())
    await account.tablet.purgeEntry(copy);

  await syncPastGracePeriod(account);

  expect(await readCloudText(account.storage)).not.toContain('Losing text');
});

it('removes overwritten text from the cloud after COMPACTION_INTERVAL_MS', async () => {
  const account = await createSyncedAccount(book, note);
  await account.phone.editRecord(note, { text: 'Revised' });
  account.advanceTime(COMPACTION_INTERVAL_MS);

  await syncPastGracePeriod(account);

  expect(await readCloudText(account.storage)).not.toContain(note.text);
});
