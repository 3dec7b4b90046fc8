import { EMBEDDING_LENGTH } from '@/domain/embedding/modelShape';
import { addScaledVector, computeDotProduct, normalizeVector } from '@/domain/embedding/vectors';
import { createSeededRandom } from '@test/seededRandom';

import { createMatrix, getRow, sumVectors, type Matrix } from './matrix';

interface Eigenpair {
  eigenvalue: number;
  eigenvector: Float32Array;
}

const SAMPLE_PASSAGE_COUNT = 30_000;
const SAMPLE_PASSAGE_LENGTH = 24;
const POWER_ITERATION_COUNT = 200;
/** 0 would change nothing, and 0.5 would give every direction the same variance. */
const WHITENING_EXPONENT = 0.2;
const REMOVED_COMPONENT_COUNT = 3;

function multiplyVector(matrix: Matrix, vector: Float32Array): Float32Array {
  return Float32Array.from(matrix, (row) => computeDotProduct(row, vector));
}

function addOuterProduct(matrix: Matrix, vector: Float32Array, factor: number): void {
  vector.forEach((value, index) => addScaledVector(getRow(matrix, index), vector, factor * value));
}

function computeSecondMoments(tokenVectors: Matrix, corpusTokenIds: Int32Array): Matrix {
  const moments = createMatrix(EMBEDDING_LENGTH);
  const stride = Math.ceil(corpusTokenIds.length / SAMPLE_PASSAGE_COUNT);
  for (let start = 0; start < corpusTokenIds.length; start += stride) {
    const passage = corpusTokenIds.subarray(start, start + SAMPLE_PASSAGE_LENGTH);
    const sum = sumVectors(passage, (tokenId) => getRow(tokenVectors, tokenId));
    addOuterProduct(moments, normalizeVector(sum), 1 / SAMPLE_PASSAGE_COUNT);
  }
  return moments;
}

/** Decomposes a positive definite `matrix` by power iteration, largest eigenvalue first. */
export function computeEigenpairs(matrix: Matrix): Eigenpair[] {
  const remainder = matrix.map((row) => row.slice());
  const random = createSeededRandom(matrix.length);
  return Array.from({ length: matrix.length }, () => {
    let eigenvector: Float32Array = Float32Array.from(matrix, () => random.nextFloat() - 0.5);
    for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
      eigenvector = normalizeVector(multiplyVector(remainder, eigenvector));
    }
    const eigenvalue = computeDotProduct(eigenvector, multiplyVector(remainder, eigenvector));
    addOuterProduct(remainder, eigenvector, -eigenvalue);
    return { eigenvalue, eigenvector };
  });
}

/**
 * Removes the strongest directions of the corpus's passages, which carry style rather than
 * subject, and evens out the variance of the others.
 */
export function whitenVectors(tokenVectors: Matrix, corpusTokenIds: Int32Array): Matrix {
  const eigenpairs = computeEigenpairs(computeSecondMoments(tokenVectors, corpusTokenIds));
  const transform = createMatrix(EMBEDDING_LENGTH);
  for (const { eigenvalue, eigenvector } of eigenpairs.slice(REMOVED_COMPONENT_COUNT)) {
    addOuterProduct(transform, eigenvector, eigenvalue ** -WHITENING_EXPONENT);
  }
  return tokenVectors.map((vector) => multiplyVector(transform, vector));
}
