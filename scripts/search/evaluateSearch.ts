import { listRowIdsOfBook } from '@/database/embeddingRepository';
import { MIN_THEMATIC_SIMILARITY } from '@/features/search/thematic/calibration';
import { embedText } from '@/services/embedText';
import { buildBook, buildNote } from '@test/builders';
import { createIndexedEngine } from '@test/createIndexedEngine';

import type { EvaluationDocument, EvaluationQuery } from './evaluationFiles';
import { computeMetrics, type QueryRanking, type SearchMetrics } from './metrics';

/** Saves `documents` as notes, then ranks them with the app's model, indexer and index. */
export async function evaluateSearch(
  documents: EvaluationDocument[],
  queries: EvaluationQuery[],
): Promise<SearchMetrics> {
  const book = buildBook();
  const notes = documents.map(({ text }) => buildNote({ bookId: book.id, text }));
  const engine = await createIndexedEngine([book, ...notes]);
  const index = await engine.loadIndex();

  // SQLite assigns rowIds in insertion order.
  const rowIds = [...(await listRowIdsOfBook(engine.database, 'note', book.id))].sort(
    (first, second) => first - second,
  );
  const documentIds = documents.map(({ id }) => id);
  const documentIdsByRowId = new Map(documentIds.map((id, position) => [rowIds[position], id]));

  const fullRanking = { limit: documents.length, minSimilarity: -Infinity };
  const rankings: QueryRanking[] = [];
  for (const query of queries) {
    const embedding = await embedText(engine.model, query.query);
    const matches = embedding ? index.findMatches('note', embedding, fullRanking) : [];
    const ranking = matches.flatMap(({ rowId, similarity }) => {
      const id = documentIdsByRowId.get(rowId);
      return id === undefined
        ? []
        : [{ id, passesThreshold: similarity >= MIN_THEMATIC_SIMILARITY }];
    });
    rankings.push({ ...query, ranking });
  }
  return computeMetrics(documentIds, rankings);
}
