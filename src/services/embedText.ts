import { splitIntoChunks } from '@/domain/collections';
import { getBundledVocabulary } from '@/domain/embedding/bundledVocabulary';
import { EMBEDDING_LENGTH, MODEL_INPUT_LENGTH } from '@/domain/embedding/modelShape';
import { tokenizeText } from '@/domain/embedding/tokenizer';
import { addScaledVector, normalizeVector } from '@/domain/embedding/vectors';

import type { EmbeddingModel } from './EmbeddingModel';

function createModelInput(tokenIds: number[]): Int32Array<ArrayBuffer> {
  // The rest of the input stays 0, the padding token, whose vector is zero.
  const input = new Int32Array(MODEL_INPUT_LENGTH);
  input.set(tokenIds);
  return input;
}

/** Returns the unit-length embedding of all of `text`, or null when it has no known word. */
export async function embedText(model: EmbeddingModel, text: string): Promise<Float32Array | null> {
  const tokenIds = tokenizeText(text, getBundledVocabulary());
  if (tokenIds.length === 0) return null;

  const sum = new Float32Array(EMBEDDING_LENGTH);
  for (const chunk of splitIntoChunks(tokenIds, MODEL_INPUT_LENGTH)) {
    addScaledVector(sum, await model.run(createModelInput(chunk), 'sum'));
  }
  return normalizeVector(sum);
}

/** Returns the vector of each token. Its norm is the token's weight in an embedding. */
export async function embedTokens(
  model: EmbeddingModel,
  tokenIds: number[],
): Promise<Map<number, Float32Array>> {
  const vectorsByTokenId = new Map<number, Float32Array>();
  for (const chunk of splitIntoChunks([...new Set(tokenIds)], MODEL_INPUT_LENGTH)) {
    const vectors = await model.run(createModelInput(chunk), 'tokenVectors');
    chunk.forEach((tokenId, index) => {
      const start = index * EMBEDDING_LENGTH;
      vectorsByTokenId.set(tokenId, vectors.subarray(start, start + EMBEDDING_LENGTH));
    });
  }
  return vectorsByTokenId;
}
