import { z } from 'zod';

import { bookMetaSchema } from '@/domain/bookMeta';
import { parseIsbn } from '@/domain/isbn';

/** Lengths count Unicode code points. */
export const MAX_QUOTE_LENGTH = 1000;
export const FIELD_LIMITS = { titleLength: 300, authorCount: 10, detailLength: 100 };

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => Array.from(text).length <= maxLength);
}

const detailSchema = createTextSchema(FIELD_LIMITS.detailLength).min(1);

const sharedBookSchema = z
  .object({
    title: createTextSchema(FIELD_LIMITS.titleLength),
    authors: z.array(detailSchema).max(FIELD_LIMITS.authorCount),
    isbn13: z
      .string()
      .refine((isbn13) => parseIsbn(isbn13)?.isbn13 === isbn13)
      .nullable()
      .default(null),
    year: bookMetaSchema.shape.year.default(null),
    publisher: detailSchema.nullable().default(null),
    pages: bookMetaSchema.shape.pages.default(null),
  })
  .refine(({ title, isbn13 }) => title !== '' || isbn13 !== null);

const sharedQuoteSchema = z.object({
  text: createTextSchema(MAX_QUOTE_LENGTH).min(1),
  location: detailSchema.nullable().default(null),
  /** True when `text` is the start of a longer quote, followed by an ellipsis. */
  isTruncated: z.boolean().default(false),
});

/** Everything that a link can carry. Parsing removes any other field. */
export const sharedItemSchema = z.object({
  book: sharedBookSchema,
  quote: sharedQuoteSchema.nullable().default(null),
});

export type SharedBook = z.infer<typeof sharedBookSchema>;
export type SharedQuote = z.infer<typeof sharedQuoteSchema>;
export type SharedItem = z.infer<typeof sharedItemSchema>;
