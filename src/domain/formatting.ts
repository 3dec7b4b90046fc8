import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import { RECORD_TYPES, type Book, type BookStatus, type RecordType } from './records';

export const STATUS_NAMES: Record<BookStatus, string> = {
  want: 'Want to read',
  reading: 'Reading',
  read: 'Read',
  abandoned: 'Abandoned',
  pendingLookup: 'Pending lookup',
};

const RECORD_NOUNS: Record<RecordType, string> = {
  book: 'book',
  note: 'note',
  quote: 'quote',
  crossRef: 'cross-reference',
  researchLink: 'research link',
};

const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function describeLengthLimit(maxLength: number): string {
  return `Use at most ${formatCount(maxLength, 'character')}`;
}

export function formatDate(timestamp: number): string {
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}

export function formatYear(year: number): string {
  return year < 0 ? `${-year} BC` : String(year);
}

/** A scanned book whose title is not known yet is shown by its ISBN. */
export function formatBookTitle({ title, isbn13 }: Pick<Book, 'title' | 'isbn13'>): string {
  if (title !== '') return title;
  return isbn13 === null ? 'Untitled' : `ISBN ${isbn13}`;
}

export function formatAuthors(authors: readonly string[]): string {
  return authors.join(', ');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Adds quotation marks, unless `text` already opens with one. */
export function formatQuoteText(text: string): string {
  return /^["“„«「]/.test(text) ? text : `“${text}”`;
}

/** Joins `items` as in a sentence: "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** For example "2 books and 1 quote". Counts of zero are omitted, so the result can be empty. */
export function formatRecordCounts(counts: Partial<Record<RecordType, number>>): string {
  return formatList(
    RECORD_TYPES.flatMap((type) =>
      counts[type] ? formatCount(counts[type], RECORD_NOUNS[type]) : [],
    ),
  );
}
