import type { DescriptorKey } from '@/domain/recommendations/descriptors';
import type { EmbeddingModel } from '@/services/EmbeddingModel';

import { findExactDescriptor, findLastWordDescriptor } from './aliasLookup';
import { findNearestDescriptor } from './findNearestDescriptor';
import { isNonTopicLabel } from './labelWords';

/** Maps a tag or theme to its descriptor. With a null `model`, only aliases map. */
export async function mapLabel(
  model: EmbeddingModel | null,
  label: string,
): Promise<DescriptorKey | null> {
  const aliasKey = findExactDescriptor(label) ?? findLastWordDescriptor(label);
  if (aliasKey !== null) return aliasKey;
  if (model === null || isNonTopicLabel(label)) return null;
  return findNearestDescriptor(model, label);
}
