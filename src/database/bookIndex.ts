import type { BookMeta } from '@/domain/bookMeta';
import { tokenizeSearchText } from '@/domain/searchText';
import type { SqlReader, SqlValue } from '@/services/SqlDatabase';

import { readMetadata } from './metadata';
import { createMatchExpression } from './searchExpression';

export const CREDIT_KEY = 'credit';
const MAX_QUERY_TOKEN_COUNT = 12;

/** The bundled, read-only database of editions, which `npm run data:build` writes. */
export const BOOK_INDEX_SCHEMA = `
CREATE TABLE editions (
  isbn13 TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  authors TEXT NOT NULL,
  year INTEGER,
  publisher TEXT,
  pages INTEGER
) WITHOUT ROWID;
-- One edition of each work, the most widely read first.
CREATE VIRTUAL TABLE titles USING fts5 (normalizedTitle, isbn13 UNINDEXED, tokenize = 'ascii');
CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;

export interface Edition extends Omit<BookMeta, 'coverUrl'> {
  isbn13: string;
}

async function selectEditions(
  bookIndex: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<Edition[]> {
  const rows = await bookIndex.query<Omit<Edition, 'authors'> & { authors: string }>(
    `SELECT editions.* ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, authors: JSON.parse(row.authors) }));
}

export async function findEdition(bookIndex: SqlReader, isbn13: string): Promise<Edition | null> {
  const [edition] = await selectEditions(bookIndex, 'FROM editions WHERE isbn13 = ?', [isbn13]);
  return edition ?? null;
}

/** Lists the works whose title equals `text`, then starts with it, then contains it. */
export async function searchEditions(
  bookIndex: SqlReader,
  text: string,
  limit: number,
): Promise<Edition[]> {
  const tokens = tokenizeSearchText(text).slice(0, MAX_QUERY_TOKEN_COUNT);
  if (tokens.length === 0) return [];
  const normalizedText = tokens.join(' ');
  return selectEditions(
    bookIndex,
    `FROM (
       SELECT isbn13, rowid AS position,
         (normalizedTitle = ?) + (instr(normalizedTitle, ?) = 1) AS score
       FROM titles WHERE titles MATCH ? ORDER BY score DESC, position LIMIT ?
     ) JOIN editions USING (isbn13) ORDER BY score DESC, position`,
    [normalizedText, normalizedText, createMatchExpression([{ tokens, isPrefix: true }]), limit],
  );
}

/** Returns the attribution that the index's data requires, or null when it requires none. */
export function readBookDataCredit(bookIndex: SqlReader): Promise<string | null> {
  return readMetadata(bookIndex, CREDIT_KEY);
}
