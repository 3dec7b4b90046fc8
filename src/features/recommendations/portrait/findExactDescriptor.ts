import type { DescriptorKey } from '@/domain/recommendations/descriptors';

import { DESCRIPTOR_ALIASES } from './descriptorAliases';
import { removeGenericWords, removeHousekeepingWords, splitLabelWords } from './labelWords';

// Built on first use, to keep it out of the app's start-up.
let keysByAlias: Map<string, DescriptorKey> | undefined;

function findAlias(words: readonly string[]): DescriptorKey | undefined {
  keysByAlias ??= new Map(
    DESCRIPTOR_ALIASES.map(({ key, text }) => [splitLabelWords(text).join(''), key]),
  );
  return keysByAlias.get(words.join(''));
}

/** Finds the descriptor with an alias equal to `label`: "Sci-Fi", "scifi", "sci-fi books to read". */
export function findExactDescriptor(label: string): DescriptorKey | null {
  const words = splitLabelWords(label);
  const topicWords = removeHousekeepingWords(words);
  return (
    findAlias(words) ?? findAlias(topicWords) ?? findAlias(removeGenericWords(topicWords)) ?? null
  );
}
