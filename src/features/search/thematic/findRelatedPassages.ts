import { listLinkedBooks } from '@/database/crossRefRepository';
import { getEmbedding, listRowIdsOfBook } from '@/database/embeddingRepository';
import { getPassages } from '@/database/searchRepository';
import { normalizeVector } from '@/domain/embedding/vectors';
import type { Annotation, AnnotationType, AnnotationWithBook } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { createClosestWordFinder, listPassageTexts } from './closestWords';
import type { LibraryIndex, ThematicMatch } from './libraryIndex';
import type { ThematicEngine } from './thematicEngine';
import { createPassageResult, type SearchResult } from '../searchResults';

export interface RelatedPassage extends AnnotationWithBook {
  result: SearchResult;
  /** True when a cross-reference joins the two books already. */
  isLinked: boolean;
}

export const MAX_RELATED_PASSAGE_COUNT = 3;

/** Stricter than search, because the reader did not ask for these passages. */
const MIN_RELATED_SIMILARITY = 0.4;

async function findClosestInOtherBooks(
  reader: SqlReader,
  index: LibraryIndex,
  embedding: Float32Array,
  bookId: string,
): Promise<AnnotationWithBook[]> {
  const matches: (ThematicMatch & { type: AnnotationType })[] = [];
  for (const type of ['note', 'quote'] as const) {
    const ownRowIds = await listRowIdsOfBook(reader, type, bookId);
    const matchesOfType = index.findMatches(type, embedding, {
      limit: MAX_RELATED_PASSAGE_COUNT,
      minSimilarity: MIN_RELATED_SIMILARITY,
      isCandidate: (rowId) => !ownRowIds.has(rowId),
    });
    matches.push(...matchesOfType.map((match) => ({ ...match, type })));
  }
  const passages = await Promise.all(
    matches
      .sort((first, second) => second.similarity - first.similarity)
      .slice(0, MAX_RELATED_PASSAGE_COUNT)
      .map(({ type, rowId }) => getPassages(reader, type, [rowId])),
  );
  return passages.flat();
}

/** Returns the notes and quotes of other books that are closest to `source`, best first. */
export async function findRelatedPassages(
  engine: ThematicEngine,
  source: Annotation,
): Promise<RelatedPassage[]> {
  const { database, model } = engine;
  // loadIndex comes first, because it embeds `source` when that has only just been saved.
  const index = await engine.loadIndex();
  const vector = await getEmbedding(database, source.type, source.id);
  if (!vector) return [];

  const embedding = normalizeVector(new Float32Array(vector.values));
  const passages = await findClosestInOtherBooks(database, index, embedding, source.bookId);
  const findRanges = await createClosestWordFinder(
    model,
    embedding,
    passages.flatMap(listPassageTexts),
  );
  const linkedBooks = await listLinkedBooks(database, source.bookId);
  return passages.map((passage) => ({
    ...passage,
    result: createPassageResult(passage, findRanges),
    isLinked: linkedBooks.some(({ book }) => book.id === passage.book.id),
  }));
}
