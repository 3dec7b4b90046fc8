import { buildBook, buildNote, buildQuote } from '@test/builders';
import { createIndexedEngine } from '@test/createIndexedEngine';
import { seedRecords } from '@test/fakes/inMemoryDatabase';

import { MAX_RESULTS_PER_GROUP, searchByMeaning } from './searchByMeaning';
import type { ThematicEngine } from './thematicEngine';

const SEA_TEXT = 'The ocean was all that they had';
const UNRELATED_TEXT = 'Interest rates and the price of shares';
const book = buildBook({ title: 'Accounting' });
const seaNote = buildNote({ bookId: book.id, text: SEA_TEXT });

async function findResults(engine: ThematicEngine, query: string, bookId?: string) {
  const groups = await searchByMeaning(engine, query, bookId);
  return (groups ?? []).flatMap((group) => group.results);
}

async function findIds(engine: ThematicEngine, query: string, bookId?: string) {
  return (await findResults(engine, query, bookId)).map(({ id }) => id);
}

it('ranks the closer passage first', async () => {
  const mixedNote = buildNote({ bookId: book.id, text: `${SEA_TEXT}. ${UNRELATED_TEXT}` });
  const engine = await createIndexedEngine([book, mixedNote, seaNote]);
  expect(await findIds(engine, 'sea')).toEqual([seaNote.id, mixedNote.id]);
});

it('orders the groups as books, notes and quotes', async () => {
  const quote = buildQuote({ bookId: book.id, text: SEA_TEXT });
  const engine = await createIndexedEngine([quote, seaNote, { ...book, themes: ['oceans'] }]);
  expect(await findIds(engine, 'sea')).toEqual([book.id, seaNote.id, quote.id]);
});

it('limits a group to MAX_RESULTS_PER_GROUP', async () => {
  const notes = Array.from({ length: MAX_RESULTS_PER_GROUP + 1 }, () =>
    buildNote({ bookId: book.id, text: SEA_TEXT }),
  );
  const engine = await createIndexedEngine([book, ...notes]);
  expect(await findIds(engine, 'sea')).toHaveLength(MAX_RESULTS_PER_GROUP);
});

it('searches only the passages of bookId', async () => {
  const otherBook = buildBook({ title: 'The Ocean' });
  const otherNote = buildNote({ bookId: otherBook.id, text: SEA_TEXT });
  const engine = await createIndexedEngine([book, seaNote, otherBook, otherNote]);
  expect(await findIds(engine, 'sea', otherBook.id)).toEqual([otherNote.id]);
});

it('returns null for a query with no known word', async () => {
  const engine = await createIndexedEngine([book, seaNote]);
  expect(await searchByMeaning(engine, 'одиночество')).toBeNull();
});

it('highlights the word closest to the query', async () => {
  const [result] = await findResults(await createIndexedEngine([book, seaNote]), 'sea');
  expect(result?.excerpt.ranges.map(({ start, end }) => SEA_TEXT.slice(start, end))).toEqual([
    'ocean',
  ]);
});

it('does not highlight an author', async () => {
  const engine = await createIndexedEngine([
    buildBook({ title: 'The King', authors: ['Ada King'] }),
  ]);
  const [result] = await findResults(engine, 'monarch');
  expect(result?.caption.ranges).toEqual([]);
});

describe('with the index loaded', () => {
  let engine: ThematicEngine;

  beforeEach(async () => {
    engine = await createIndexedEngine([book, seaNote]);
    await engine.loadIndex();
  });

  it('finds an edited note by its new text', async () => {
    await seedRecords(engine.database, [{ ...seaNote, text: 'A violin and a piano' }]);
    expect(await findIds(engine, 'music')).toEqual([seaNote.id]);
  });

  it('does not find an edited note by its old text', async () => {
    await seedRecords(engine.database, [{ ...seaNote, text: UNRELATED_TEXT }]);
    expect(await findIds(engine, 'sea')).toEqual([]);
  });

  it('does not find a deleted note', async () => {
    await seedRecords(engine.database, [{ ...seaNote, deleted: true }]);
    expect(await findIds(engine, 'sea')).toEqual([]);
  });

  it('finds a restored note once', async () => {
    await seedRecords(engine.database, [{ ...seaNote, deleted: true }]);
    await seedRecords(engine.database, [seaNote]);
    expect(await findIds(engine, 'sea')).toEqual([seaNote.id]);
  });
});
