import type { SearchTerm } from '@/domain/searchText';

/** Tokens hold only letters, marks and digits, so a quoted term cannot contain FTS5 syntax. */
function formatTerm({ tokens, isPrefix }: SearchTerm): string {
  return `"${tokens.join(' ')}"${isPrefix ? '*' : ''}`;
}

/** An FTS5 expression for the rows that contain every one of `terms`, which must not be empty. */
export function createMatchExpression(terms: readonly SearchTerm[]): string {
  return terms.map(formatTerm).join(' ');
}

/**
 * Matches the same rows as createMatchExpression. bm25 adds up the scores of all alternatives, so
 * whole words rank above longer words, and adjacent terms rank above scattered ones.
 */
export function createRankingExpression(terms: readonly SearchTerm[]): string {
  const alternatives = terms.map(
    (term) => `(${formatTerm(term)} OR ${formatTerm({ ...term, isPrefix: false })})`,
  );
  const everyTerm = alternatives.join(' AND ');
  if (terms.length === 1) return everyTerm;
  const tokens = terms.flatMap((term) => term.tokens);
  return `(${everyTerm}) OR ${formatTerm({ tokens, isPrefix: false })}`;
}
