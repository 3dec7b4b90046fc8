import type { DescriptorKey } from '@/domain/recommendations/descriptors';
import type { EmbeddingModel } from '@/services/EmbeddingModel';

import { findExactDescriptor } from './findExactDescriptor';
import { findNearestDescriptor } from './findNearestDescriptor';
import { isHousekeepingLabel } from './labelWords';

/** Maps a tag or theme to its descriptor. With a null `model`, only exact aliases map. */
export async function mapLabel(
  model: EmbeddingModel | null,
  label: string,
): Promise<DescriptorKey | null> {
  const exactKey = findExactDescriptor(label);
  if (exactKey !== null) return exactKey;
  if (model === null || isHousekeepingLabel(label)) return null;
  return findNearestDescriptor(model, label);
}
