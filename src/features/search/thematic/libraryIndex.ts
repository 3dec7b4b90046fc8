import type { Database } from '@/database/Database';
import {
  getEmbeddingDeletionCount,
  listEmbeddedRowIds,
  listEmbeddingsAfter,
} from '@/database/embeddingRepository';
import type { IndexedType } from '@/database/recordIndexes';
import { yieldToEventLoop } from '@/domain/scheduling';

import { calibrateCosine } from './calibration';
import { VectorIndex, type KeyFilter } from './VectorIndex';

export interface ThematicMatch {
  rowId: number;
  /** The calibrated cosine. */
  similarity: number;
}

export interface MatchOptions {
  limit: number;
  minSimilarity: number;
  /** Receives a record's rowId. */
  isCandidate?: KeyFilter;
}

/** The stored embeddings of books, notes and quotes, held in memory. */
export interface LibraryIndex {
  /** Reads what changed since the last call. No embedding may be stored while it runs. */
  loadChanges(): Promise<void>;
  /** Best first. */
  findMatches(type: IndexedType, query: Float32Array, options: MatchOptions): ThematicMatch[];
}

const INDEXED_TYPES: IndexedType[] = ['book', 'note', 'quote'];
const LOAD_BATCH_SIZE = 500;

export function createLibraryIndex(database: Database): LibraryIndex {
  const indexes = { book: new VectorIndex(), note: new VectorIndex(), quote: new VectorIndex() };
  let lastSequence = 0;
  let lastDeletionCount = 0;

  async function removeDeletedVectors(): Promise<void> {
    const deletionCount = await getEmbeddingDeletionCount(database);
    if (deletionCount === lastDeletionCount) return;
    for (const type of INDEXED_TYPES) {
      const rowIds = await listEmbeddedRowIds(database, type, lastSequence);
      indexes[type].retainVectors((rowId) => rowIds.has(rowId));
    }
    lastDeletionCount = deletionCount;
  }

  async function addNewVectors(): Promise<void> {
    for (;;) {
      const embeddings = await listEmbeddingsAfter(database, lastSequence, LOAD_BATCH_SIZE);
      for (const { sequence, recordType, recordRowId, vector } of embeddings) {
        indexes[recordType].addVector(recordRowId, vector);
        lastSequence = sequence;
      }
      if (embeddings.length < LOAD_BATCH_SIZE) return;
      await yieldToEventLoop();
    }
  }

  return {
    async loadChanges() {
      await removeDeletedVectors();
      await addNewVectors();
    },

    findMatches: (type, query, { limit, minSimilarity, isCandidate }) =>
      indexes[type]
        .findNearest(query, limit, isCandidate)
        .map(({ key, cosine }) => ({ rowId: key, similarity: calibrateCosine(cosine) }))
        .filter(({ similarity }) => similarity >= minSimilarity),
  };
}
