import type { QuantizedVector } from '@/domain/embedding/vectors';
import type { AnnotationType } from '@/domain/records';
import type { SqlReader, SqlValue } from '@/services/SqlDatabase';

import type { IndexedType } from './recordIndexes';
import { TABLE_NAMES } from './recordRows';

export interface StoredEmbedding {
  sequence: number;
  recordType: IndexedType;
  recordRowId: number;
  vector: QuantizedVector;
}

interface EmbeddingRow extends Omit<StoredEmbedding, 'vector'> {
  vector: Uint8Array;
  scale: number;
}

async function selectEmbeddings(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<StoredEmbedding[]> {
  const rows = await reader.query<EmbeddingRow>(`SELECT * FROM embeddings ${clauses}`, parameters);
  return rows.map(({ sequence, recordType, recordRowId, vector, scale }) => ({
    sequence,
    recordType,
    recordRowId,
    vector: { values: new Int8Array(vector.buffer, vector.byteOffset, vector.length), scale },
  }));
}

/** One JSON array crosses the native bridge much faster than a row for each id. */
async function selectRowIds(
  reader: SqlReader,
  column: string,
  fromClause: string,
  parameters: SqlValue[],
): Promise<Set<number>> {
  const [row] = await reader.query<{ rowIds: string }>(
    `SELECT json_group_array(${column}) AS rowIds ${fromClause}`,
    parameters,
  );
  return new Set<number>(JSON.parse(row?.rowIds ?? '[]'));
}

export function listEmbeddingsAfter(
  reader: SqlReader,
  sequence: number,
  limit: number,
): Promise<StoredEmbedding[]> {
  return selectEmbeddings(reader, 'WHERE sequence > ? ORDER BY sequence LIMIT ?', [
    sequence,
    limit,
  ]);
}

/** Returns null while the record is queued, and when its text has no known word. */
export async function getEmbedding(
  reader: SqlReader,
  type: IndexedType,
  id: string,
): Promise<QuantizedVector | null> {
  const [embedding] = await selectEmbeddings(
    reader,
    `WHERE recordType = ? AND recordRowId = (SELECT rowId FROM ${TABLE_NAMES[type]} WHERE id = ?)`,
    [type, id],
  );
  return embedding?.vector ?? null;
}

/** Returns how many embeddings have ever been deleted. */
export async function getEmbeddingDeletionCount(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ deletionCount: number }>('SELECT * FROM embeddingDeletions');
  return row?.deletionCount ?? 0;
}

export function listEmbeddedRowIds(
  reader: SqlReader,
  type: IndexedType,
  maxSequence: number,
): Promise<Set<number>> {
  return selectRowIds(
    reader,
    'recordRowId',
    'FROM embeddings WHERE recordType = ? AND sequence <= ?',
    [type, maxSequence],
  );
}

export function listRowIdsOfBook(
  reader: SqlReader,
  type: AnnotationType,
  bookId: string,
): Promise<Set<number>> {
  return selectRowIds(reader, 'rowId', `FROM ${TABLE_NAMES[type]} WHERE bookId = ?`, [bookId]);
}
