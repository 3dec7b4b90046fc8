import { splitSeriesSuffix } from '@/domain/duplicates';
import type { Book } from '@/domain/records';
import { collapseWhitespace } from '@/domain/text';

import {
  findTemplateError,
  listPlaceholders,
  replacePlaceholders,
  type Placeholder,
} from './linkTemplate';

export const MAX_VALUE_LENGTH = 200;

const SUBTITLE_SEPARATOR = ': ';
const LONE_SURROGATE_PATTERN = /^[\uD800-\uDFFF]$/;
// In a path, "." and ".." select a directory however they are encoded.
const UNUSABLE_VALUES = new Set(['', '.', '..']);

export type ResearchedBook = Pick<Book, 'title' | 'authors' | 'isbn13'>;

export type ResolvedLink =
  | { kind: 'ready'; url: string }
  | { kind: 'missingFields'; placeholders: Placeholder[] }
  | { kind: 'invalidTemplate' };

/** Catalogues match more records without the series and the subtitle. */
function getMainTitle(title: string): string {
  const { baseTitle } = splitSeriesSuffix(title);
  return baseTitle.split(SUBTITLE_SEPARATOR)[0] || baseTitle;
}

/** Limits the length, and removes lone surrogates, on which encodeURIComponent throws. */
function normalizeValue(value: string): string {
  const characters = Array.from(value.slice(0, MAX_VALUE_LENGTH));
  return collapseWhitespace(
    characters.filter((character) => !LONE_SURROGATE_PATTERN.test(character)).join(''),
  );
}

/** Validates `template` again, because sync and restore store links that the form never checked. */
export function resolveLink(template: string, book: ResearchedBook): ResolvedLink {
  if (findTemplateError(template) !== null) return { kind: 'invalidTemplate' };

  const values: Record<Placeholder, string> = {
    '{title}': normalizeValue(getMainTitle(book.title)),
    '{author}': normalizeValue(book.authors[0] ?? ''),
    '{isbn}': normalizeValue(book.isbn13 ?? ''),
  };
  const placeholders = listPlaceholders(template).filter((placeholder) =>
    UNUSABLE_VALUES.has(values[placeholder]),
  );
  if (placeholders.length > 0) return { kind: 'missingFields', placeholders };

  const filledTemplate = replacePlaceholders(template, (placeholder) =>
    encodeURIComponent(values[placeholder]),
  );
  // URL encodes the spaces and non-ASCII letters of the template itself.
  return { kind: 'ready', url: new URL(filledTemplate).href };
}
