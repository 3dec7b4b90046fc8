export const INVALID_ISBN_MESSAGE = 'Not a valid ISBN';

export interface Isbn {
  isbn13: string;
  /** Null for the 979 prefix, which has no ISBN-10 form. */
  isbn10: string | null;
}

const LABEL_PATTERN = /^\s*ISBN(-1[03])?:?/;
const SEPARATOR_PATTERN = /[\s\-\u200B-\u200F\u2010-\u2015\u2212]/g;
const ISBN_10_PATTERN = /^\d{9}[\dX]$/;
// Every EAN-13 barcode passes the same checksum; only these prefixes are books.
const ISBN_13_PATTERN = /^97[89]\d{10}$/;

function sumWeightedDigits(digits: string, getWeight: (index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    sum += Number(digits[index]) * getWeight(index);
  }
  return sum;
}

function appendIsbn13CheckDigit(digits: string): string {
  const sum = sumWeightedDigits(digits, (index) => (index % 2 === 0 ? 1 : 3));
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

function appendIsbn10CheckDigit(digits: string): string {
  const checkValue = (11 - (sumWeightedDigits(digits, (index) => 10 - index) % 11)) % 11;
  return `${digits}${checkValue === 10 ? 'X' : checkValue}`;
}

export function convertToIsbn13(isbn10: string): string {
  return appendIsbn13CheckDigit(`978${isbn10.slice(0, 9)}`);
}

/** Accepts either length, with hyphens, spaces, a lower-case x or an "ISBN" label. */
export function parseIsbn(text: string): Isbn | null {
  const code = text.toUpperCase().replace(LABEL_PATTERN, '').replace(SEPARATOR_PATTERN, '');
  if (ISBN_10_PATTERN.test(code) && appendIsbn10CheckDigit(code.slice(0, 9)) === code) {
    return { isbn13: convertToIsbn13(code), isbn10: code };
  }
  if (ISBN_13_PATTERN.test(code) && appendIsbn13CheckDigit(code.slice(0, 12)) === code) {
    const isbn10 = code.startsWith('978') ? appendIsbn10CheckDigit(code.slice(3, 12)) : null;
    return { isbn13: code, isbn10 };
  }
  return null;
}
