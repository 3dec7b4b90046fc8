// rowId is declared so that VACUUM keeps it; the search index refers to it.
const BASE_COLUMNS = `
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  updatedBy TEXT NOT NULL,
  versionVector TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  deletionReason TEXT,
  purged INTEGER NOT NULL`;

const ANNOTATION_COLUMNS = `${BASE_COLUMNS},
  bookId TEXT NOT NULL,
  text TEXT NOT NULL,
  location TEXT,
  tags TEXT NOT NULL,
  importJobId TEXT,
  locationSortKey TEXT NOT NULL`;

// There are no foreign keys, because sync can deliver a note before its book.
export const RECORDS_MIGRATION = `
CREATE TABLE books (${BASE_COLUMNS},
  title TEXT NOT NULL,
  authors TEXT NOT NULL,
  isbn13 TEXT,
  isbn10 TEXT,
  year INTEGER,
  publisher TEXT,
  pages INTEGER,
  coverUri TEXT,
  coverSource TEXT NOT NULL,
  status TEXT NOT NULL,
  rating INTEGER,
  tags TEXT NOT NULL,
  themes TEXT NOT NULL,
  source TEXT NOT NULL,
  finishedAt INTEGER,
  importJobId TEXT,
  mergedIntoId TEXT,
  titleKey TEXT NOT NULL,
  titleSortKey TEXT NOT NULL,
  authorSortKey TEXT NOT NULL,
  cachedCoverPath TEXT,
  coverPath TEXT AS (IIF(coverSource = 'user', coverUri, cachedCoverPath))
);
CREATE INDEX books_isbn13 ON books (isbn13);
CREATE INDEX books_titleKey ON books (titleKey);
CREATE INDEX books_titleOrder ON books (titleSortKey) WHERE deleted = 0;
CREATE INDEX books_authorOrder ON books (authorSortKey, titleSortKey) WHERE deleted = 0;
CREATE INDEX books_createdAt ON books (createdAt) WHERE deleted = 0;

CREATE TABLE notes (${ANNOTATION_COLUMNS});
CREATE INDEX notes_pageOrder ON notes (bookId, deleted, locationSortKey, createdAt);
CREATE INDEX notes_createdAt ON notes (createdAt) WHERE deleted = 0;

CREATE TABLE quotes (${ANNOTATION_COLUMNS},
  origin TEXT NOT NULL,
  comment TEXT,
  favorite INTEGER NOT NULL
);
CREATE INDEX quotes_pageOrder ON quotes (bookId, deleted, locationSortKey, createdAt);
CREATE INDEX quotes_createdAt ON quotes (createdAt) WHERE deleted = 0;

CREATE TABLE crossRefs (${BASE_COLUMNS},
  fromBookId TEXT NOT NULL,
  toBookId TEXT NOT NULL,
  comment TEXT
);
CREATE INDEX crossRefs_fromBookId ON crossRefs (fromBookId);
CREATE INDEX crossRefs_toBookId ON crossRefs (toBookId);

CREATE TABLE researchLinks (${BASE_COLUMNS},
  name TEXT NOT NULL,
  template TEXT NOT NULL,
  enabled INTEGER NOT NULL,
  "order" INTEGER NOT NULL
);
-- Every device starts with the same ids and the lowest version, so sync makes no copies.
INSERT INTO researchLinks
  (id, createdAt, updatedAt, updatedBy, versionVector, deleted, purged, enabled, "order", name, template)
VALUES
  ('6f1d3c52-8a47-4b0e-9d21-5c7e0a1b2c01', 0, 0, '', '{}', 0, 0, 1, 0, 'Open Library',
   'https://openlibrary.org/search?title={title}&author={author}'),
  ('6f1d3c52-8a47-4b0e-9d21-5c7e0a1b2c02', 0, 0, '', '{}', 0, 0, 1, 1, 'WorldCat',
   'https://search.worldcat.org/search?q=ti%3A{title}+au%3A{author}');

-- Each write replaces the record's row, so sequence identifies the version that is pending.
CREATE TABLE pendingChanges (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  recordType TEXT NOT NULL,
  recordRowId INTEGER NOT NULL,
  UNIQUE (recordType, recordRowId)
);

CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;
