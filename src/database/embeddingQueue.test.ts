import { buildBook, buildNote, buildQuote } from '@test/builders';
import { createInMemoryDatabase, seedRecords } from '@test/fakes/inMemoryDatabase';

import type { Database } from './Database';
import {
  adoptModelVersion,
  countQueuedTexts,
  listQueuedTexts,
  storeEmbeddings,
  type QueuedText,
} from './embeddingQueue';
import { getEmbedding } from './embeddingRepository';
import { getRecord } from './readRecords';
import { storeRecords } from './writeRecords';

const VECTOR = { values: Int8Array.of(-127, 0, 64), scale: 0.5 };
const book = buildBook();
const note = buildNote({ bookId: book.id });
const quote = buildQuote({ bookId: book.id });
let database: Database;

function storeVectors(texts: QueuedText[]) {
  const embeddedTexts = texts.map((text) => ({ ...text, vector: VECTOR }));
  return database.runTransaction((transaction) => storeEmbeddings(transaction, embeddedTexts));
}

function setModelVersion(modelVersion: string) {
  return database.runTransaction((transaction) => adoptModelVersion(transaction, modelVersion));
}

beforeEach(async () => {
  database = await createInMemoryDatabase();
  await setModelVersion('first');
  await seedRecords(database, [book, note, quote]);
  await storeVectors(await listQueuedTexts(database, 10));
});

it('reads back a stored vector', async () => {
  expect(await getEmbedding(database, 'note', note.id)).toEqual(VECTOR);
});

it.each([
  ['title of a book', { ...book, title: 'exile' }],
  ['tags of a book', { ...book, tags: ['exile'] }],
  ['themes of a book', { ...book, themes: ['exile'] }],
  ['text of a note', { ...note, text: 'exile' }],
  ['tags of a note', { ...note, tags: ['exile'] }],
  ['comment of a quote', { ...quote, comment: 'exile' }],
])('queues the new %s', async (_field, record) => {
  await seedRecords(database, [record]);
  expect(await listQueuedTexts(database, 10)).toMatchObject([
    { text: expect.stringContaining('exile') },
  ]);
});

it('queues a record that sync stores', async () => {
  const records = [buildNote({ bookId: book.id })];
  await database.runTransaction((transaction) =>
    storeRecords(transaction, records, { isPending: false }),
  );
  expect(await countQueuedTexts(database)).toBe(1);
});

it('queues nothing when an edit leaves the text unchanged', async () => {
  await seedRecords(database, [{ ...quote, favorite: true }]);
  expect(await countQueuedTexts(database)).toBe(0);
});

it('deletes the embedding of a deleted record', async () => {
  await seedRecords(database, [{ ...note, deleted: true }]);
  expect(await getEmbedding(database, 'note', note.id)).toBeNull();
});

it('queues a restored record', async () => {
  await seedRecords(database, [{ ...note, deleted: true }]);
  await seedRecords(database, [note]);
  expect(await countQueuedTexts(database)).toBe(1);
});

it('discards the vector of a text that was edited while the model ran', async () => {
  await seedRecords(database, [{ ...note, text: 'First edit' }]);
  const outdatedTexts = await listQueuedTexts(database, 10);
  await seedRecords(database, [{ ...note, text: 'Second edit' }]);

  await storeVectors(outdatedTexts);

  expect(await getEmbedding(database, 'note', note.id)).toBeNull();
});

it('leaves the record and its version unchanged when it stores a vector', async () => {
  await seedRecords(database, [{ ...note, text: 'Edited' }]);
  const expectedNote = await getRecord(database, 'note', note.id);

  await storeVectors(await listQueuedTexts(database, 10));

  expect(await getRecord(database, 'note', note.id)).toEqual(expectedNote);
});

describe('adoptModelVersion', () => {
  it('queues every record for a new version', async () => {
    await setModelVersion('second');
    expect(await countQueuedTexts(database)).toBe(3);
  });

  it('deletes the embeddings of the previous version', async () => {
    await setModelVersion('second');
    expect(await getEmbedding(database, 'note', note.id)).toBeNull();
  });

  it('queues nothing for the same version', async () => {
    await setModelVersion('first');
    expect(await countQueuedTexts(database)).toBe(0);
  });
});
