import type { SeededRandom } from '@test/seededRandom';

import { findTextIndex } from './corpus';
import type { TrainingData } from './trainingData';

export interface WeightedToken {
  tokenId: number;
  weight: number;
}

/** Two texts on one subject. They share no stem, so only meaning can bring them together. */
export type TrainingPair = [WeightedToken[], WeightedToken[]];

export const BATCH_SIZE = 32;

const PASSAGE_BATCH_PROBABILITY = 0.45;
const DEFINITION_PAIR_PROBABILITY = 0.45;
const CONTEXT_RADIUS = 12;
const MIN_CONTEXT_LENGTH = 3;
const PASSAGE_LENGTH = 18;
const MAX_PASSAGE_GAP = 10;
/** For speed, a token of lower weight is either dropped or given this weight, at random. */
const MIN_WEIGHT = 0.3;

function weighTokens(
  data: TrainingData,
  random: SeededRandom,
  tokenIds: Int32Array,
  hiddenTokens: WeightedToken[],
): WeightedToken[] {
  const hiddenStemIds = hiddenTokens.map(({ tokenId }) => data.stemIds[tokenId]);
  const tokens: WeightedToken[] = [];
  for (const tokenId of tokenIds) {
    const weight = data.contextWeights[tokenId] ?? 0;
    const isDropped = weight < MIN_WEIGHT && random.nextFloat() * MIN_WEIGHT > weight;
    if (isDropped || hiddenStemIds.includes(data.stemIds[tokenId])) continue;
    tokens.push({ tokenId, weight: Math.max(weight, MIN_WEIGHT) });
  }
  return tokens;
}

/** A word and a dictionary's text about it. */
function sampleDefinitionPair(data: TrainingData, random: SeededRandom): TrainingPair | null {
  const { tokenIds, offsets } = data.definitions;
  const index = random.nextInteger(0, data.headwordIds.length - 1);
  const target = [{ tokenId: data.headwordIds[index] ?? 0, weight: 1 }];
  const definition = weighTokens(
    data,
    random,
    tokenIds.subarray(offsets[index], offsets[index + 1]),
    target,
  );
  return definition.length > 0 ? [target, definition] : null;
}

function sampleTargetPosition(data: TrainingData, random: SeededRandom): number {
  const { tokenIds } = data.corpus;
  for (;;) {
    const position = random.nextInteger(0, tokenIds.length - 1);
    const probability = data.targetProbabilities[tokenIds[position] ?? 0] ?? 0;
    if (random.nextFloat() < probability) return position;
  }
}

/** A word and the words around it in its paragraph. */
function sampleContextPair(data: TrainingData, random: SeededRandom): TrainingPair | null {
  const { tokenIds, offsets } = data.corpus;
  const position = sampleTargetPosition(data, random);
  const lineIndex = findTextIndex(data.corpus, position);
  const start = Math.max(offsets[lineIndex] ?? 0, position - CONTEXT_RADIUS);
  const end = Math.min(offsets[lineIndex + 1] ?? 0, position + CONTEXT_RADIUS + 1);
  const target = [{ tokenId: tokenIds[position] ?? 0, weight: 1 }];
  const context = weighTokens(data, random, tokenIds.subarray(start, end), target);
  return context.length >= MIN_CONTEXT_LENGTH ? [target, context] : null;
}

/** A passage and the passage that follows it. */
function samplePassagePair(data: TrainingData, random: SeededRandom): TrainingPair | null {
  const { tokenIds } = data.corpus;
  const spanLength = 2 * PASSAGE_LENGTH + random.nextInteger(0, MAX_PASSAGE_GAP);
  const start = random.nextInteger(0, tokenIds.length - spanLength);
  const span = tokenIds.subarray(start, start + spanLength);
  const first = weighTokens(data, random, span.subarray(0, PASSAGE_LENGTH), []);
  const second = weighTokens(data, random, span.subarray(-PASSAGE_LENGTH), first);
  return Math.min(first.length, second.length) >= MIN_CONTEXT_LENGTH ? [first, second] : null;
}

function sampleWordPair(data: TrainingData, random: SeededRandom): TrainingPair | null {
  const isDefinition = random.nextFloat() < DEFINITION_PAIR_PROBABILITY;
  return isDefinition ? sampleDefinitionPair(data, random) : sampleContextPair(data, random);
}

/** A batch never mixes words and passages on its first side: they are too easy to tell apart. */
export function sampleBatch(data: TrainingData, random: SeededRandom): TrainingPair[] {
  const samplePair =
    random.nextFloat() < PASSAGE_BATCH_PROBABILITY ? samplePassagePair : sampleWordPair;
  const pairs: TrainingPair[] = [];
  while (pairs.length < BATCH_SIZE) {
    const pair = samplePair(data, random);
    if (pair) pairs.push(pair);
  }
  return pairs;
}
