// Triggers keep the counts, so the Library's tabs and chips cost the same at any library size.
export const LABELS_MIGRATION = `
CREATE TABLE labels (
  recordType TEXT NOT NULL,
  recordRowId INTEGER NOT NULL,
  kind TEXT NOT NULL,
  key TEXT NOT NULL,
  name TEXT NOT NULL,
  PRIMARY KEY (recordType, recordRowId, kind, key)
) WITHOUT ROWID;
CREATE INDEX labels_key ON labels (kind, key, recordType);

CREATE TABLE labelCounts (
  kind TEXT NOT NULL,
  key TEXT NOT NULL,
  recordType TEXT NOT NULL,
  name TEXT NOT NULL,
  recordCount INTEGER NOT NULL,
  PRIMARY KEY (kind, key, recordType)
) WITHOUT ROWID;

CREATE TRIGGER labels_countInsert AFTER INSERT ON labels BEGIN
  INSERT INTO labelCounts VALUES (new.kind, new.key, new.recordType, new.name, 1)
  ON CONFLICT DO UPDATE SET recordCount = recordCount + 1, name = excluded.name;
END;

CREATE TRIGGER labels_countDelete AFTER DELETE ON labels BEGIN
  UPDATE labelCounts SET recordCount = recordCount - 1
  WHERE kind = old.kind AND key = old.key AND recordType = old.recordType;
  DELETE FROM labelCounts WHERE kind = old.kind AND key = old.key AND recordCount = 0;
END;

CREATE TABLE statusCounts (status TEXT PRIMARY KEY, bookCount INTEGER NOT NULL) WITHOUT ROWID;
INSERT INTO statusCounts
VALUES ('want', 0), ('reading', 0), ('read', 0), ('abandoned', 0), ('pendingLookup', 0);

CREATE TRIGGER books_countInsert AFTER INSERT ON books WHEN new.deleted = 0 BEGIN
  UPDATE statusCounts SET bookCount = bookCount + 1 WHERE status = new.status;
END;

CREATE TRIGGER books_countUpdate AFTER UPDATE OF status, deleted ON books BEGIN
  UPDATE statusCounts SET bookCount = bookCount - 1 WHERE status = old.status AND old.deleted = 0;
  UPDATE statusCounts SET bookCount = bookCount + 1 WHERE status = new.status AND new.deleted = 0;
END;
`;
