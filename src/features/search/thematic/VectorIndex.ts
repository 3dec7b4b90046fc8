import { EMBEDDING_LENGTH } from '@/domain/embedding/modelShape';
import { computeDotProduct, type QuantizedVector } from '@/domain/embedding/vectors';

import {
  createBitmap,
  selectHighestRows,
  sumBitmaps,
  writeBit,
  type Bitmap,
  type SumTerm,
} from './bitSlices';

export interface VectorMatch {
  key: number;
  cosine: number;
}

export type KeyFilter = (key: number) => boolean;

/** How many rows get an exact cosine: the greatest of these three. */
const MIN_SHORTLIST_LENGTH = 300;
const SHORTLIST_SHARE_OF_ROWS = 0.01;
const SHORTLIST_PER_RESULT = 4;

/** The magnitudes from which a query dimension counts 1, 2 and 4 times, in standard deviations. */
const WEIGHT_THRESHOLDS = [0.8, 1.5, 2.7];

const GROWTH_FACTOR = 1.125;
const MIN_GROWTH = 256;

function copyInto<Values extends Int8Array | Int32Array | Float32Array>(
  target: Values,
  source: Values,
): Values {
  target.set(source);
  return target;
}

/**
 * Finds the unit vectors nearest to a query in two passes. The first scores 32 rows at a time by
 * the signs of their values alone; the second computes the cosines of that shortlist.
 */
export class VectorIndex {
  private rowCount = 0;
  private keys = new Int32Array(0);
  private scales = new Float32Array(0);
  private values = new Int8Array(0);
  private usedRows = createBitmap(0);
  /** For each dimension, the rows whose value is positive. */
  private signBitmaps = Array.from({ length: EMBEDDING_LENGTH }, () => createBitmap(0));

  addVector(key: number, vector: QuantizedVector): void {
    if (this.rowCount === this.keys.length) this.growCapacity();
    this.writeRow(this.rowCount, key, vector);
    writeBit(this.usedRows, this.rowCount, true);
    this.rowCount += 1;
  }

  /** Removes the vectors whose key fails `isRetained`, and moves the last rows into the gaps. */
  retainVectors(isRetained: KeyFilter): void {
    for (let row = this.rowCount - 1; row >= 0; row--) {
      if (isRetained(this.getKey(row))) continue;
      this.rowCount -= 1;
      const lastRow = this.rowCount;
      writeBit(this.usedRows, lastRow, false);
      if (row < lastRow) this.writeRow(row, this.getKey(lastRow), this.getVector(lastRow));
    }
  }

  /** Returns up to `limit` matches, best first. `query` must have unit length. */
  findNearest(query: Float32Array, limit: number, isCandidate?: KeyFilter): VectorMatch[] {
    const shortlistLength = Math.max(
      MIN_SHORTLIST_LENGTH,
      Math.ceil(SHORTLIST_SHARE_OF_ROWS * this.rowCount),
      SHORTLIST_PER_RESULT * limit,
    );
    const candidates = isCandidate ? this.filterRows(isCandidate) : this.usedRows;
    return selectHighestRows(this.scoreSignAgreement(query), candidates, shortlistLength)
      .map((row) => {
        const { values, scale } = this.getVector(row);
        return { key: this.getKey(row), cosine: computeDotProduct(query, values) * scale };
      })
      .sort((first, second) => second.cosine - first.cosine || first.key - second.key)
      .slice(0, limit);
  }

  /** Each row scores the weights of the dimensions in which it has the sign of `query`. */
  private scoreSignAgreement(query: Float32Array): Bitmap[] {
    const standardDeviation = 1 / Math.sqrt(EMBEDDING_LENGTH);
    const termsByExponent = WEIGHT_THRESHOLDS.map((): SumTerm[] => []);
    this.signBitmaps.forEach((bitmap, dimension) => {
      const value = (query[dimension] ?? 0) / standardDeviation;
      const exponent = WEIGHT_THRESHOLDS.filter((limit) => Math.abs(value) >= limit).length - 1;
      termsByExponent[exponent]?.push({ bitmap, isInverted: value < 0 });
    });
    return sumBitmaps(termsByExponent, this.keys.length);
  }

  private filterRows(isCandidate: KeyFilter): Bitmap {
    const rows = createBitmap(this.keys.length);
    for (let row = 0; row < this.rowCount; row++) {
      if (isCandidate(this.getKey(row))) writeBit(rows, row, true);
    }
    return rows;
  }

  private getKey(row: number): number {
    return this.keys[row] ?? 0;
  }

  private getVector(row: number): QuantizedVector {
    const values = this.values.subarray(row * EMBEDDING_LENGTH, (row + 1) * EMBEDDING_LENGTH);
    return { values, scale: this.scales[row] ?? 0 };
  }

  private writeRow(row: number, key: number, { values, scale }: QuantizedVector): void {
    this.keys[row] = key;
    this.scales[row] = scale;
    this.values.set(values, row * EMBEDDING_LENGTH);
    this.signBitmaps.forEach((bitmap, dimension) =>
      writeBit(bitmap, row, (values[dimension] ?? 0) > 0),
    );
  }

  private growCapacity(): void {
    const capacity = Math.ceil(this.keys.length * GROWTH_FACTOR) + MIN_GROWTH;
    this.keys = copyInto(new Int32Array(capacity), this.keys);
    this.scales = copyInto(new Float32Array(capacity), this.scales);
    this.values = copyInto(new Int8Array(capacity * EMBEDDING_LENGTH), this.values);
    this.usedRows = copyInto(createBitmap(capacity), this.usedRows);
    this.signBitmaps = this.signBitmaps.map((bitmap) => copyInto(createBitmap(capacity), bitmap));
  }
}
