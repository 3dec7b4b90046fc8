import type { DescriptorKey } from '@/domain/recommendations/descriptors';

import { DESCRIPTOR_ALIASES } from './descriptorAliases';
import { removeGenericWords, removeHousekeepingWords, splitLabelWords } from './labelWords';

// Built on first use, to keep it out of the app's start-up.
let keysByAlias: Map<string, DescriptorKey> | undefined;

/** Removes differences of word spacing and of a regular plural. */
function createAliasKey(words: readonly string[]): string {
  return words.join('').replace(/ies?$/, 'y').replace(/s$/, '');
}

function findAlias(words: readonly string[]): DescriptorKey | null {
  keysByAlias ??= new Map(
    DESCRIPTOR_ALIASES.map(({ key, text }) => [createAliasKey(splitLabelWords(text)), key]),
  );
  return keysByAlias.get(createAliasKey(words)) ?? null;
}

/** Finds an alias of three or two words inside `words`: "classic science fiction novels". */
function findPhraseAlias(words: readonly string[]): DescriptorKey | null {
  for (const wordCount of [3, 2]) {
    for (let start = words.length - wordCount; start >= 0; start -= 1) {
      const key = findAlias(words.slice(start, start + wordCount));
      if (key) return key;
    }
  }
  return null;
}

/** A compound of two aliases, such as "historical romance", is a kind of the second. */
function findCompoundAlias(words: readonly string[]): DescriptorKey | null {
  for (let index = 1; index < words.length; index += 1) {
    const key = findAlias(words.slice(0, index)) && findAlias(words.slice(index));
    if (key) return key;
  }
  return null;
}

/** Finds the descriptor with an alias equal to `label`: "Sci-Fi", "scifi", "sci-fi books to read". */
export function findExactDescriptor(label: string): DescriptorKey | null {
  const words = splitLabelWords(label);
  const contentWords = removeHousekeepingWords(words);
  const topicWords = removeGenericWords(contentWords);
  return (
    findAlias(words) ??
    findAlias(contentWords) ??
    findPhraseAlias(contentWords) ??
    findAlias(topicWords) ??
    findCompoundAlias(topicWords)
  );
}
