import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { Edition } from '@/database/bookIndex';
import type { LookupResult } from '@/domain/bookMeta';
import { isSameValue } from '@/domain/changedFields';
import { parseIsbn } from '@/domain/isbn';
import type { Book } from '@/domain/records';
import {
  useCoverLookup,
  useIsbnLookup,
  type RetryableLookup,
} from '@/features/scanner/hooks/useIsbnLookup';
import type { CoverQuery, CoverResult } from '@/features/scanner/lookup/coverCache';
import type { RootStackParamList } from '@/navigation/routes';

import { createBookFormInput, type BookFormInput, type BookFormValues } from '../bookFormSchema';

const DETAIL_NAMES = ['title', 'authors', 'year', 'publisher', 'pages'] as const;
const EMPTY_INPUT = createBookFormInput();

export type Scan = RootStackParamList['BookForm']['scan'];

export interface Autofill {
  /** The valid ISBN in the form. */
  isbn13: string | null;
  detailsLookup: RetryableLookup<LookupResult>;
  coverLookup: RetryableLookup<CoverResult>;
  /** The ISBN whose cover may still be found, because a lookup is running or has failed. */
  pendingCoverIsbn13: string | null;
  /** Looks up the ISBN of a stored book, which is otherwise not sent anywhere. */
  requestLookup: () => void;
  applySuggestion: (edition: Edition) => void;
}

export function createScanInput(scan: Scan): BookFormInput {
  const details = scan?.result.kind === 'found' ? scan.result.meta : {};
  return createBookFormInput({ ...details, isbn13: scan?.isbn13 });
}

function isUnfinished({ state }: RetryableLookup<LookupResult | CoverResult>): boolean {
  return state.kind === 'loading' || state.kind === 'failed';
}

/** Fills the form from its ISBN or from a suggested title. It never replaces the reader's input. */
export function useAutofill(
  form: UseFormReturn<BookFormInput, unknown, BookFormValues>,
  book: Book | undefined,
  scan: Scan,
): Autofill {
  const isbn13 = parseIsbn(useWatch({ control: form.control, name: 'isbn' }))?.isbn13 ?? null;
  const [isRequested, setIsRequested] = useState(book?.status === 'pendingLookup');
  const [suggestion, setSuggestion] = useState<Edition | null>(null);
  const title = useWatch({ control: form.control, name: 'title' });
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
    // After another title is typed, the suggestion's cover would be that of another book.
    return suggestion?.title === title ? { isbn13: suggestion.isbn13, coverUrl: null } : null;
  }
  const coverQuery = createCoverQuery();
  const coverLookup = useCoverLookup(coverQuery);

  function getPendingCoverIsbn13(): string | null {
    if (isUnfinished(detailsLookup)) return isbn13;
    return coverQuery && isUnfinished(coverLookup) ? coverQuery.isbn13 : null;
  }

  function fillDetails(details: Partial<Book>): void {
    const input = createBookFormInput(details);
    for (const name of DETAIL_NAMES) {
      const value = form.getValues(name);
      const isReplaceable =
        isSameValue(value, EMPTY_INPUT[name]) || isSameValue(value, filledInputRef.current[name]);
      if (!isReplaceable) continue;
      form.setValue(name, input[name], { shouldValidate: input[name] !== '' });
      filledInputRef.current = { ...filledInputRef.current, [name]: input[name] };
    }
  }

  const applyLookupResult = useEffectEvent((result: typeof foundResult) => {
    if (result) fillDetails(result.meta);
    // What an earlier ISBN filled in describes another book.
    else if (!suggestion) fillDetails({});
  });
  const isMiss = detailsLookup.state.kind === 'notFound' || detailsLookup.state.kind === 'failed';
  useEffect(() => {
    if (foundResult || isMiss) applyLookupResult(foundResult);
  }, [foundResult, isMiss]);

  return {
    isbn13,
    detailsLookup,
    coverLookup,
    pendingCoverIsbn13: getPendingCoverIsbn13(),
    requestLookup: () => setIsRequested(true),
    applySuggestion(edition) {
      // The reader's copy may be another edition, so its ISBN, publisher and pages are not taken.
      const work = { title: edition.title, authors: edition.authors, year: edition.year };
      form.setValue('title', work.title, { shouldDirty: true });
      filledInputRef.current = { ...filledInputRef.current, title: work.title };
      fillDetails({ ...foundResult?.meta, ...work });
      setSuggestion(edition);
    },
  };
}
