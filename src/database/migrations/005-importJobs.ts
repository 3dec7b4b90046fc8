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
  undoneAt INTEGER
);

-- The values that each job gave to each book.
CREATE TABLE importedFields (
  bookId TEXT NOT NULL,
  jobId TEXT NOT NULL,
  fields TEXT NOT NULL
);
CREATE INDEX importedFields_bookId ON importedFields (bookId);
CREATE INDEX importedFields_jobId ON importedFields (jobId);

CREATE TRIGGER books_purgeImportedFields AFTER UPDATE OF purged ON books WHEN new.purged = 1 BEGIN
  DELETE FROM importedFields WHERE bookId = new.id;
END;

-- The notes and quotes that an import replaced with a later version.
CREATE TABLE importReplacements (
  replacedId TEXT NOT NULL,
  replacementId TEXT NOT NULL
);

CREATE INDEX books_importJobId ON books (importJobId) WHERE importJobId IS NOT NULL;
CREATE INDEX notes_importJobId ON notes (importJobId) WHERE importJobId IS NOT NULL;
CREATE INDEX quotes_importJobId ON quotes (importJobId) WHERE importJobId IS NOT NULL;
`;
