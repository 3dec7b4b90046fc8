import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { countBookAnnotations, listBookAnnotations } from '@/database/annotationRepository';
import { getBookSummary } from '@/database/bookRepository';
import { listLinkedBooks, type LinkedBook } from '@/database/crossRefRepository';
import { resolveMergedBookId } from '@/database/deletedRecordRepository';
import { getRecord } from '@/database/readRecords';
import type { Annotation, Book, BookSummary } from '@/domain/records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import type { SqlReader } from '@/services/SqlDatabase';

export const DETAIL_TABS = ['note', 'quote', 'crossRef'] as const;
export type DetailTab = (typeof DETAIL_TABS)[number];

export interface BookDetail {
  book: Book & BookSummary;
  counts: Record<DetailTab, number>;
  linkedBooks: LinkedBook[];
}

async function readBookDetail(reader: SqlReader, requestedId: string): Promise<BookDetail | null> {
  // The screen of a book that was merged away shows the book that it became.
  const bookId = await resolveMergedBookId(reader, requestedId);
  const book = await getRecord(reader, 'book', bookId);
  const summary = await getBookSummary(reader, bookId);
  if (!book || !summary) return null;
  const linkedBooks = await listLinkedBooks(reader, bookId);
  return {
    book: { ...book, ...summary },
    linkedBooks,
    counts: {
      note: await countBookAnnotations(reader, 'note', bookId),
      quote: await countBookAnnotations(reader, 'quote', bookId),
      crossRef: linkedBooks.length,
    },
  };
}

/** The data is null when the book is deleted. */
export function useBookDetail(bookId: string): UseQueryResult<BookDetail | null> {
  return useDatabaseQuery(['bookDetail', bookId], (database) => readBookDetail(database, bookId));
}

interface DetailTabs {
  tab: DetailTab;
  setTab: (tab: DetailTab) => void;
  annotations: PagedQuery<Annotation>;
}

export function useDetailTabs({ book, counts }: BookDetail): DetailTabs {
  // A book that has only quotes, as after a Kindle import, opens on them.
  const [tab, setTab] = useState<DetailTab>(
    counts.note === 0 && counts.quote > 0 ? 'quote' : 'note',
  );
  const annotations = usePagedQuery<Annotation>(
    ['bookAnnotations', book.id, tab],
    async (database, page) =>
      tab === 'crossRef' ? [] : listBookAnnotations(database, tab, book.id, page),
  );
  return { tab, setTab, annotations };
}
