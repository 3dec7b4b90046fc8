import BetterSqlite3 from 'better-sqlite3';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabase } from '@/database/openDatabase';
import { countRows } from '@/database/sql';
import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { createFakeCloudStorage } from '@test/fakes/fakeCloudStorage';
import { createDatabaseEnvironment } from '@test/fakes/inMemoryDatabase';
import { createNodeSqlDatabase } from '@test/fakes/nodeSqlDatabase';
import { saveBookWithCover } from '@test/sync/saveBookWithCover';
import { createSyncedAccount, createTestAccount, TestDevice } from '@test/sync/TestDevice';

import { runLocalCleanup } from './runLocalCleanup';

const MARKER = 'zqxmarker';
const book = buildBook({ title: MARKER, authors: [MARKER], publisher: MARKER, themes: [MARKER] });
const otherBook = buildBook();
const note = buildNote({ bookId: book.id, text: MARKER, location: MARKER, tags: [MARKER] });
const records = [
  book,
  otherBook,
  note,
  buildNote({ bookId: otherBook.id }),
  buildQuote({ bookId: book.id, text: MARKER, comment: MARKER }),
  buildCrossRef({ fromBookId: otherBook.id, toBookId: book.id, comment: MARKER }),
];

async function purgeBook(device: TestDevice, bookId: string) {
  await device.deleteRecord({ type: 'book', id: bookId });
  await device.purgeEntry({ type: 'book', id: bookId });
  await runLocalCleanup(device.database, device.fileSystem);
}

describe('on disk', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'endleaf-purge-'));
  const connection = new BetterSqlite3(path.join(directory, 'endleaf.db'));
  const isMarkerOnDisk = () =>
    readdirSync(directory).some((name) =>
      readFileSync(path.join(directory, name)).includes(MARKER),
    );

  afterAll(() => {
    connection.close();
    rmSync(directory, { recursive: true });
  });

  it('leaves no purged text in the tables, the search index or the write-ahead log', async () => {
    const context = createDatabaseEnvironment();
    const database = await openDatabase(createNodeSqlDatabase(connection), context);
    const device = new TestDevice(database, { ...context, storage: createFakeCloudStorage() });
    await device.saveRecords(...records);
    expect(isMarkerOnDisk()).toBe(true);

    await purgeBook(device, book.id);

    expect(isMarkerOnDisk()).toBe(false);
  });
});

it('removes the text from another device', async () => {
  const { phone, tablet, syncDevices } = await createSyncedAccount(...records);

  await purgeBook(phone, book.id);
  await syncDevices();

  expect(JSON.stringify(await tablet.listRecords())).not.toContain(MARKER);
});

it('removes the embeddings', async () => {
  const { phone } = await createSyncedAccount(book, note);
  await phone.database.runTransaction((transaction) =>
    transaction.run(
      `INSERT INTO embeddings (recordType, recordRowId, vector, scale) VALUES ('note', 1, x'01', 1)`,
    ),
  );

  await purgeBook(phone, book.id);

  expect(await countRows(phone.database, 'FROM embeddings')).toBe(0);
});

it('purges the duplicates that were merged into the book', async () => {
  const { phone } = await createSyncedAccount(otherBook, {
    ...book,
    deleted: true,
    deletionReason: 'merge',
    mergedIntoId: otherBook.id,
  });

  await purgeBook(phone, otherBook.id);

  expect(await phone.getRecord(book)).toMatchObject({ purged: true, title: '' });
});

it('skips an entry that has been restored since it was chosen', async () => {
  const { phone } = await createSyncedAccount(book, note);
  await phone.deleteRecord(note);
  await phone.restoreEntry(note);

  await phone.purgeEntry(note);

  expect(await phone.getRecord(note)).toMatchObject({ text: MARKER, deleted: false });
});

describe('cover files', () => {
  it('deletes the cover of a purged book', async () => {
    const { phone } = await createTestAccount();
    const cover = await saveBookWithCover(phone);

    await purgeBook(phone, cover.book.id);

    expect(await phone.fileSystem.hasFile(cover.path)).toBe(false);
  });

  it('deletes the fetched cover of a purged book', async () => {
    const { phone } = await createSyncedAccount(book);
    await phone.fileSystem.writeFile('cached.jpg', new Uint8Array(1));
    await phone.database.runTransaction((transaction) =>
      transaction.run(`UPDATE books SET cachedCoverPath = 'cached.jpg'`),
    );

    await purgeBook(phone, book.id);

    expect(await phone.fileSystem.hasFile('cached.jpg')).toBe(false);
  });

  it('deletes a cover that the reader has removed', async () => {
    const { phone } = await createTestAccount();
    const cover = await saveBookWithCover(phone);
    await phone.editRecord(cover.book, { coverUri: null });

    await runLocalCleanup(phone.database, phone.fileSystem);

    expect(await phone.fileSystem.hasFile(cover.path)).toBe(false);
  });

  it('keeps a cover that a restorable book also uses', async () => {
    const { phone } = await createTestAccount();
    const cover = await saveBookWithCover(phone);
    await phone.deleteRecord((await saveBookWithCover(phone)).book);

    await purgeBook(phone, cover.book.id);

    expect(await phone.fileSystem.hasFile(cover.path)).toBe(true);
  });

  it('deletes no file that coverUri names outside the cover directory', async () => {
    const { phone } = await createSyncedAccount({
      ...book,
      coverSource: 'user',
      coverUri: 'endleaf.db',
    });
    await phone.fileSystem.writeFile('endleaf.db', new Uint8Array(1));

    await purgeBook(phone, book.id);

    expect(await phone.fileSystem.hasFile('endleaf.db')).toBe(true);
  });
});
