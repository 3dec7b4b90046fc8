import { editRecord } from '@/database/writeRecords';
import type { Book, ReadingStatus } from '@/domain/records';
import { useWriteAction } from '@/hooks/useWriteAction';

import { createStatusChange } from '../statusChange';

interface BookActions {
  setStatus: (status: ReadingStatus) => void;
  setRating: (rating: number | null) => void;
  setFinishedAt: (finishedAt: number | null) => void;
}

export function useBookActions(book: Book): BookActions {
  const editBook = useWriteAction((transaction, changes: Partial<Book>) =>
    editRecord(transaction, 'book', book.id, changes),
  );
  return {
    setStatus: (status) => editBook.run(createStatusChange(book, status, Date.now())),
    setRating: (rating) => editBook.run({ rating }),
    setFinishedAt: (finishedAt) => editBook.run({ finishedAt }),
  };
}
