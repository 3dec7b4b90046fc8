import type { Book, ReadingStatus } from '@/domain/records';

/** Only a book that was being read is known to have been finished `now`. */
export function createStatusChange(
  book: Pick<Book, 'status' | 'finishedAt'>,
  status: ReadingStatus,
  now: number,
): Pick<Book, 'status' | 'finishedAt'> {
  const isFinishedNow = book.status === 'reading' && status === 'read';
  return { status, finishedAt: isFinishedNow ? now : book.finishedAt };
}
