import { listRowIdsOfBook } from '@/database/embeddingRepository';
import type { IndexedType } from '@/database/recordIndexes';
import { getLabelledBooks, getPassages } from '@/database/searchRepository';
import type { AnnotationType, AnnotationWithBook } from '@/domain/records';
import { embedText } from '@/services/embedText';

import { MIN_THEMATIC_SIMILARITY } from './calibration';
import { createClosestWordFinder, listPassageTexts } from './closestWords';
import type { ThematicEngine } from './thematicEngine';
import {
  createBookResult,
  createPassageResult,
  type SearchGroup,
  type SearchResult,
} from '../searchResults';

export const MAX_RESULTS_PER_GROUP = 50;

function createGroup(type: IndexedType, results: SearchResult[]): SearchGroup {
  return { type, totalCount: results.length, results };
}

/** Authors are not part of a book's embedding, so the surname King must not explain a match. */
function removeAuthorHighlights(result: SearchResult): SearchResult {
  return { ...result, caption: { ...result.caption, ranges: [] } };
}

/**
 * Searches the library, or only the notes and quotes of `bookId`. Returns null when the model
 * knows no word of `query`.
 */
export async function searchByMeaning(
  engine: ThematicEngine,
  query: string,
  bookId?: string,
): Promise<SearchGroup[] | null> {
  const { database, model } = engine;
  const embedding = await embedText(model, query);
  if (!embedding) return null;
  const index = await engine.loadIndex();

  const findRowIds = (type: IndexedType, scope?: Set<number>): number[] =>
    index
      .findMatches(type, embedding, {
        limit: MAX_RESULTS_PER_GROUP,
        minSimilarity: MIN_THEMATIC_SIMILARITY,
        isCandidate: scope && ((rowId) => scope.has(rowId)),
      })
      .map(({ rowId }) => rowId);
  const findPassages = async (type: AnnotationType): Promise<AnnotationWithBook[]> => {
    const scope = bookId ? await listRowIdsOfBook(database, type, bookId) : undefined;
    return getPassages(database, type, findRowIds(type, scope));
  };
  const books = bookId ? [] : await getLabelledBooks(database, findRowIds('book'));
  const notes = await findPassages('note');
  const quotes = await findPassages('quote');

  const findRanges = await createClosestWordFinder(model, embedding, [
    ...books.flatMap(({ title, tags, themes }) => [title, ...tags, ...themes]),
    ...[...notes, ...quotes].flatMap(listPassageTexts),
  ]);
  return [
    createGroup(
      'book',
      books.map((book) => removeAuthorHighlights(createBookResult(book, findRanges))),
    ),
    createGroup(
      'note',
      notes.map((note) => createPassageResult(note, findRanges)),
    ),
    createGroup(
      'quote',
      quotes.map((quote) => createPassageResult(quote, findRanges)),
    ),
  ];
}
