import type { UseQueryResult } from '@tanstack/react-query';

import { getBookSummary } from '@/database/bookRepository';
import type { BookSummary } from '@/domain/records';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is null when the book is deleted. */
export function useBookSummary(bookId: string): UseQueryResult<BookSummary | null> {
  return useDatabaseQuery(['bookSummary', bookId], (database) => getBookSummary(database, bookId));
}
