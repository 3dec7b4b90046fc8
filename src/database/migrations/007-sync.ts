// An upsert overrides OR REPLACE in the triggers that it fires, so the row is deleted first.
function queueCleanupTask(kind: string, subject: string): string {
  return `
    DELETE FROM cleanupTasks WHERE kind = '${kind}' AND subject = ${subject};
    INSERT INTO cleanupTasks (kind, subject) VALUES ('${kind}', ${subject});`;
}

function createPurgeTriggers(table: string, recordType: string): string {
  const queueCompaction = queueCleanupTask('compaction', `''`);
  return `
    CREATE TRIGGER ${table}_purgeInsert AFTER INSERT ON ${table} WHEN NEW.purged
    BEGIN ${queueCompaction} END;
    CREATE TRIGGER ${table}_purgeUpdate AFTER UPDATE OF purged ON ${table}
    WHEN NEW.purged AND NOT OLD.purged
    BEGIN ${queueCompaction} ${queueCleanupTask('purgedText', `'${recordType}'`)} END;`;
}

export const SYNC_MIGRATION = `
-- The cloud files that this device has written or read. recordCount is NULL for a cover.
CREATE TABLE syncFiles (
  fileId INTEGER PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  recordCount INTEGER,
  obsoleteAt INTEGER
);

-- The record versions in each file.
CREATE TABLE syncFileRecords (
  fileId INTEGER NOT NULL,
  recordType TEXT NOT NULL,
  recordRowId INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  updatedBy TEXT NOT NULL,
  PRIMARY KEY (fileId, recordType, recordRowId)
) WITHOUT ROWID;
CREATE INDEX syncFileRecords_record ON syncFileRecords (recordType, recordRowId);

CREATE TRIGGER syncFiles_delete AFTER DELETE ON syncFiles
BEGIN DELETE FROM syncFileRecords WHERE fileId = OLD.fileId; END;

-- Work that follows a write but cannot be part of its transaction.
CREATE TABLE cleanupTasks (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  subject TEXT NOT NULL,
  UNIQUE (kind, subject)
);

${createPurgeTriggers('books', 'book')}
${createPurgeTriggers('notes', 'note')}
${createPurgeTriggers('quotes', 'quote')}
${createPurgeTriggers('crossRefs', 'crossRef')}
${createPurgeTriggers('researchLinks', 'researchLink')}

CREATE TRIGGER books_releaseUserCover AFTER UPDATE OF coverUri ON books
WHEN OLD.coverSource = 'user' AND OLD.coverUri IS NOT NULL AND NEW.coverUri IS NOT OLD.coverUri
BEGIN ${queueCleanupTask('userCover', 'OLD.coverUri')} END;

CREATE TRIGGER books_releaseCachedCover AFTER UPDATE OF cachedCoverPath ON books
WHEN OLD.cachedCoverPath IS NOT NULL AND NEW.cachedCoverPath IS NOT OLD.cachedCoverPath
BEGIN ${queueCleanupTask('cachedCover', 'OLD.cachedCoverPath')} END;

CREATE TRIGGER books_purgeCachedCover AFTER UPDATE OF purged ON books WHEN NEW.purged
BEGIN UPDATE books SET cachedCoverPath = NULL WHERE rowId = NEW.rowId; END;

CREATE INDEX books_userCover ON books (coverUri) WHERE coverSource = 'user';
CREATE INDEX books_tombstones ON books (deletionReason) WHERE deleted = 1;
CREATE INDEX notes_tombstones ON notes (bookId) WHERE deleted = 1 AND purged = 0;
CREATE INDEX quotes_tombstones ON quotes (bookId) WHERE deleted = 1 AND purged = 0;
`;
