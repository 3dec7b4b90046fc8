import type { SearchTerm } from '@/domain/searchText';

/** Tokens hold only letters, marks and digits, so a quoted term cannot contain FTS5 syntax. */
export function createMatchExpression(terms: readonly SearchTerm[]): string {
  return terms.map((term) => `"${term.join(' ')}"*`).join(' ');
}
