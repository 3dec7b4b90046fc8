/** Keeps passageCounts equal to the number of live rows of `table` in each book. */
function createCountTriggers(table: string, recordType: string): string {
  const countNewRow = `
    INSERT INTO passageCounts VALUES ('${recordType}', NEW.bookId, NOT NEW.deleted)
    ON CONFLICT DO UPDATE SET passageCount = passageCount + excluded.passageCount;`;
  return `
    CREATE TRIGGER ${table}_countInsert AFTER INSERT ON ${table} BEGIN ${countNewRow} END;
    CREATE TRIGGER ${table}_countUpdate AFTER UPDATE OF bookId, deleted ON ${table} BEGIN
      UPDATE passageCounts SET passageCount = passageCount - 1
      WHERE recordType = '${recordType}' AND bookId = OLD.bookId AND NOT OLD.deleted;
      ${countNewRow}
    END;`;
}

export const QUOTE_VIEWS_MIGRATION = `
-- When this device last showed each quote. It never syncs.
CREATE TABLE quoteViews (quoteRowId INTEGER PRIMARY KEY, viewedAt INTEGER NOT NULL);

CREATE TABLE passageCounts (
  recordType TEXT NOT NULL,
  bookId TEXT NOT NULL,
  passageCount INTEGER NOT NULL,
  PRIMARY KEY (recordType, bookId)
) WITHOUT ROWID;
${createCountTriggers('notes', 'note')}
${createCountTriggers('quotes', 'quote')}

-- Covering indexes, so that counting passages reads no table rows.
CREATE INDEX quotes_favorites ON quotes (favorite, createdAt, rowId, bookId)
WHERE deleted = 0 AND favorite = 1;
CREATE INDEX books_deleted ON books (id, deleted);
`;
