import fc from 'fast-check';

import { createBitmap, listSetBits, selectHighestRows, sumBitmaps, writeBit } from './bitSlices';

const ROW_COUNT = 70;
const ROWS = Array.from({ length: ROW_COUNT }, (_, row) => row);
const FULL_LENGTH = { minLength: ROW_COUNT, maxLength: ROW_COUNT };

function buildBitmap(rows: number[]) {
  const bitmap = createBitmap(ROW_COUNT);
  rows.forEach((row) => writeBit(bitmap, row, true));
  return bitmap;
}

function sortDescending(values: number[]) {
  return [...values].sort((first, second) => second - first);
}

it('lists set bits across word boundaries', () => {
  expect(listSetBits(buildBitmap([0, 31, 32, 69]))).toEqual([0, 31, 32, 69]);
});

it('sums bitmaps as plain addition does', () => {
  const termArbitrary = fc.record({
    bitmap: fc.subarray(ROWS).map(buildBitmap),
    isInverted: fc.boolean(),
  });
  const termsArbitrary = fc.array(fc.array(termArbitrary), { maxLength: 3 });
  fc.assert(
    fc.property(termsArbitrary, fc.constantFrom(...ROWS), (termsByExponent, row) => {
      const expectedTotal = termsByExponent
        .map((terms) =>
          terms.filter((term) => listSetBits(term.bitmap).includes(row) !== term.isInverted),
        )
        .reduce((sum, terms, exponent) => sum + terms.length * 2 ** exponent, 0);

      const total = sumBitmaps(termsByExponent, ROW_COUNT)
        .map((digit) => Number(listSetBits(digit).includes(row)))
        .reduce((sum, bit, exponent) => sum + bit * 2 ** exponent, 0);

      expect(total).toBe(expectedTotal);
    }),
  );
});

it('selects the candidates that sorting by total selects', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(15), FULL_LENGTH),
      fc.subarray(ROWS),
      fc.nat(ROW_COUNT),
      (totals, candidates, limit) => {
        const getTotal = (row: number) => totals[row] ?? 0;
        const digits = [1, 2, 4, 8].map((mask) =>
          buildBitmap(ROWS.filter((row) => getTotal(row) & mask)),
        );

        const rows = selectHighestRows(digits, buildBitmap(candidates), limit);

        expect(sortDescending(rows.map(getTotal))).toEqual(
          sortDescending(candidates.map(getTotal)).slice(0, limit),
        );
      },
    ),
  );
});
