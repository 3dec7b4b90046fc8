import type { Annotation } from '@/domain/records';
import { buildBook, buildNote, buildQuote } from '@test/builders';
import { createIndexedEngine } from '@test/createIndexedEngine';

import { findRelatedPassages, MAX_RELATED_PASSAGE_COUNT } from './findRelatedPassages';

const CLOSE_TEXT = 'Sailors crossing the ocean';
const book = buildBook();
const otherBook = buildBook({ title: 'Harbour Lights' });
const source = buildNote({ bookId: book.id, text: 'A ship far out at sea' });

async function findRelatedIds(annotations: Annotation[], annotation: Annotation = source) {
  const engine = await createIndexedEngine([book, otherBook, annotation, ...annotations]);
  return (await findRelatedPassages(engine, annotation)).map((passage) => passage.annotation.id);
}

it('ranks notes and quotes together', async () => {
  const note = buildNote({ bookId: otherBook.id, text: CLOSE_TEXT });
  const quote = buildQuote({ bookId: otherBook.id, text: 'Ships at sea' });
  expect(await findRelatedIds([note, quote])).toEqual([quote.id, note.id]);
});

it('leaves out passages of the same book', async () => {
  expect(await findRelatedIds([buildQuote({ bookId: book.id, text: CLOSE_TEXT })])).toEqual([]);
});

it('leaves out unrelated passages', async () => {
  const note = buildNote({ bookId: otherBook.id, text: 'Her mother taught her algebra' });
  expect(await findRelatedIds([note])).toEqual([]);
});

it('returns at most MAX_RELATED_PASSAGE_COUNT passages', async () => {
  const fields = { bookId: otherBook.id, text: CLOSE_TEXT };
  const annotations = Array.from({ length: MAX_RELATED_PASSAGE_COUNT }, () => [
    buildNote(fields),
    buildQuote(fields),
  ]);
  expect(await findRelatedIds(annotations.flat())).toHaveLength(MAX_RELATED_PASSAGE_COUNT);
});

it('returns nothing for a source with no known word', async () => {
  const note = buildNote({ bookId: otherBook.id, text: CLOSE_TEXT });
  expect(await findRelatedIds([note], { ...source, text: '海上の船' })).toEqual([]);
});
