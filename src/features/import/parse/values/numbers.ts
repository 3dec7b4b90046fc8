import { parseIsbn } from '@/domain/isbn';

const THOUSANDS_SEPARATOR_PATTERN = /(\d)[,.'’\s](?=\d{3}(?!\d))/g;
const ISBN_DECORATION_PATTERN = /[="'[\]]|\.0+$/g;
const DAMAGED_ISBN_PATTERN = /^9[.,]\d+e\+?12$/i;

function removeThousandsSeparators(text: string): string {
  return text.replace(THOUSANDS_SEPARATOR_PATTERN, '$1');
}

/** Takes the first decimal number, so "xii; 98" gives 98. */
export function parsePageCount(text: string): number | null {
  return Number(/\d{1,6}/.exec(removeThousandsSeparators(text))?.[0]) || null;
}

/** Accepts "1998", "c1998", "1998-05" and "-700". */
export function parseYear(text: string): number | null {
  const match = /^[-−]\d{1,4}|\d{4}|^\d{1,3}(?=(?:[.,]0+)?$)/.exec(removeThousandsSeparators(text));
  return Number(match?.[0].replace('−', '-')) || null;
}

/** Accepts a decimal point or a decimal comma. Returns NaN for other text and 0 for none. */
export function parseDecimal(text: string): number {
  return Number(text.normalize('NFKC').replace(',', '.'));
}

/** Returns the first of `candidates` that has a valid checksum, as an ISBN-13. */
export function findIsbn13(candidates: readonly string[]): string | null {
  for (const candidate of candidates) {
    const isbn = parseIsbn(candidate.replace(ISBN_DECORATION_PATTERN, ''));
    if (isbn) return isbn.isbn13;
  }
  return null;
}

/** A spreadsheet saves an ISBN-13 as "9.78E+12". */
export function isDamagedIsbn(text: string): boolean {
  return DAMAGED_ISBN_PATTERN.test(text);
}
