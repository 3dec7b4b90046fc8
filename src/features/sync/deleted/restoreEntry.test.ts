import { listLinkedBooks } from '@/database/crossRefRepository';
import { markDeleted } from '@/domain/recordContent';
import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { createSyncedAccount } from '@test/sync/TestDevice';

import { RECOVERY_BOOK_TITLE } from './restoreEntry';

const book = buildBook({ title: 'The Salt Road' });
const otherBook = buildBook({ title: 'Tide Tables' });
const note = buildNote({ bookId: book.id, text: 'A note' });
const quote = buildQuote({ bookId: book.id, text: 'A quote' });
const link = buildCrossRef({ fromBookId: book.id, toBookId: otherBook.id, comment: 'Same coast' });

it('lists a deleted book as one entry with its contents', async () => {
  const { phone } = await createSyncedAccount(book, otherBook, note, quote, link);

  await phone.deleteRecord(book);

  expect(await phone.listDeletedTexts()).toEqual(['The Salt Road']);
});

it('restores a book with what was deleted with it, and nothing deleted earlier', async () => {
  const { phone } = await createSyncedAccount(book, otherBook, note, quote, link);
  await phone.deleteRecord(quote);
  await phone.deleteRecord(book);

  await phone.restoreEntry(book);

  const tombstones = (await phone.listRecords()).filter((record) => record.deleted);
  expect(tombstones).toMatchObject([{ id: quote.id }]);
});

it('restores a book of an undone import with its quotes', async () => {
  const { phone } = await createSyncedAccount(
    markDeleted(book, 'importUndo'),
    markDeleted(quote, 'importUndo'),
  );

  await phone.restoreEntry(book);

  expect(await phone.getRecord(quote)).toMatchObject({ deleted: false });
});

it('restores the contents of a book that a later edit on another device kept', async () => {
  const { phone, tablet, syncDevices } = await createSyncedAccount(book, note, quote);
  await phone.deleteRecord(book);
  await tablet.editRecord(book, { rating: 5 });
  await syncDevices();

  for (const record of await tablet.listDeletedRecords()) await tablet.restoreEntry(record);

  expect(await tablet.getRecord(note)).toMatchObject({ deleted: false });
});

describe('a note added to a book that another device deleted', () => {
  async function createOrphanedNote() {
    const account = await createSyncedAccount(book);
    await account.phone.deleteRecord(book);
    await account.tablet.saveRecords(note);
    await account.syncDevices();
    return account;
  }

  it('has its own entry', async () => {
    const { phone } = await createOrphanedNote();

    expect(await phone.listDeletedTexts()).toEqual(['A note', 'The Salt Road']);
  });

  it('brings its book back when it is restored', async () => {
    const { phone } = await createOrphanedNote();

    await phone.restoreEntry(note);

    expect(await phone.getRecord(book)).toMatchObject({ deleted: false });
  });

  it('is restored into a recovery book when its own has been purged', async () => {
    const { phone } = await createOrphanedNote();
    await phone.purgeEntry(book);

    await phone.restoreEntry(note);

    const id = (await phone.getRecord(note))?.bookId ?? '';
    expect(await phone.getRecord({ type: 'book', id })).toMatchObject({
      title: RECOVERY_BOOK_TITLE,
    });
  });
});

describe('restoring a conflict copy', () => {
  async function restoreCopies({
    phone,
    syncDevices,
  }: Awaited<ReturnType<typeof createSyncedAccount>>) {
    await syncDevices();
    for (const copy of await phone.listDeletedRecords()) await phone.restoreEntry(copy);
  }

  it('keeps both versions of a note', async () => {
    const account = await createSyncedAccount(book, note);
    await account.phone.editRecord(note, { text: 'Earlier' });
    await account.tablet.editRecord(note, { text: 'Later' });

    await restoreCopies(account);

    const texts = (await account.phone.listRecords()).flatMap((record) =>
      record.type === 'note' && !record.deleted ? [record.text] : [],
    );
    expect(texts.sort()).toEqual(['Earlier', 'Later']);
  });

  it('adds a comment to the existing cross-reference', async () => {
    const account = await createSyncedAccount(book, otherBook, link);
    await account.phone.editRecord(link, { comment: 'Earlier' });
    await account.tablet.editRecord(link, { comment: 'Later' });

    await restoreCopies(account);

    expect(await listLinkedBooks(account.phone.database, book.id)).toMatchObject([
      { crossRef: { comment: 'Later\nEarlier' } },
    ]);
  });

  it('joins the tags of both versions of a book', async () => {
    const account = await createSyncedAccount(book);
    await account.phone.editRecord(book, { tags: ['travel'] });
    await account.tablet.editRecord(book, { tags: ['history'] });

    await restoreCopies(account);

    expect(await account.phone.getRecord(book)).toMatchObject({ tags: ['travel', 'history'] });
  });

  it('puts back a rating and status, and keeps the tag that displaced them', async () => {
    const account = await createSyncedAccount(book);
    await account.phone.editRecord(book, { status: 'read', rating: 5 });
    await account.tablet.editRecord(book, { tags: ['history'] });

    await restoreCopies(account);

    expect(await account.phone.getRecord(book)).toMatchObject({
      status: 'read',
      rating: 5,
      tags: ['history'],
      deleted: false,
    });
  });

  it('keeps the title that it replaces in Recently deleted', async () => {
    const account = await createSyncedAccount(book);
    await account.phone.editRecord(book, { title: 'Earlier' });
    await account.tablet.editRecord(book, { title: 'Later' });

    await restoreCopies(account);

    expect(await account.phone.listDeletedTexts()).toEqual(['Later']);
  });
});
