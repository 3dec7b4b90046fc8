import { formatBookTitle, formatList, formatQuoteText } from '@/domain/formatting';
import { formatLocation } from '@/domain/locations';
import type { Book, Quote } from '@/domain/records';

import type { SharedItem } from './link/sharedItem';

type CitedBook = Pick<Book, 'title' | 'authors' | 'isbn13'>;

export function formatQuoteWithCitation(
  { text, location }: Pick<Quote, 'text' | 'location'>,
  book: CitedBook,
): string {
  const parts = [
    formatList(book.authors),
    formatBookTitle(book),
    location && formatLocation(location),
  ];
  return `${formatQuoteText(text)}\n— ${parts.filter(Boolean).join(', ')}`;
}

function formatTitleWithAuthors(book: CitedBook): string {
  const title = formatBookTitle(book);
  return book.authors.length === 0 ? title : `${title} by ${formatList(book.authors)}`;
}

/** The message is readable without the app, and where a messenger shows `url` as plain text. */
export function formatShareMessage({ book, quote }: SharedItem, url: string): string {
  const content = quote ? formatQuoteWithCitation(quote, book) : formatTitleWithAuthors(book);
  return `${content}\n\nTo keep it in Endleaf, open the link or paste this message into Search.\n${url}`;
}
