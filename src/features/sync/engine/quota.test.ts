import { buildBook, buildNote } from '@test/builders';
import { createFakeCloudStorage, measureCloudFiles } from '@test/fakes/fakeCloudStorage';
import { saveBookWithCover } from '@test/sync/saveBookWithCover';
import { createTestAccount, readCloudText } from '@test/sync/TestDevice';

const MAX_BYTE_COUNT = 100_000;

function createBackupAccount() {
  return createTestAccount(
    createFakeCloudStorage({ kind: 'autoBackup', maxByteCount: MAX_BYTE_COUNT }),
  );
}

function buildLongNote(characterCount: number) {
  return buildNote({ bookId: 'book-a', text: 'x'.repeat(characterCount) });
}

it('leaves out a cover that does not fit and reports nearly full', async () => {
  const { phone, storage } = await createBackupAccount();
  const { fileName } = await saveBookWithCover(phone, 85_000);

  expect(await phone.runSync()).toMatchObject({ isNearlyFull: true });
  expect(await storage.listFiles()).not.toContain(fileName);
});

it('evicts a cover to make room for text', async () => {
  const { phone, storage } = await createBackupAccount();
  const { fileName } = await saveBookWithCover(phone, 70_000);
  await phone.runSync();
  await phone.saveRecords(buildLongNote(40_000));

  await phone.runSync();

  expect(await phone.countPendingChanges()).toBe(0);
  expect(await storage.listFiles()).not.toContain(fileName);
});

it('rejects with storageFull instead of exceeding the quota', async () => {
  const { phone, storage } = await createBackupAccount();
  await phone.saveRecords(buildLongNote(60_000));
  await phone.runSync();
  await phone.saveRecords(buildLongNote(60_000));

  await expect(phone.runSync()).rejects.toMatchObject({ reason: 'storageFull' });
  expect(await measureCloudFiles(storage)).toBeLessThan(MAX_BYTE_COUNT);
});

it('drops outdated versions to make room', async () => {
  const { phone } = await createBackupAccount();
  const note = buildLongNote(5000);

  for (let page = 1; page <= 25; page += 1) {
    await phone.saveRecords({ ...note, location: String(page) });
    await phone.runSync();
  }

  expect(await phone.countPendingChanges()).toBe(0);
});

it('removes purged text from the backup without a grace period', async () => {
  const { phone, storage } = await createBackupAccount();
  const book = buildBook();
  await phone.saveRecords(book);
  await phone.runSync();
  await phone.deleteRecord(book);
  await phone.purgeEntry(book);

  await phone.runSync();

  expect(await readCloudText(storage)).not.toContain(book.title);
});
