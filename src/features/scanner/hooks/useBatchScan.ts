import { useState } from 'react';

import { deleteBooks } from '@/database/bookDeletion';
import type { Isbn } from '@/domain/isbn';
import { useDatabase } from '@/hooks/useDatabase';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useServices } from '@/services/useServices';
import { showToast } from '@/stores/toasts';

import { lookupIsbn } from '../lookup/lookupIsbn';
import { addScannedBook, findScannedBook, type ScannedBook } from '../lookup/lookupWrites';

export interface BatchEntry {
  isbn13: string;
  /** Null while the lookup runs. */
  book: ScannedBook | null;
}

export interface BatchScan {
  /** The latest scan comes first. */
  entries: BatchEntry[];
  scanIsbn: (isbn: Isbn) => void;
  undoScan: (bookId: string) => void;
}

/** Keep scanning: adds each book without the form. Lookups overlap, and outlive the screen. */
export function useBatchScan(): BatchScan {
  const services = useServices();
  const database = useDatabase();
  const [entries, setEntries] = useState<BatchEntry[]>([]);

  function removeEntries(isRemoved: (entry: BatchEntry) => boolean): void {
    setEntries((current) => current.filter((entry) => !isRemoved(entry)));
  }

  function moveEntryToFront(isbn13: string): void {
    setEntries((current) => [
      current.find((entry) => entry.isbn13 === isbn13) ?? { isbn13, book: null },
      ...current.filter((entry) => entry.isbn13 !== isbn13),
    ]);
  }

  function resolveEntry(isbn13: string, book: ScannedBook): void {
    // A second scan of a book that this batch added leaves its entry, and so its Undo, unchanged.
    setEntries((current) =>
      current.map((entry) =>
        entry.isbn13 === isbn13 && entry.book?.bookId !== book.bookId ? { isbn13, book } : entry,
      ),
    );
  }

  async function addBook(isbn: Isbn): Promise<ScannedBook> {
    const result = await lookupIsbn(services, isbn.isbn13);
    const isOnline = services.networkMonitor.isOnline();
    return database.runTransaction((transaction) =>
      addScannedBook(transaction, isbn, result, { isOnline }),
    );
  }

  async function scanIsbn(isbn: Isbn): Promise<void> {
    moveEntryToFront(isbn.isbn13);
    try {
      const book = (await findScannedBook(database, isbn)) ?? (await addBook(isbn));
      resolveEntry(isbn.isbn13, book);
    } catch (error) {
      services.crashReporter.reportError(error);
      removeEntries((entry) => entry.isbn13 === isbn.isbn13);
      showToast({ tone: 'error', message: `ISBN ${isbn.isbn13} could not be added.` });
    }
  }

  const undoScan = useWriteAction(
    async (transaction, bookId: string) => {
      await deleteBooks(transaction, [bookId]);
      return bookId;
    },
    (bookId) => removeEntries((entry) => entry.book?.bookId === bookId),
  );

  return { entries, scanIsbn: (isbn) => void scanIsbn(isbn), undoScan: undoScan.run };
}
