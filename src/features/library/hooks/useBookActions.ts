import { editRecord } from '@/database/writeRecords';
import type { Book, ReadingStatus } from '@/domain/records';
import { useWriteAction } from '@/hooks/useWriteAction';

import { createStatusChange } from '../statusChange';

interface BookActions {
  setStatus: (status: ReadingStatus) => void;
  setRating: (rating: number | null) => void;
}

export function useBookActions(book: Book): BookActions {
  const setStatus = useWriteAction((transaction, status: ReadingStatus) =>
    editRecord(
      transaction,
      'book',
      book.id,
      createStatusChange(book, status, transaction.getNow()),
    ),
  );
  const setRating = useWriteAction((transaction, rating: number | null) =>
    editRecord(transaction, 'book', book.id, { rating }),
  );
  return { setStatus: setStatus.run, setRating: setRating.run };
}
