import { useState } from 'react';

import type { LookupResult } from '@/domain/bookMeta';
import type { Isbn } from '@/domain/isbn';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/useServices';
import { showToast } from '@/stores/toasts';

import { lookupIsbn } from '../lookup/lookupIsbn';
import { addScannedBook, findScannedBook, type ScannedBook } from '../lookup/lookupWrites';

interface SingleScan {
  /** The ISBN whose lookup is running. */
  activeIsbn: Isbn | null;
  scanIsbn: (isbn: Isbn) => void;
  /** Opens the form without waiting for the lookup. */
  skipLookup: () => void;
}

/** Looks up one book, then replaces the scanner with Confirm book or with the book itself. */
export function useSingleScan(): SingleScan {
  const services = useServices();
  const database = useDatabase();
  const navigation = useAppNavigation();
  const [lastIsbn, setLastIsbn] = useState<Isbn | null>(null);

  // The reader can close the scanner, or skip the lookup, while it runs.
  function openForm({ isbn13 }: Isbn, result: LookupResult): void {
    if (navigation.isFocused()) navigation.replace('BookForm', { scan: { isbn13, result } });
  }

  function openBook({ bookId, isDuplicate }: ScannedBook): void {
    if (!navigation.isFocused()) return;
    if (isDuplicate) showToast({ tone: 'info', message: 'Already in your library' });
    navigation.replace('BookDetail', { bookId });
  }

  const scanIsbn = useAction(async (isbn: Isbn) => {
    setLastIsbn(isbn);
    const duplicate = await findScannedBook(database, isbn);
    if (duplicate) return openBook(duplicate);

    const result = await lookupIsbn(services, isbn.isbn13);
    if (services.networkMonitor.isOnline()) return openForm(isbn, result);
    if (!navigation.isFocused()) return undefined;
    return openBook(
      await database.runTransaction((transaction) =>
        addScannedBook(transaction, isbn, result, { isOnline: false }),
      ),
    );
  }, 'That book could not be added. Scan it again.');

  return {
    activeIsbn: scanIsbn.isRunning ? lastIsbn : null,
    scanIsbn: scanIsbn.run,
    skipLookup: () => lastIsbn && openForm(lastIsbn, { kind: 'failed' }),
  };
}
