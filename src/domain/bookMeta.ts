import { z } from 'zod';

import { collapseWhitespace } from './text';

const MAX_TEXT_LENGTH = 1000;
const MAX_AUTHOR_COUNT = 50;
const MAX_URL_LENGTH = 2000;

const textSchema = z.string().max(MAX_TEXT_LENGTH).transform(collapseWhitespace);

export const coverUrlSchema = z.url({ protocol: /^https?$/ }).max(MAX_URL_LENGTH);

/** What a lookup tier knows about an edition. A missing or invalid detail becomes unknown. */
export const bookMetaSchema = z.object({
  /** Empty when the tier has only other details, such as the cover. */
  title: textSchema.nullish().transform((title) => title ?? ''),
  authors: z
    .array(textSchema)
    .max(MAX_AUTHOR_COUNT)
    .transform((authors) => authors.filter((author) => author !== ''))
    .catch([]),
  year: z.int().min(-9999).max(9999).nullable().catch(null),
  publisher: textSchema.pipe(z.string().min(1)).nullable().catch(null),
  pages: z.int().min(1).max(999_999).nullable().catch(null),
  coverUrl: coverUrlSchema.nullable().catch(null),
});

export type BookMeta = z.infer<typeof bookMetaSchema>;

/** "notFound" means that every tier answered; "failed", that at least one did not. */
export type LookupResult =
  { kind: 'found'; meta: BookMeta; tierIndex: number } | { kind: 'notFound' | 'failed' };
