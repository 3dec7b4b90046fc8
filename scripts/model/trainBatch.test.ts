import { computeDotProduct, normalizeVector } from '@/domain/embedding/vectors';
import { createSeededRandom } from '@test/seededRandom';

import { createMatrix, getRow } from './matrix';
import type { TrainingPair } from './sampleBatch';
import { trainBatch } from './trainBatch';

const TOKEN_COUNT = 8;

it('moves the tokens of a pair closer than the tokens of different pairs', () => {
  const random = createSeededRandom(1);
  const tokenVectors = createMatrix(TOKEN_COUNT).map((row) =>
    normalizeVector(row.map(() => random.nextFloat() - 0.5)),
  );
  const parameters = { tokenVectors, squaredGradientSums: new Float32Array(TOKEN_COUNT).fill(1) };
  const pairs = [0, 2, 4, 6].map((tokenId): TrainingPair => [
    [{ tokenId, weight: 1 }],
    [{ tokenId: tokenId + 1, weight: 1 }],
  ]);

  for (let step = 0; step < 50; step++) trainBatch(parameters, pairs, 0.5);

  const [, partnerCosine = 0, ...otherCosines] = tokenVectors
    .map(normalizeVector)
    .map((vector) => computeDotProduct(vector, getRow(tokenVectors, 0)));
  expect(partnerCosine).toBeGreaterThan(Math.max(...otherCosines) + 0.2);
});
