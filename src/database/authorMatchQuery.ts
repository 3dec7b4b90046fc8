import type { SearchTerm } from '@/domain/searchText';
import type { SqlReader } from '@/services/SqlDatabase';

import { createRowScope } from './rowScope';
import { createMatchExpression } from './searchExpression';
import type { MatchQuery } from './searchRepository';
import { countRows } from './sql';

/** A condition on notes or quotes. Its parameter is an FTS5 expression that their book matches. */
export const MATCHING_BOOK_CONDITION =
  'bookId IN (SELECT id FROM books WHERE rowId IN (SELECT rowid FROM booksSearch(?)))';

function createAuthorExpression(terms: readonly SearchTerm[]): string {
  const wholeWordTerms = terms.map((term) => ({ ...term, isPrefix: false }));
  return `secondaryText : (${createMatchExpression(wholeWordTerms)})`;
}

/**
 * Rewrites a passage query such as "seneca death" as "death" in the books by Seneca. Returns null
 * unless some of the terms, but not all, are names of an author.
 */
export async function createAuthorMatchQuery(
  reader: SqlReader,
  { type, terms, scopes }: MatchQuery,
): Promise<MatchQuery | null> {
  if (terms.length < 2 || (type !== 'note' && type !== 'quote')) return null;

  const authorTerms: SearchTerm[] = [];
  const otherTerms: SearchTerm[] = [];
  for (const term of terms) {
    const expression = createAuthorExpression([...authorTerms, term]);
    const bookCount = await countRows(reader, 'FROM booksSearch(?)', [expression]);
    (bookCount > 0 ? authorTerms : otherTerms).push(term);
  }
  if (authorTerms.length === 0 || otherTerms.length === 0) return null;

  const authorScope = createRowScope(type, {
    sql: MATCHING_BOOK_CONDITION,
    parameters: [createAuthorExpression(authorTerms)],
  });
  return { type, terms: otherTerms, scopes: [authorScope, ...scopes] };
}
