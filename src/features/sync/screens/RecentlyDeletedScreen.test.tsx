import { fireEvent, screen } from '@testing-library/react-native';

import { getRecord } from '@/database/readRecords';
import { markDeleted } from '@/domain/recordContent';
import { buildBook, buildNote, buildQuote } from '@test/builders';
import { pressButton, pressTab, renderApp, waitUntilGone } from '@test/renderApp';

const book = buildBook({ title: 'The Salt Road' });
const otherBook = buildBook({ title: 'Tide Tables' });
const note = buildNote({ bookId: book.id });
const quote = buildQuote({ bookId: otherBook.id, text: 'The tide keeps its own hours.' });

async function openRecentlyDeleted() {
  const { database } = await renderApp({
    records: [
      otherBook,
      markDeleted(book, 'user'),
      markDeleted(note, 'cascade'),
      markDeleted(quote, 'user'),
    ],
  });
  await pressTab('Settings');
  await pressButton('Recently deleted');
  return database;
}

it('restores a book with its notes', async () => {
  const database = await openRecentlyDeleted();

  await pressButton(/^The Salt Road, Imogen Harte\s1 note/);
  await pressButton('Restore');

  await screen.findByText('Book restored');
  expect(await getRecord(database, 'note', note.id)).toMatchObject({ deleted: false });
});

it('removes the text of a quote once Delete forever is confirmed', async () => {
  const database = await openRecentlyDeleted();

  await pressButton(/^The tide keeps/);
  await pressButton('Delete forever');
  await pressButton('Delete');

  await screen.findByText('Deleted forever');
  expect(await getRecord(database, 'quote', quote.id)).toMatchObject({ purged: true, text: '' });
});

it('keeps the text when Delete forever is cancelled', async () => {
  const database = await openRecentlyDeleted();

  await pressButton(/^The tide keeps/);
  await pressButton('Delete forever');
  await pressButton('Cancel');

  await waitUntilGone('Delete forever?');
  expect(await getRecord(database, 'quote', quote.id)).toMatchObject({ text: quote.text });
});

it('shows the empty state after Delete all', async () => {
  await openRecentlyDeleted();

  await pressButton('Delete all');
  await screen.findByText(/^2 items will be removed from all your devices/);
  await pressButton('Delete');

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});

it('discards the unsaved draft of a note that is deleted forever', async () => {
  const { services } = await renderApp({ records: [book, note] });
  await pressButton(/^The Salt Road/);
  await pressButton(/^A note/);
  await pressButton('Edit note');
  fireEvent.changeText(await screen.findByDisplayValue(note.text), 'An unsaved change');
  for (const name of ['Close', 'Delete note']) await pressButton(name);
  await screen.findByText('No notes yet');
  await pressButton('Back');
  await pressTab('Settings');
  expect(services.keyValueStore.getItem('annotationDrafts')).toContain(note.text);

  for (const name of ['Recently deleted', 'Delete all', 'Delete']) await pressButton(name);

  await screen.findByText('Deleted forever');
  expect(services.keyValueStore.getItem('annotationDrafts')).not.toContain(note.text);
});
