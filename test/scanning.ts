import { selectRecords } from '@/database/readRecords';
import type { Book } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import { buildBook } from './builders';

/** The books that are not deleted, oldest first. */
export function listStoredBooks(reader: SqlReader) {
  return selectRecords(reader, 'book', 'WHERE NOT deleted ORDER BY rowId');
}

/** A book as an offline scan stores it. */
export function buildPendingBook(isbn13: string, overrides: Partial<Book> = {}) {
  return buildBook({
    isbn13,
    title: '',
    authors: [],
    status: 'pendingLookup',
    source: 'scan',
    ...overrides,
  });
}

/** Suspends every call of `mock` until the returned function is called. */
export function suspendCalls<Result, Arguments extends unknown[]>(
  mock: jest.Mock<Promise<Result>, Arguments>,
) {
  const implementation = mock.getMockImplementation();
  if (!implementation) throw new Error('suspendCalls requires a mock with an implementation');
  let resumeCalls = () => {};
  const resumption = new Promise<void>((resolve) => (resumeCalls = resolve));
  mock.mockImplementation((...args) => resumption.then(() => implementation(...args)));
  return resumeCalls;
}
