export const QUOTE_VIEWS_MIGRATION = `
-- When this device last showed each quote. It never syncs.
CREATE TABLE quoteViews (quoteRowId INTEGER PRIMARY KEY, viewedAt INTEGER NOT NULL);

CREATE INDEX quotes_favorites ON quotes (createdAt) WHERE deleted = 0 AND favorite = 1;
`;
