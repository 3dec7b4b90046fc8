export const QUOTE_VIEWS_MIGRATION = `
-- When this device last showed each quote. It never syncs.
CREATE TABLE quoteViews (quoteRowId INTEGER PRIMARY KEY, viewedAt INTEGER NOT NULL);

-- Covering indexes, so that counting passages reads no table rows.
CREATE INDEX quotes_favorites ON quotes (favorite, createdAt, rowId, bookId)
WHERE deleted = 0 AND favorite = 1;
CREATE INDEX books_deleted ON books (id, deleted);
`;
