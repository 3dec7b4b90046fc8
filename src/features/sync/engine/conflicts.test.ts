import { createUserCoverPath } from '@/domain/coverPaths';
import type { Book } from '@/domain/records';
import { buildBook, buildNote, buildQuote } from '@test/builders';
import { createSyncedAccount, START_TIME, type TestDevice } from '@test/sync/TestDevice';

import { isLaterVersion } from './conflicts';
import { runLocalCleanup } from '../deleted/runLocalCleanup';

const book = buildBook({ id: 'book-a' });
const duplicate = buildBook({ id: 'book-b' });
const note = buildNote({ bookId: book.id, text: 'Original' });
const quote = buildQuote({ bookId: book.id, text: 'Original' });

function mergeBook(device: TestDevice, id: string, mergedIntoId: string) {
  return device.editRecord(
    { type: 'book', id },
    { deleted: true, deletionReason: 'merge', mergedIntoId },
  );
}

async function editOnBothDevices() {
  const account = await createSyncedAccount(book, note);
  await account.phone.editRecord(note, { text: 'Earlier' });
  await account.tablet.editRecord(note, { text: 'Later' });
  await account.syncDevices();
  return account;
}

it('keeps the later of two concurrent edits', async () => {
  const { phone } = await editOnBothDevices();

  expect(await phone.getRecord(note)).toMatchObject({ text: 'Later' });
});

it('makes one conflict copy when both devices see the conflict', async () => {
  const { phone, tablet } = await editOnBothDevices();

  expect(await phone.listDeletedTexts()).toEqual(['Earlier']);
  expect(await tablet.listDeletedTexts()).toEqual(['Earlier']);
});

it('breaks a tie in updatedAt by updatedBy', () => {
  const version = { updatedAt: 5, versionVector: {} };

  expect(isLaterVersion({ ...version, updatedBy: 'b' }, { ...version, updatedBy: 'a' })).toBe(true);
});

it('makes no copy of text that was edited in sequence', async () => {
  const { phone, tablet, syncDevices } = await createSyncedAccount(book, note);
  await tablet.editRecord(note, { text: 'Revised' });

  await syncDevices();

  expect(await phone.listDeletedTexts()).toEqual([]);
});

it('keeps a sequential edit that was made after the clock went back', async () => {
  const { phone, tablet, syncDevices, advanceTime } = await createSyncedAccount(book, note);
  advanceTime(-86_400_000);
  await tablet.editRecord(note, { text: 'Revised' });

  await syncDevices();

  expect(await phone.getRecord(note)).toMatchObject({ text: 'Revised' });
});

it('makes no copy when concurrent versions have the same text', async () => {
  const { phone, tablet, syncDevices } = await createSyncedAccount(book, quote);
  await phone.editRecord(quote, { favorite: true });
  await tablet.editRecord(quote, { comment: 'Added' });

  await syncDevices();

  expect(await phone.listDeletedTexts()).toEqual([]);
});

it('keeps an edit that loses to a purge on another device', async () => {
  const { phone, tablet, syncDevices } = await createSyncedAccount(book, note);
  await phone.editRecord(note, { text: 'Written offline' });
  await tablet.deleteRecord(note);
  await tablet.purgeEntry(note);

  await syncDevices();

  expect(await tablet.listDeletedTexts()).toEqual(['Written offline']);
});

describe('different fields of one book', () => {
  it.each<Partial<Book>>([
    { status: 'abandoned' },
    { rating: 5 },
    { finishedAt: START_TIME },
    { year: 1987 },
    { pages: 312 },
    { isbn13: '9780000009135' },
  ])('keeps a losing %j as a conflict copy', async (changes) => {
    const { phone, tablet, syncDevices } = await createSyncedAccount(book);
    await phone.editRecord(book, changes);
    await tablet.editRecord(book, { tags: ['travel'] });

    await syncDevices();

    expect(await tablet.listDeletedRecords()).toMatchObject([changes]);
  });

  it('keeps the file of a losing cover photo', async () => {
    const { phone, tablet, syncDevices } = await createSyncedAccount(book);
    const path = createUserCoverPath('0'.repeat(32));
    await phone.fileSystem.writeFile(path, new Uint8Array(1));
    await phone.editRecord(book, { coverSource: 'user', coverUri: path });
    await tablet.editRecord(book, { rating: 4 });

    await syncDevices();
    await runLocalCleanup(phone.database, phone.fileSystem);

    expect(await phone.fileSystem.hasFile(path)).toBe(true);
  });

  it('makes no copy of a losing cover URL from a lookup', async () => {
    const { phone, tablet, syncDevices } = await createSyncedAccount(book);
    await phone.saveAutomatically({ ...book, coverUri: 'https://covers.example/1.jpg' });
    await tablet.editRecord(book, { status: 'read' });

    await syncDevices();

    expect(await phone.listDeletedRecords()).toEqual([]);
  });
});

it('moves a note to the book that another device merged its book into', async () => {
  const { phone, tablet, syncDevices } = await createSyncedAccount(book, duplicate);
  await mergeBook(phone, book.id, duplicate.id);
  await tablet.saveRecords(note);

  await syncDevices();

  expect(await phone.getRecord(note)).toMatchObject({ bookId: duplicate.id, deleted: false });
});

it('keeps one book when two devices merge a pair in opposite directions', async () => {
  const { phone, tablet, syncDevices } = await createSyncedAccount(book, duplicate);
  await mergeBook(phone, book.id, duplicate.id);
  await mergeBook(tablet, duplicate.id, book.id);

  await syncDevices();

  expect(await phone.getRecord(book)).toMatchObject({ deleted: false });
  expect(await phone.getRecord(duplicate)).toMatchObject({ deleted: true });
});
