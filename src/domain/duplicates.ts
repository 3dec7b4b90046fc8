import { getSurname } from './authors';
import type { Book } from './records';
import { collapseWhitespace, foldText } from './text';

export type DuplicateCandidate = Pick<Book, 'title' | 'authors' | 'isbn13'>;

/** The normalized values that decide whether two books are the same. */
export interface BookIdentity {
  isbn13: string | null;
  titleKey: string;
  seriesNumber: number | null;
  surnameKey: string;
}

const GROUP_PATTERN = /^\(([^()]*)\)$/;
const SERIES_NUMBER_PATTERN = /(?:#|\bbook\s+)(\d+(?:\.\d+)?)/i;
const EDITION_PATTERN = /\bedition\s*$/i;
const PUNCTUATION_PATTERN = /\p{P}/gu;

function createKey(text: string): string {
  const foldedText = foldText(text);
  // A title made of punctuation alone, such as "?", keeps it.
  return collapseWhitespace(foldedText.replace(PUNCTUATION_PATTERN, '')) || foldedText.trim();
}

/** Removes trailing groups such as "(Earthsea, #2)" and "(German Edition)". */
export function splitSeriesSuffix(title: string): {
  baseTitle: string;
  seriesNumber: number | null;
} {
  let baseTitle = title.trim();
  let seriesNumber: number | null = null;
  while (baseTitle.endsWith(')')) {
    const groupIndex = baseTitle.lastIndexOf('(');
    const group = GROUP_PATTERN.exec(baseTitle.slice(groupIndex))?.[1] ?? '';
    const numberText = SERIES_NUMBER_PATTERN.exec(group)?.[1];
    const isSuffix = groupIndex > 0 && (numberText !== undefined || EDITION_PATTERN.test(group));
    if (!isSuffix) break;
    if (numberText !== undefined) seriesNumber ??= Number(numberText);
    baseTitle = baseTitle.slice(0, groupIndex).trimEnd();
  }
  return { baseTitle, seriesNumber };
}

export function createBookIdentity({ title, authors, isbn13 }: DuplicateCandidate): BookIdentity {
  const { baseTitle, seriesNumber } = splitSeriesSuffix(title);
  return {
    isbn13,
    titleKey: createKey(baseTitle),
    seriesNumber,
    surnameKey: createKey(getSurname(authors[0] ?? '')),
  };
}

/** ISBNs decide when both books have one; otherwise title, series number and surname do. */
export function isSameBook(first: BookIdentity, second: BookIdentity): boolean {
  if (first.isbn13 !== null && second.isbn13 !== null) {
    return first.isbn13 === second.isbn13;
  }
  const isSameVolume =
    first.seriesNumber === null ||
    second.seriesNumber === null ||
    first.seriesNumber === second.seriesNumber;
  return (
    first.titleKey !== '' &&
    first.titleKey === second.titleKey &&
    first.surnameKey === second.surnameKey &&
    isSameVolume
  );
}

/** Prefers a book with the same ISBN to one that matches by title. */
export function findDuplicateBook<Item extends DuplicateCandidate>(
  candidate: DuplicateCandidate,
  books: readonly Item[],
): Item | null {
  const identity = createBookIdentity(candidate);
  const duplicates = books.filter((book) => isSameBook(identity, createBookIdentity(book)));
  return duplicates.find((book) => book.isbn13 === candidate.isbn13) ?? duplicates[0] ?? null;
}
