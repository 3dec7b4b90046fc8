import {
  addScaledVector,
  computeDotProduct,
  computeNorm,
  scaleVector,
} from '@/domain/embedding/vectors';

import { createMatrix, getRow, type Matrix } from './matrix';
import type { TrainingPair, WeightedToken } from './sampleBatch';

export interface ModelParameters {
  tokenVectors: Matrix;
  /** Adagrad's sum of squared gradient norms, by token id. */
  squaredGradientSums: Float32Array;
}

interface EncodedText {
  tokens: WeightedToken[];
  /** The weighted sum of the token vectors, divided by `norm`. */
  embedding: Float32Array;
  norm: number;
  gradient: Float32Array;
  /** The softmax denominator over the texts on the other side of the batch. */
  exponentialSum: number;
}

const INVERSE_TEMPERATURE = 14;
/** A pair whose loss gradient is smaller contributes too little to be worth its time. */
const MIN_PAIR_GRADIENT = 0.005;

function encodeTexts(tokenVectors: Matrix, texts: WeightedToken[][]): EncodedText[] {
  const embeddings = createMatrix(texts.length);
  const gradients = createMatrix(texts.length);
  return texts.map((tokens, index) => {
    const embedding = getRow(embeddings, index);
    for (const { tokenId, weight } of tokens) {
      addScaledVector(embedding, getRow(tokenVectors, tokenId), weight);
    }
    const norm = computeNorm(embedding);
    scaleVector(embedding, 1 / norm);
    return { tokens, embedding, norm, gradient: getRow(gradients, index), exponentialSum: 0 };
  });
}

/** The loss is the softmax cross-entropy of finding each text's partner, in both directions. */
function accumulateGradients(firstTexts: EncodedText[], secondTexts: EncodedText[]): void {
  const exponentials = createMatrix(firstTexts.length, secondTexts.length);
  firstTexts.forEach((first, row) => {
    secondTexts.forEach((second, column) => {
      const cosine = computeDotProduct(first.embedding, second.embedding);
      const exponential = Math.exp(INVERSE_TEMPERATURE * cosine);
      getRow(exponentials, row)[column] = exponential;
      first.exponentialSum += exponential;
      second.exponentialSum += exponential;
    });
  });
  firstTexts.forEach((first, row) => {
    secondTexts.forEach((second, column) => {
      const exponential = getRow(exponentials, row)[column] ?? 0;
      const probabilitySum =
        exponential / first.exponentialSum + exponential / second.exponentialSum;
      const pairGradient = row === column ? probabilitySum - 2 : probabilitySum;
      if (Math.abs(pairGradient) < MIN_PAIR_GRADIENT) return;
      addScaledVector(first.gradient, second.embedding, pairGradient);
      addScaledVector(second.gradient, first.embedding, pairGradient);
    });
  });
}

function applyGradient(parameters: ModelParameters, text: EncodedText, learningRate: number): void {
  const { tokenVectors, squaredGradientSums } = parameters;
  const { tokens, embedding, norm, gradient } = text;
  // Backpropagates through the division by the norm.
  addScaledVector(gradient, embedding, -computeDotProduct(gradient, embedding));
  scaleVector(gradient, 1 / norm);

  const squaredNorm = computeDotProduct(gradient, gradient);
  for (const { tokenId, weight } of tokens) {
    const squaredSum = (squaredGradientSums[tokenId] ?? 0) + squaredNorm * weight ** 2;
    squaredGradientSums[tokenId] = squaredSum;
    const stepSize = (learningRate * weight) / Math.sqrt(squaredSum);
    addScaledVector(getRow(tokenVectors, tokenId), gradient, -stepSize);
  }
}

/** One Adagrad step that moves the texts of each pair together and those of other pairs apart. */
export function trainBatch(
  parameters: ModelParameters,
  pairs: TrainingPair[],
  learningRate: number,
): void {
  const firstTexts = encodeTexts(
    parameters.tokenVectors,
    pairs.map(([first]) => first),
  );
  const secondTexts = encodeTexts(
    parameters.tokenVectors,
    pairs.map(([, second]) => second),
  );
  accumulateGradients(firstTexts, secondTexts);
  for (const text of [...firstTexts, ...secondTexts]) applyGradient(parameters, text, learningRate);
}
