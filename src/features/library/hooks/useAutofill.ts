import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { Edition } from '@/database/bookIndex';
import type { LookupResult } from '@/domain/bookMeta';
import { parseIsbn } from '@/domain/isbn';
import type { Book } from '@/domain/records';
import {
  useCoverLookup,
  useIsbnLookup,
  type RetryableLookup,
} from '@/features/scanner/hooks/useIsbnLookup';
import type { CoverQuery, CoverResult } from '@/features/scanner/lookup/coverCache';
import type { RootStackParamList } from '@/navigation/routes';

import {
  createBookFormInput,
  isSameInput,
  type BookFormInput,
  type BookFormValues,
} from '../bookFormSchema';

const DETAIL_NAMES = ['title', 'authors', 'year', 'publisher', 'pages'] as const;
const EMPTY_INPUT = createBookFormInput();

export type Scan = RootStackParamList['BookForm']['scan'];

export interface Autofill {
  /** The valid ISBN in the form. */
  isbn13: string | null;
  detailsLookup: RetryableLookup<LookupResult>;
  coverLookup: RetryableLookup<CoverResult>;
  /** Looks up the ISBN of a stored book, which is otherwise not sent anywhere. */
  requestLookup: () => void;
  applySuggestion: (edition: Edition) => void;
}

export function createScanInput(scan: Scan): BookFormInput {
  const details = scan?.result.kind === 'found' ? scan.result.meta : {};
  return createBookFormInput({ ...details, isbn13: scan?.isbn13 });
}

/** Fills the form from its ISBN or from a suggested title. It never replaces the reader's input. */
export function useAutofill(
  form: UseFormReturn<BookFormInput, unknown, BookFormValues>,
  book: Book | undefined,
  scan: Scan,
): Autofill {
  const isbn13 = parseIsbn(useWatch({ control: form.control, name: 'isbn' }))?.isbn13 ?? null;
  const [isRequested, setIsRequested] = useState(book?.status === 'pendingLookup');
  const [suggestedIsbn13, setSuggestedIsbn13] = useState<string | null>(null);
  const filledInputRef = useRef(createScanInput(scan));

  const detailsLookup = useIsbnLookup(
    isRequested || isbn13 !== book?.isbn13 ? isbn13 : null,
    scan?.isbn13 === isbn13 ? scan.result : undefined,
  );
  const foundResult = detailsLookup.state.kind === 'found' ? detailsLookup.state : null;

  function createCoverQuery(): CoverQuery | null {
    if (foundResult) {
      const { meta, tierIndex } = foundResult;
      return { isbn13, coverUrl: meta.coverUrl, skippedProviderCount: tierIndex };
    }
    return suggestedIsbn13 === null ? null : { isbn13: suggestedIsbn13, coverUrl: null };
  }
  const coverLookup = useCoverLookup(createCoverQuery());

  function fillDetails(details: Partial<Book>): void {
    const input = createBookFormInput(details);
    for (const name of DETAIL_NAMES) {
      const value = form.getValues(name);
      const isReplaceable =
        isSameInput(value, EMPTY_INPUT[name]) || isSameInput(value, filledInputRef.current[name]);
      if (isReplaceable) form.setValue(name, input[name], { shouldValidate: true });
    }
    filledInputRef.current = input;
  }

  const fillFoundDetails = useEffectEvent(fillDetails);
  useEffect(() => {
    if (foundResult) fillFoundDetails(foundResult.meta);
  }, [foundResult]);

  return {
    isbn13,
    detailsLookup,
    coverLookup,
    requestLookup: () => setIsRequested(true),
    applySuggestion({ isbn13: editionIsbn13, title, authors, year }) {
      // The reader's copy may be another edition, so its ISBN, publisher and pages stay empty.
      form.setValue('title', title, { shouldDirty: true });
      fillDetails({ title, authors, year });
      setSuggestedIsbn13(editionIsbn13);
    },
  };
}
