import type { QuantizedVector } from '@/domain/embedding/vectors';
import type { SqlReader } from '@/services/SqlDatabase';

import type { Transaction } from './Database';
import { readMetadata, writeMetadata } from './metadata';
import type { IndexedType } from './recordIndexes';
import { countRows, insertRows, JSON_LIST } from './sql';

/** A record that needs an embedding. Triggers queue it; see the embeddings migration. */
export interface QueuedText {
  sequence: number;
  recordType: IndexedType;
  recordRowId: number;
  text: string;
}

export interface EmbeddedText extends QueuedText {
  /** Null when the text has no word that the model knows. */
  vector: QuantizedVector | null;
}

const MODEL_VERSION_KEY = 'embeddingModelVersion';

/** Unless `modelVersion` made the stored embeddings, deletes them and queues every record. */
export async function adoptModelVersion(
  transaction: Transaction,
  modelVersion: string,
): Promise<void> {
  if ((await readMetadata(transaction, MODEL_VERSION_KEY)) === modelVersion) return;
  await transaction.executeScript(`
    DELETE FROM embeddings;
    INSERT OR IGNORE INTO embeddingQueue (recordType, recordRowId)
    SELECT 'quote', rowId FROM quotes WHERE NOT deleted UNION ALL
    SELECT 'note', rowId FROM notes WHERE NOT deleted UNION ALL
    SELECT 'book', rowId FROM books WHERE NOT deleted;
  `);
  await writeMetadata(transaction, MODEL_VERSION_KEY, modelVersion);
}

export function countQueuedTexts(reader: SqlReader): Promise<number> {
  return countRows(reader, 'FROM embeddingQueue');
}

/** Newest first, so a note that is saved during a large import does not wait for the import. */
export function listQueuedTexts(reader: SqlReader, limit: number): Promise<QueuedText[]> {
  // tags and themes are JSON arrays, whose punctuation the tokenizer ignores.
  return reader.query<QueuedText>(
    `SELECT *, CASE recordType
       WHEN 'book' THEN
         (SELECT concat_ws(' ', title, tags, themes) FROM books WHERE rowId = recordRowId)
       WHEN 'note' THEN
         (SELECT concat_ws(' ', text, tags) FROM notes WHERE rowId = recordRowId)
       WHEN 'quote' THEN
         (SELECT concat_ws(' ', text, comment, tags) FROM quotes WHERE rowId = recordRowId)
     END AS text
     FROM embeddingQueue ORDER BY sequence DESC LIMIT ?`,
    [limit],
  );
}

/** Dequeues `texts` and stores their vectors, except for records that changed in the meantime. */
export async function storeEmbeddings(
  transaction: Transaction,
  texts: EmbeddedText[],
): Promise<void> {
  const dequeuedRows = await transaction.query<{ sequence: number }>(
    `DELETE FROM embeddingQueue WHERE sequence IN ${JSON_LIST} RETURNING sequence`,
    [JSON.stringify(texts.map(({ sequence }) => sequence))],
  );
  const currentSequences = new Set(dequeuedRows.map(({ sequence }) => sequence));
  const rows = texts.flatMap(({ sequence, recordType, recordRowId, vector }) =>
    vector && currentSequences.has(sequence)
      ? [{ recordType, recordRowId, vector: new Uint8Array(vector.values), scale: vector.scale }]
      : [],
  );
  await insertRows(transaction, 'INSERT INTO embeddings', rows);
}
