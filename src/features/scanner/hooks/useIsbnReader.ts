import { useEffect, useState } from 'react';

import { parseIsbn, type Isbn } from '@/domain/isbn';
import { useServices } from '@/services/useServices';

import { createBarcodeFilter } from '../barcodeFilter';

const INVALID_NOTICE_MS = 5000;

interface IsbnReader {
  readBarcode: (code: string) => void;
  /** True for a few seconds after a barcode that is not a book's. */
  hasInvalidRead: boolean;
}

/** Calls `onIsbn` once for each book barcode that comes into view, unless `isPaused`. */
export function useIsbnReader(onIsbn: (isbn: Isbn) => void, isPaused: boolean): IsbnReader {
  const { haptics } = useServices();
  const [isFirstRead] = useState(createBarcodeFilter);
  const [invalidCode, setInvalidCode] = useState<string | null>(null);

  useEffect(() => {
    if (invalidCode === null) return undefined;
    const timeoutId = setTimeout(() => setInvalidCode(null), INVALID_NOTICE_MS);
    return () => clearTimeout(timeoutId);
  }, [invalidCode]);

  function readBarcode(code: string): void {
    if (isPaused || !isFirstRead(code, Date.now())) return;
    const isbn = parseIsbn(code);
    setInvalidCode(isbn ? null : code);
    if (isbn) {
      haptics.signalSuccess();
      onIsbn(isbn);
    } else {
      haptics.signalError();
    }
  }

  return { readBarcode, hasInvalidRead: invalidCode !== null && !isPaused };
}
