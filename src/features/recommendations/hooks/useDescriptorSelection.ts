import { z } from 'zod';

import type { DescriptorKey } from '@/domain/recommendations/descriptors';
import {
  descriptorKeySchema,
  type WeightedDescriptor,
} from '@/domain/recommendations/recommendationSchemas';
import { definePersistedStore, usePersistedStore } from '@/stores/persistedStore';

const selectionStore = definePersistedStore(
  'descriptorSelection',
  z.object({ excludedKeys: z.array(descriptorKeySchema) }),
  { excludedKeys: [] },
);

interface DescriptorSelection {
  /** The descriptors that a request sends. */
  selectedDescriptors: WeightedDescriptor[];
  toggleDescriptor: (key: DescriptorKey) => void;
}

/** Applies the reader's stored exclusions to the portrait's `descriptors`. */
export function useDescriptorSelection(
  descriptors: readonly WeightedDescriptor[],
): DescriptorSelection {
  const [{ excludedKeys }, setState] = usePersistedStore(selectionStore);

  function toggleDescriptor(key: DescriptorKey): void {
    const otherKeys = excludedKeys.filter((excludedKey) => excludedKey !== key);
    setState({ excludedKeys: excludedKeys.includes(key) ? otherKeys : [...otherKeys, key] });
  }

  return {
    selectedDescriptors: descriptors.filter(({ key }) => !excludedKeys.includes(key)),
    toggleDescriptor,
  };
}
