import { splitIntoChunks } from '@/domain/collections';
import { getBundledVocabulary } from '@/domain/embedding/bundledVocabulary';
import { computeDotProduct } from '@/domain/embedding/vectors';
import type { DescriptorKey } from '@/domain/recommendations/descriptors';
import { yieldToEventLoop } from '@/domain/scheduling';
import type { EmbeddingModel } from '@/services/EmbeddingModel';
import { embedText } from '@/services/embedText';

import { AMBIGUOUS_ALIASES, DESCRIPTOR_ALIASES } from './descriptorAliases';
import { removeGenericWords, splitLabelWords } from './labelWords';

const MIN_DESCRIPTOR_SIMILARITY = 0.4;

const ALIAS_BATCH_SIZE = 100;

interface AliasVector {
  key: DescriptorKey;
  vector: Float32Array;
}

interface ModelCache {
  aliasVectors: AliasVector[];
  keysByLabel: Map<string, DescriptorKey | null>;
}

const cachesByModel = new WeakMap<EmbeddingModel, ModelCache>();

async function createCache(model: EmbeddingModel): Promise<ModelCache> {
  const cache: ModelCache = { aliasVectors: [], keysByLabel: new Map() };
  // The model sums word vectors, so a phrase such as "black comedy" would match on either word.
  const oneWordAliases = DESCRIPTOR_ALIASES.filter(
    ({ text }) => splitLabelWords(text).length === 1 && !AMBIGUOUS_ALIASES.has(text),
  );
  for (const aliases of splitIntoChunks(oneWordAliases, ALIAS_BATCH_SIZE)) {
    for (const { key, text } of aliases) {
      const vector = await embedText(model, text);
      if (vector) cache.aliasVectors.push({ key, vector });
    }
    await yieldToEventLoop();
  }
  cachesByModel.set(model, cache);
  return cache;
}

function findNearestKey(
  labelVector: Float32Array,
  aliasVectors: readonly AliasVector[],
): DescriptorKey | null {
  let nearestKey: DescriptorKey | null = null;
  let maxSimilarity = -Infinity;
  for (const { key, vector } of aliasVectors) {
    const similarity = computeDotProduct(labelVector, vector);
    if (similarity > maxSimilarity) {
      nearestKey = key;
      maxSimilarity = similarity;
    }
  }
  return maxSimilarity >= MIN_DESCRIPTOR_SIMILARITY ? nearestKey : null;
}

/**
 * Finds the descriptor of the one-word alias most similar to `label`, or null when none reaches
 * MIN_DESCRIPTOR_SIMILARITY or `label` has an unknown word. Rejects when the model cannot run.
 */
export async function findNearestDescriptor(
  model: EmbeddingModel,
  label: string,
): Promise<DescriptorKey | null> {
  // The model skips an unknown word, so "riftwar cycle" would be read as "cycle".
  const words = removeGenericWords(splitLabelWords(label));
  if (!words.every((word) => getBundledVocabulary().has(word))) return null;

  const { aliasVectors, keysByLabel } = cachesByModel.get(model) ?? (await createCache(model));
  const cachedKey = keysByLabel.get(label);
  if (cachedKey !== undefined) return cachedKey;

  await yieldToEventLoop();
  const labelVector = await embedText(model, words.join(' '));
  const key = labelVector && findNearestKey(labelVector, aliasVectors);
  keysByLabel.set(label, key);
  return key;
}
