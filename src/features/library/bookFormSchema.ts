import { z } from 'zod';

import { isSameValue } from '@/domain/changedFields';
import { chipItemsSchema, createChipsInput } from '@/domain/chipsInput';
import { describeLengthLimit, formatYear } from '@/domain/formatting';
import { INVALID_ISBN_MESSAGE, parseIsbn } from '@/domain/isbn';
import { bookSchema, type Book } from '@/domain/records';
import { collapseWhitespace, trimToNull } from '@/domain/text';

const MAX_TEXT_LENGTH = 1000;
const TOO_LONG_MESSAGE = describeLengthLimit(MAX_TEXT_LENGTH);
const YEAR_PATTERN = /^(-?[1-9]\d{0,3}|[1-9]\d{0,3} ?BCE?)?$/i;
const PAGES_PATTERN = /^([1-9]\d{0,5})?$/;

function parseYear(text: string): number | null {
  if (text === '') return null;
  return /bc/i.test(text) ? -parseInt(text, 10) : Number(text);
}

/** Validates what the reader typed, and converts it to the fields of a Book. */
export const bookFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Enter a title')
    .max(MAX_TEXT_LENGTH, TOO_LONG_MESSAGE)
    .transform(collapseWhitespace),
  authors: chipItemsSchema,
  isbn: z
    .string()
    .trim()
    .refine((text) => text === '' || parseIsbn(text) !== null, INVALID_ISBN_MESSAGE)
    .transform(parseIsbn),
  year: z.string().trim().regex(YEAR_PATTERN, 'Enter a year, such as 1931').transform(parseYear),
  publisher: z.string().max(MAX_TEXT_LENGTH, TOO_LONG_MESSAGE).transform(trimToNull),
  pages: z
    .string()
    .trim()
    .regex(PAGES_PATTERN, 'Enter a number of pages')
    .transform((text) => (text === '' ? null : Number(text))),
  status: bookSchema.shape.status,
  rating: bookSchema.shape.rating,
  tags: chipItemsSchema,
  themes: chipItemsSchema,
});

export type BookFormInput = z.input<typeof bookFormSchema>;
export type BookFormValues = z.output<typeof bookFormSchema>;

export function createBookFormInput(book: Partial<Book> = {}): BookFormInput {
  return {
    title: book.title ?? '',
    authors: createChipsInput(book.authors),
    isbn: book.isbn13 ?? '',
    year: book.year ? formatYear(book.year) : '',
    publisher: book.publisher ?? '',
    pages: book.pages ? String(book.pages) : '',
    status: book.status ?? 'want',
    rating: book.rating ?? null,
    tags: createChipsInput(book.tags),
    themes: createChipsInput(book.themes),
  };
}

export function convertToBookFields({ isbn, ...fields }: Partial<BookFormValues>): Partial<Book> {
  if (isbn === undefined) return fields;
  return { ...fields, isbn13: isbn?.isbn13 ?? null, isbn10: isbn?.isbn10 ?? null };
}

/** Keeps the values whose input the reader changed, so a save never reverts another write. */
export function pickChangedValues(
  values: BookFormValues,
  input: BookFormInput,
  initialInput: BookFormInput,
): Partial<BookFormValues> {
  const changedNames = bookFormSchema
    .keyof()
    .options.filter((name) => !isSameValue(input[name], initialInput[name]));
  return Object.fromEntries(changedNames.map((name) => [name, values[name]]));
}
