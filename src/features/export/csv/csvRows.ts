import { formatBookTitle, formatYear, STATUS_NAMES } from '@/domain/formatting';
import { formatLocation } from '@/domain/locations';
import type { Annotation, Book } from '@/domain/records';
import { LIST_SEPARATOR } from '@/domain/spreadsheetText';

import { formatIsoDate } from '../exportFormatting';

export type CsvRow = (string | number | null)[];

/** Excel holds 32,767 characters in a cell, and spills a longer one into the next rows. */
export const MAX_CELL_LENGTH = 32_000;

const TYPE_NAMES = { note: 'Note', quote: 'Quote' };

export const BOOK_HEADER = [
  'Title',
  'Authors',
  'ISBN',
  'Year',
  'Publisher',
  'Pages',
  'Status',
  'Rating',
  'Tags',
  'Themes',
  'Date added',
  'Date finished',
];

export const ANNOTATION_HEADER = [
  'Type',
  'Book',
  'Authors',
  'ISBN',
  'Text',
  'Location',
  'Comment',
  'Tags',
  'Favourite',
  'Date added',
];

/** The hyphen stops a spreadsheet from showing the ISBN as 9.78E+12. */
function formatIsbn(isbn13: string | null): string | null {
  return isbn13 && `${isbn13.slice(0, 3)}-${isbn13.slice(3)}`;
}

function splitCellText(text: string): string[] {
  if (text.length <= MAX_CELL_LENGTH) return [text];
  const splitsSurrogatePair = /[\uDC00-\uDFFF]/.test(text.charAt(MAX_CELL_LENGTH));
  const end = splitsSurrogatePair ? MAX_CELL_LENGTH - 1 : MAX_CELL_LENGTH;
  return [text.slice(0, end), ...splitCellText(text.slice(end))];
}

export function createBookRow(book: Book): CsvRow {
  return [
    book.title,
    book.authors.join(LIST_SEPARATOR),
    formatIsbn(book.isbn13),
    book.year === null ? null : formatYear(book.year),
    book.publisher,
    book.pages,
    STATUS_NAMES[book.status],
    book.rating,
    book.tags.join(LIST_SEPARATOR),
    book.themes.join(LIST_SEPARATOR),
    formatIsoDate(book.createdAt),
    book.finishedAt === null ? null : formatIsoDate(book.finishedAt),
  ];
}

/** Returns one row, or several when the text or the comment exceeds MAX_CELL_LENGTH. */
export function createAnnotationRows(book: Book, annotation: Annotation): CsvRow[] {
  const quote = annotation.type === 'quote' ? annotation : null;
  const typeName = TYPE_NAMES[annotation.type];
  const texts = splitCellText(annotation.text);
  const comments = splitCellText(quote?.comment ?? '');

  return Array.from({ length: Math.max(texts.length, comments.length) }, (_, index) => [
    index === 0 ? typeName : `${typeName} (continued)`,
    formatBookTitle(book),
    book.authors.join(LIST_SEPARATOR),
    formatIsbn(book.isbn13),
    texts[index] ?? null,
    // "pp. 3-4" is text to a spreadsheet, whereas "3-4" is a date.
    annotation.location && formatLocation(annotation.location),
    comments[index] ?? null,
    annotation.tags.join(LIST_SEPARATOR),
    quote?.favorite ? 'Yes' : null,
    formatIsoDate(annotation.createdAt),
  ]);
}
