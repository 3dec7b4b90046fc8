// Import jobs are the history of this device only, so they have no version and never sync.
export const IMPORT_JOBS_MIGRATION = `
CREATE TABLE importJobs (
  id TEXT NOT NULL UNIQUE,
  sourceType TEXT NOT NULL,
  fileName TEXT NOT NULL,
  added INTEGER NOT NULL,
  duplicates INTEGER NOT NULL,
  updated INTEGER NOT NULL,
  quotes INTEGER NOT NULL,
  notes INTEGER NOT NULL,
  errors INTEGER NOT NULL,
  at INTEGER NOT NULL,
  undoneAt INTEGER,
  undoLog TEXT
);

CREATE INDEX books_importJobId ON books (importJobId) WHERE importJobId IS NOT NULL;
CREATE INDEX notes_importJobId ON notes (importJobId) WHERE importJobId IS NOT NULL;
CREATE INDEX quotes_importJobId ON quotes (importJobId) WHERE importJobId IS NOT NULL;
`;
