/** Queues a record for embedding when it is added or restored, or when `textColumns` change. */
function createTriggers(table: string, recordType: string, textColumns: string[]): string {
  const hasChanged = [...textColumns, 'deleted']
    .map((column) => `NEW.${column} IS NOT OLD.${column}`)
    .join(' OR ');
  const deleteEmbedding = `
    DELETE FROM embeddings WHERE recordType = '${recordType}' AND recordRowId = OLD.rowId;
    DELETE FROM embeddingQueue WHERE recordType = '${recordType}' AND recordRowId = OLD.rowId;`;
  const enqueueRecord = `
    INSERT INTO embeddingQueue (recordType, recordRowId)
    SELECT '${recordType}', NEW.rowId WHERE NOT NEW.deleted;`;
  return `
    CREATE TRIGGER ${table}_embeddingInsert AFTER INSERT ON ${table}
    BEGIN ${enqueueRecord} END;
    CREATE TRIGGER ${table}_embeddingUpdate AFTER UPDATE ON ${table} WHEN ${hasChanged}
    BEGIN ${deleteEmbedding} ${enqueueRecord} END;
    CREATE TRIGGER ${table}_embeddingDelete AFTER DELETE ON ${table}
    BEGIN ${deleteEmbedding} END;`;
}

// Existing records are queued by the indexer, which finds no stored model version.
export const EMBEDDINGS_MIGRATION = `
-- sequence only grows, so the in-memory index can read what was added since its last update.
CREATE TABLE embeddings (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  recordType TEXT NOT NULL,
  recordRowId INTEGER NOT NULL,
  vector BLOB NOT NULL,
  scale REAL NOT NULL,
  UNIQUE (recordType, recordRowId)
);

-- Each edit replaces the record's row, so sequence identifies the text that is waiting.
CREATE TABLE embeddingQueue (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  recordType TEXT NOT NULL,
  recordRowId INTEGER NOT NULL,
  UNIQUE (recordType, recordRowId)
);

-- Tells the in-memory index when to look for removed rows.
CREATE TABLE embeddingDeletions (deletionCount INTEGER NOT NULL);
INSERT INTO embeddingDeletions VALUES (0);
CREATE TRIGGER embeddings_countDeletion AFTER DELETE ON embeddings
BEGIN UPDATE embeddingDeletions SET deletionCount = deletionCount + 1; END;

${createTriggers('books', 'book', ['title', 'tags', 'themes'])}
${createTriggers('notes', 'note', ['text', 'tags'])}
${createTriggers('quotes', 'quote', ['text', 'comment', 'tags'])}
`;
