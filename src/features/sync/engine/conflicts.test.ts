import { saveRecords } from '@/database/writeRecords';
import { buildBook, buildNote, buildQuote } from '@test/builders';
import { createSyncedAccount, createTestAccount, type TestDevice } from '@test/sync/TestDevice';

import { isLaterVersion } from './conflicts';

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

it('does not revive a purged quote when another device imports the same file', async () => {
  const { phone, tablet, syncDevices } = await createTestAccount();
  for (const { database } of [phone, tablet]) {
    await database.runTransaction((transaction) =>
      saveRecords(transaction, [book, quote], 'automatic'),
    );
  }
  await phone.deleteRecord(quote);
  await phone.purgeEntry(quote);

  await syncDevices();

  expect(JSON.stringify(await tablet.listRecords())).not.toContain('Original');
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
