import { isSameValue } from '@/domain/changedFields';
import type { ImportableFields } from '@/domain/importJob';
import { parseIsbn } from '@/domain/isbn';
import { createLabelKey } from '@/domain/labels';
import type { Book, RecordContent } from '@/domain/records';

import type { BookDetails } from '../parse/ParsedFile';

type Fields = Partial<ImportableFields>;

/** What each field holds until something fills it. */
const EMPTY_VALUES: Omit<ImportableFields, 'tags' | 'themes'> = {
  title: '',
  authors: [],
  isbn13: null,
  year: null,
  publisher: null,
  pages: null,
  status: 'want',
  rating: null,
  finishedAt: null,
};

const VALUE_FIELDS = Object.keys(EMPTY_VALUES) as (keyof typeof EMPTY_VALUES)[];
const LABEL_FIELDS = ['tags', 'themes'] as const;

function subtractLabels(
  labels: readonly string[],
  removedLabels: readonly string[] = [],
): string[] {
  const removedKeys = new Set(removedLabels.map(createLabelKey));
  return labels.filter((label) => !removedKeys.has(createLabelKey(label)));
}

/**
 * Returns what `details` adds to `book`. A value among `earlierFields` is never given again: if the
 * book lacks it now, the reader removed it.
 */
export function findNewFields(
  book: ImportableFields,
  details: BookDetails,
  earlierFields: readonly Fields[],
): Fields {
  const values = VALUE_FIELDS.filter(
    (name) =>
      isSameValue(book[name], EMPTY_VALUES[name]) &&
      !earlierFields.some((fields) => name in fields),
  ).map((name) => [name, details[name]] as const);
  const labels = LABEL_FIELDS.map((name) => {
    const knownLabels = [...book[name], ...earlierFields.flatMap((fields) => fields[name] ?? [])];
    return [name, subtractLabels(details[name], knownLabels)] as const;
  });
  return Object.fromEntries(
    [...values, ...labels].filter(([, value]) => value !== null && !isSameValue(value, [])),
  );
}

function deriveIsbn10<Item extends RecordContent<Book>>(book: Item): Item {
  return { ...book, isbn10: parseIsbn(book.isbn13 ?? '')?.isbn10 ?? null };
}

export function applyFields<Item extends RecordContent<Book>>(book: Item, fields: Fields): Item {
  return deriveIsbn10({
    ...book,
    ...fields,
    tags: [...book.tags, ...(fields.tags ?? [])],
    themes: [...book.themes, ...(fields.themes ?? [])],
  });
}

/** Empties those of `fields` that `book` still has unchanged. A book keeps its title. */
export function revertFields(book: Book, fields: Fields): Book {
  const revertedNames = VALUE_FIELDS.filter(
    (name) => name !== 'title' && isSameValue(book[name], fields[name]),
  );
  return deriveIsbn10({
    ...book,
    ...Object.fromEntries(revertedNames.map((name) => [name, EMPTY_VALUES[name]])),
    tags: subtractLabels(book.tags, fields.tags),
    themes: subtractLabels(book.themes, fields.themes),
  });
}
