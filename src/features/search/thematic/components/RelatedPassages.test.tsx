import { screen } from '@testing-library/react-native';

import { listLinkedBooks } from '@/database/crossRefRepository';
import type { RecordContent } from '@/domain/records';
import type { EmbeddingModel } from '@/services/EmbeddingModel';
import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';
import { pressButton, pressTab, renderApp } from '@test/renderApp';

import { EMBEDDING_BATCH_SIZE } from '../thematicEngine';

const book = buildBook({ title: 'The Salt Road' });
const otherBook = buildBook({ title: 'Harbour Lights' });
const note = buildNote({ bookId: book.id, text: 'A ship far out at sea' });
const quote = buildQuote({ bookId: otherBook.id, text: 'Sailors crossing the ocean' });

async function openNote(otherRecords: RecordContent[] = []) {
  const app = await renderApp({ records: [book, otherBook, note, quote, ...otherRecords] });
  await pressButton(/^The Salt Road/);
  await pressButton(/^A ship far out at sea/);
  return app;
}

it('opens a related passage', async () => {
  await openNote();
  await pressButton('Sailors crossing the ocean, Harbour Lights');
  expect(await screen.findByRole('heading', { name: 'Quote' })).toBeOnTheScreen();
});

it('links the two books with one press', async () => {
  const { database } = await openNote();

  await pressButton('Link these books, Harbour Lights');
  await screen.findByText('Books linked');

  expect(await listLinkedBooks(database, book.id)).toMatchObject([
    {
      book: { id: otherBook.id },
      crossRef: { comment: '“A ship far out at sea” and “Sailors crossing the ocean”' },
    },
  ]);
});

it('offers no link between books that are linked already', async () => {
  await openNote([buildCrossRef({ fromBookId: otherBook.id, toBookId: book.id })]);
  await screen.findByText('Books linked');
  expect(screen.queryByText('Link these books')).toBeNull();
});

it('shows the indexing progress under the daily quote while the second batch runs', async () => {
  let runCount = 0;
  const embeddingModel: EmbeddingModel = {
    isSupported: true,
    run: (...args) =>
      ++runCount > EMBEDDING_BATCH_SIZE ? new Promise(() => {}) : nodeEmbeddingModel.run(...args),
  };
  const quotes = Array.from({ length: EMBEDDING_BATCH_SIZE }, () =>
    buildQuote({ bookId: book.id }),
  );
  await renderApp({
    records: [book, ...quotes],
    services: { ...createTestServices(), embeddingModel },
  });

  await pressTab('Search');
  await pressButton('Related passages');

  expect(await screen.findByText('Preparing thematic search')).toBeOnTheScreen();
});
