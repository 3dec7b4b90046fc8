import { EMBEDDING_LENGTH } from '@/domain/embedding/modelShape';
import { computeDotProduct, normalizeVector, quantizeVector } from '@/domain/embedding/vectors';
import { createSeededRandom } from '@test/seededRandom';

import { VectorIndex, type VectorMatch } from './VectorIndex';

function buildIndex(vectorCount: number) {
  const random = createSeededRandom(1);
  const createVector = () =>
    normalizeVector(new Float32Array(EMBEDDING_LENGTH).map(() => random.nextFloat() - 0.5));
  const lastVector = createVector();
  const vectors = [...Array.from({ length: vectorCount - 1 }, createVector), lastVector];
  const index = new VectorIndex();
  vectors.forEach((vector, key) => index.addVector(key, quantizeVector(vector)));
  return { index, vectors, lastVector };
}

function listKeys(matches: VectorMatch[]) {
  return matches.map(({ key }) => key).sort((first, second) => first - second);
}

it('finds the nearest vectors of an exact scan in an index larger than its shortlist', () => {
  const { index, vectors, lastVector } = buildIndex(1500);
  const exactMatches = vectors
    .map((vector, key) => ({ key, cosine: computeDotProduct(lastVector, vector) }))
    .sort((first, second) => second.cosine - first.cosine);

  expect(listKeys(index.findNearest(lastVector, 5))).toEqual(listKeys(exactMatches.slice(0, 5)));
});

it('ranks an identical vector first, with cosine 1', () => {
  const { index, lastVector } = buildIndex(10);
  expect(index.findNearest(lastVector, 3)[0]).toEqual({ key: 9, cosine: expect.closeTo(1) });
});

it('returns only keys that pass isCandidate', () => {
  const { index, lastVector } = buildIndex(1000);
  expect(listKeys(index.findNearest(lastVector, 10, (key) => key < 3))).toEqual([0, 1, 2]);
});

it('does not return removed vectors', () => {
  const { index, lastVector } = buildIndex(6);
  index.retainVectors((key) => key % 2 === 0);
  expect(listKeys(index.findNearest(lastVector, 10))).toEqual([0, 2, 4]);
});

it('still finds a vector that a removal moved to another row', () => {
  const { index, lastVector } = buildIndex(1500);
  index.retainVectors((key) => key !== 0);
  expect(listKeys(index.findNearest(lastVector, 1))).toEqual([1499]);
});

it('returns no match when it is empty', () => {
  expect(new VectorIndex().findNearest(buildIndex(1).lastVector, 10)).toEqual([]);
});
