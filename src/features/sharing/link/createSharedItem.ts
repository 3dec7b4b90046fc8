import { formatBookTitle } from '@/domain/formatting';
import { parseIsbn } from '@/domain/isbn';
import type { Book, Quote } from '@/domain/records';
import { trimToNull } from '@/domain/text';

import { encodePayload, MAX_SHARE_PAYLOAD_BYTES } from './payload';
import {
  FIELD_LIMITS,
  MAX_QUOTE_LENGTH,
  type SharedBook,
  type SharedItem,
  type SharedQuote,
} from './sharedItem';
import { truncateText } from './truncateText';

type FieldLimits = typeof FIELD_LIMITS;

/** Fields within these limits fit in a payload even if they do not compress. */
const REDUCED_FIELD_LIMITS: FieldLimits = { titleLength: 100, authorCount: 1, detailLength: 30 };
/** The book's fields are reduced when they leave less than this for the quote. */
const MIN_QUOTE_LENGTH = 100;

function truncateDetail(text: string | null, { detailLength }: FieldLimits): string | null {
  return text === null ? null : trimToNull(truncateText(text.trim(), detailLength));
}

function pickBookFields(book: Book, limits: FieldLimits): SharedBook {
  const isbn13 = parseIsbn(book.isbn13 ?? '')?.isbn13 ?? null;
  const title = truncateText(book.title.trim(), limits.titleLength);
  return {
    // With an ISBN an empty title stays empty, so that the recipient's lookup fills it.
    title: isbn13 === null ? formatBookTitle({ title, isbn13 }) : title,
    authors: book.authors
      .slice(0, limits.authorCount)
      .flatMap((author) => truncateDetail(author, limits) ?? []),
    isbn13,
    year: book.year,
    publisher: truncateDetail(book.publisher, limits),
    pages: book.pages,
  };
}

function pickQuoteFields(quote: Quote, limits: FieldLimits, textLength: number): SharedQuote {
  const fullText = quote.text.trim();
  const text = truncateText(fullText, textLength);
  return { text, location: truncateDetail(quote.location, limits), isTruncated: text !== fullText };
}

function fitsInPayload(item: SharedItem): boolean {
  return encodePayload(item).length <= MAX_SHARE_PAYLOAD_BYTES;
}

/** Binary search between 1 and MAX_QUOTE_LENGTH. */
function findLongestTextLength(isAllowed: (textLength: number) => boolean): number {
  if (isAllowed(MAX_QUOTE_LENGTH)) return MAX_QUOTE_LENGTH;
  let allowedLength = 1;
  let refusedLength = MAX_QUOTE_LENGTH;
  while (refusedLength - allowedLength > 1) {
    const middleLength = Math.floor((allowedLength + refusedLength) / 2);
    if (isAllowed(middleLength)) allowedLength = middleLength;
    else refusedLength = middleLength;
  }
  return allowedLength;
}

/** Picks the public fields of `book` and `quote`, truncated to fit MAX_SHARE_PAYLOAD_BYTES. */
export function createSharedItem(book: Book, quote: Quote | null): SharedItem {
  const createItem = (limits: FieldLimits, textLength: number): SharedItem => ({
    book: pickBookFields(book, limits),
    quote: quote && pickQuoteFields(quote, limits, textLength),
  });

  const limits = fitsInPayload(createItem(FIELD_LIMITS, MIN_QUOTE_LENGTH))
    ? FIELD_LIMITS
    : REDUCED_FIELD_LIMITS;
  const textLength = findLongestTextLength((length) => fitsInPayload(createItem(limits, length)));
  return createItem(limits, textLength);
}
