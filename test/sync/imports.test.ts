import { markDeleted } from '@/domain/recordContent';

import { buildBook, buildNote, buildQuote } from '../builders';
import { createTestAccount } from './TestDevice';

const book = buildBook();
const note = buildNote({ bookId: book.id });
const quote = buildQuote({ bookId: book.id, text: 'Original' });

it('does not revive a purged quote when another device imports the same file', async () => {
  const { phone, tablet, syncDevices } = await createTestAccount();
  await phone.saveAutomatically(book, quote);
  await tablet.saveAutomatically(book, quote);
  await phone.deleteRecord(quote);
  await phone.purgeEntry(quote);

  await syncDevices();

  expect(JSON.stringify(await tablet.listRecords())).not.toContain('Original');
});

it('does not revive a purged quote when another device undoes its import', async () => {
  const { phone, tablet, syncDevices } = await createTestAccount();
  await tablet.saveAutomatically(book, quote);
  await syncDevices();
  await phone.deleteRecord(quote);
  await phone.purgeEntry(quote);
  await tablet.saveAutomatically(markDeleted(quote, 'importUndo'));

  await syncDevices();

  expect(JSON.stringify(await phone.listRecords())).not.toContain('Original');
});

it('keeps a quote that one device corrected while another undid its import', async () => {
  const { phone, tablet, syncDevices } = await createTestAccount();
  await tablet.saveAutomatically(book, quote);
  await syncDevices();
  await phone.editRecord(quote, { text: 'Corrected' });
  await tablet.saveAutomatically(markDeleted(quote, 'importUndo'));

  await syncDevices();

  expect(await tablet.getRecord(quote)).toMatchObject({ text: 'Corrected', deleted: false });
});

it('keeps a book that one device wrote in while another undid its import', async () => {
  const { phone, tablet, syncDevices } = await createTestAccount();
  await tablet.saveAutomatically(book);
  await syncDevices();
  await phone.saveRecords(note);
  await tablet.saveAutomatically(markDeleted(book, 'importUndo'));

  await syncDevices();

  expect(await tablet.getRecord(book)).toMatchObject({ deleted: false });
});

it('leaves an undone book deleted when the tombstone of its quote is still to come', async () => {
  const { phone, tablet, syncDevices } = await createTestAccount();
  await tablet.saveAutomatically(book, quote);
  await syncDevices();
  await tablet.saveAutomatically(markDeleted(book, 'importUndo'));

  await syncDevices();

  expect(await phone.getRecord(book)).toMatchObject({ deleted: true });
});

it('combines the details of a book that two devices imported from different files', async () => {
  const { phone, tablet, syncDevices } = await createTestAccount();
  await phone.saveAutomatically({ ...book, status: 'read', rating: 5, tags: ['travel'] });
  await tablet.saveAutomatically({ ...book, pages: 312, tags: ['history'] });

  await syncDevices();

  const expected = { status: 'read', rating: 5, pages: 312, tags: ['history', 'travel'] };
  expect(await phone.getRecord(book)).toMatchObject(expected);
  expect(await tablet.getRecord(book)).toMatchObject(expected);
});
