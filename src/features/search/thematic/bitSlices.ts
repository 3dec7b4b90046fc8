import { splitIntoChunks } from '@/domain/collections';

/** One bit for each row of an index, 32 rows to an integer. */
export type Bitmap = Int32Array;

export interface SumTerm {
  bitmap: Bitmap;
  /** Counts the rows whose bit is clear instead of those whose bit is set. */
  isInverted: boolean;
}

const BITS_PER_WORD = 32;

export function createBitmap(rowCount: number): Bitmap {
  return new Int32Array(Math.ceil(rowCount / BITS_PER_WORD));
}

export function writeBit(bitmap: Bitmap, row: number, isSet: boolean): void {
  const wordIndex = row >>> 5;
  const mask = 1 << (row & 31);
  const word = bitmap[wordIndex] ?? 0;
  bitmap[wordIndex] = isSet ? word | mask : word & ~mask;
}

export function listSetBits(bitmap: Bitmap): number[] {
  const rows: number[] = [];
  bitmap.forEach((word, wordIndex) => {
    // `bits & -bits` isolates the lowest set bit, and `bits & (bits - 1)` clears it.
    for (let bits = word; bits !== 0; bits &= bits - 1) {
      rows.push(wordIndex * BITS_PER_WORD + 31 - Math.clz32(bits & -bits));
    }
  });
  return rows;
}

/** The population count of Hacker's Delight, section 5-1. */
function countSetBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** A full adder for every row: adds two terms to `sum` in place, and returns the carries. */
function addTerms(sum: Bitmap, first: SumTerm, second: SumTerm): SumTerm {
  const [firstBitmap, firstMask] = [first.bitmap, first.isInverted ? ~0 : 0];
  const [secondBitmap, secondMask] = [second.bitmap, second.isInverted ? ~0 : 0];
  const carries = new Int32Array(sum.length);
  for (let index = 0, { length } = sum; index < length; index++) {
    const sumBits = sum[index] ?? 0;
    const firstBits = (firstBitmap[index] ?? 0) ^ firstMask;
    const secondBits = (secondBitmap[index] ?? 0) ^ secondMask;
    const halfSum = firstBits ^ secondBits;
    carries[index] = (firstBits & secondBits) | (halfSum & sumBits);
    sum[index] = halfSum ^ sumBits;
  }
  return { bitmap: carries, isInverted: false };
}

/**
 * Adds bitmaps row by row; those in `termsByExponent[n]` count 2^n. Bitmap n of the result holds
 * binary digit n of every row's total.
 */
export function sumBitmaps(termsByExponent: SumTerm[][], rowCount: number): Bitmap[] {
  const zero: SumTerm = { bitmap: createBitmap(rowCount), isInverted: false };
  const digits: Bitmap[] = [];
  let carries: SumTerm[] = [];
  for (let exponent = 0; exponent < termsByExponent.length || carries.length > 0; exponent++) {
    const [first = zero, ...otherTerms] = [...carries, ...(termsByExponent[exponent] ?? [])];
    const digit = first.bitmap.map((word) => (first.isInverted ? ~word : word));
    carries = splitIntoChunks(otherTerms, 2).map(([second = zero, third = zero]) =>
      addTerms(digit, second, third),
    );
    digits.push(digit);
  }
  return digits;
}

/** Returns the `limit` rows of `candidates` whose totals in `digits` are highest, in any order. */
export function selectHighestRows(digits: Bitmap[], candidates: Bitmap, limit: number): number[] {
  const selectedRows: number[] = [];
  let tiedRows = candidates;
  for (const digit of [...digits].reverse()) {
    const higherRows = tiedRows.map((word, index) => word & (digit[index] ?? 0));
    const higherCount = higherRows.reduce((count, word) => count + countSetBits(word), 0);
    if (selectedRows.length + higherCount > limit) {
      tiedRows = higherRows;
    } else {
      listSetBits(higherRows).forEach((row) => selectedRows.push(row));
      tiedRows = tiedRows.map((word, index) => word & ~(digit[index] ?? 0));
    }
  }
  return selectedRows.concat(listSetBits(tiedRows)).slice(0, limit);
}
