// Like cachedCoverPath, these columns belong to the device: they have no version and never sync.
export const LOOKUPS_MIGRATION = `
-- Set once every tier has answered that it does not know isbn13.
ALTER TABLE books ADD COLUMN isIsbnUnknown INTEGER NOT NULL DEFAULT 0;
-- 'requested': coverIsbn13 may be sent to find a cover. 'cancelled': the reader stopped the fetch.
-- 'unavailable': no provider has a usable cover.
ALTER TABLE books ADD COLUMN coverState TEXT;
-- Equal to isbn13, or the ISBN of the edition that the reader chose as a title suggestion.
ALTER TABLE books ADD COLUMN coverIsbn13 TEXT;

CREATE INDEX books_awaitingDetails ON books (createdAt)
WHERE deleted = 0 AND (status = 'pendingLookup' OR title = '');
CREATE INDEX books_withoutCover ON books (coverState, coverUri)
WHERE deleted = 0 AND coverSource = 'auto' AND cachedCoverPath IS NULL;

CREATE TRIGGER books_isbnChanged AFTER UPDATE OF isbn13 ON books
WHEN old.isbn13 IS NOT new.isbn13
BEGIN
  UPDATE books SET isIsbnUnknown = 0, coverState = NULL, coverIsbn13 = NULL
  WHERE rowId = new.rowId;
END;

CREATE TRIGGER books_coverUriChanged AFTER UPDATE OF coverUri ON books
WHEN new.coverUri IS NOT NULL AND old.coverUri IS NOT new.coverUri
BEGIN
  UPDATE books SET cachedCoverPath = NULL, coverState = NULL WHERE rowId = new.rowId;
END;
`;
