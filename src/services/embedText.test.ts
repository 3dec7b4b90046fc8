import { statSync } from 'node:fs';

import { MODEL_INPUT_LENGTH } from '@/domain/embedding/modelShape';
import { computeDotProduct } from '@/domain/embedding/vectors';
import { MODEL_PATH, nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';

import { embedText } from './embedText';

async function computeCosine(firstText: string, secondText: string) {
  const first = await embedText(nodeEmbeddingModel, firstText);
  const second = await embedText(nodeEmbeddingModel, secondText);
  return first && second ? computeDotProduct(first, second) : NaN;
}

it('returns a vector of unit length', async () => {
  expect(await computeCosine('a quiet harbour', 'a quiet harbour')).toBeCloseTo(1);
});

it('returns null for a text with no known word', async () => {
  expect(await embedText(nodeEmbeddingModel, 'одиночество zzzqx')).toBeNull();
});

it('gives related words a higher cosine than unrelated words', async () => {
  const unrelatedCosine = await computeCosine('grief', 'bicycle');
  expect(await computeCosine('grief', 'mourning')).toBeGreaterThan(unrelatedCosine + 0.2);
});

it('gives British and American spellings the same embedding', async () => {
  expect(await computeCosine('honour', 'honor')).toBeCloseTo(1);
});

it('weighs the end of a text longer than MODEL_INPUT_LENGTH like its start', async () => {
  const longText =
    'garden '.repeat(10 * MODEL_INPUT_LENGTH + 1) + 'battle '.repeat(10 * MODEL_INPUT_LENGTH + 1);
  expect(await computeCosine(longText, 'garden battle')).toBeCloseTo(1, 4);
});

it('uses a model file of at most 16 MB', () => {
  expect(statSync(MODEL_PATH).size).toBeLessThanOrEqual(16_000_000);
});
