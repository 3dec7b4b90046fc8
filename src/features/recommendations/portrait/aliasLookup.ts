import type { DescriptorKey } from '@/domain/recommendations/descriptors';

import { AMBIGUOUS_ALIASES, DESCRIPTOR_ALIASES } from './descriptorAliases';
import {
  removeGenericWords,
  removeNonTopicPhrases,
  removeNonTopicWords,
  splitLabelWords,
} from './labelWords';

/** Their singulars, such as "library" and "new", name no topic. */
const PLURAL_ONLY_ALIASES = new Set(['libraries', 'news']);

// Built on first use, to keep it out of the app's start-up.
let keysByAlias: Map<string, DescriptorKey> | undefined;

/** Removes differences of word spacing and of a regular plural. */
function createAliasKey(words: readonly string[]): string {
  const text = words.join('');
  return PLURAL_ONLY_ALIASES.has(text) ? text : text.replace(/ies?$/, 'y').replace(/s$/, '');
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

/** Finds the descriptor that `label` names: "Sci-Fi", "scifi", "classic sci-fi to read". */
export function findExactDescriptor(label: string): DescriptorKey | null {
  const words = splitLabelWords(label);
  const contentWords = removeNonTopicWords(words);
  return (
    findAlias(words) ??
    findAlias(contentWords) ??
    findPhraseAlias(removeNonTopicPhrases(words)) ??
    findAlias(removeGenericWords(contentWords))
  );
}

/** A compound is a kind of its last word: "product design" is design. */
export function findLastWordDescriptor(label: string): DescriptorKey | null {
  const lastWord = removeGenericWords(removeNonTopicWords(splitLabelWords(label))).at(-1);
  return lastWord === undefined || AMBIGUOUS_ALIASES.has(lastWord) ? null : findAlias([lastWord]);
}
