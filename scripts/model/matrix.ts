import { EMBEDDING_LENGTH } from '@/domain/embedding/modelShape';
import { addScaledVector } from '@/domain/embedding/vectors';

/** A list of rows. */
export type Matrix = Float32Array[];

/** Returns views of `values`, so a write to a row changes `values`. */
export function splitIntoRows(values: Float32Array, columnCount = EMBEDDING_LENGTH): Matrix {
  return Array.from({ length: values.length / columnCount }, (_, index) =>
    values.subarray(index * columnCount, (index + 1) * columnCount),
  );
}

export function createMatrix(rowCount: number, columnCount = EMBEDDING_LENGTH): Matrix {
  return splitIntoRows(new Float32Array(rowCount * columnCount), columnCount);
}

export function getRow(matrix: Matrix, index: number): Float32Array {
  const row = matrix[index];
  if (!row) throw new RangeError(`index ${index} is outside a matrix of ${matrix.length} rows`);
  return row;
}

export function sumVectors<Item>(
  items: Iterable<Item>,
  getVector: (item: Item) => Float32Array,
  getWeight: (item: Item) => number = () => 1,
): Float32Array {
  const sum = new Float32Array(EMBEDDING_LENGTH);
  for (const item of items) addScaledVector(sum, getVector(item), getWeight(item));
  return sum;
}
