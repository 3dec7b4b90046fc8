import { foldText } from '../text';

/** Maps each known word to its token id. Forms of one word, such as rule and ruled, share an id. */
export type Vocabulary = ReadonlyMap<string, number>;

const WORD_PATTERN = /[a-z0-9]+(?:['-][a-z0-9]+)*/g;
const CLITIC_SUFFIX = /'(?:s|d|ll|re|ve|m)$/;

/** Splits `text` into lower-case words without accents. The trainer and the app both use it. */
export function splitWords(text: string): string[] {
  const normalizedText = foldText(text).replaceAll('\u2019', "'");
  return (normalizedText.match(WORD_PATTERN) ?? []).flatMap(expandContraction);
}

function expandContraction(word: string): string | string[] {
  if (!word.includes("'")) return word;
  if (word.endsWith("n't")) return 'not';
  return word.replace(CLITIC_SUFFIX, '').split("'");
}

/** Returns the ids of the known words. An unknown hyphenated word is looked up by its parts. */
export function tokenizeText(text: string, vocabulary: Vocabulary): number[] {
  const tokenIds: number[] = [];
  for (const word of splitWords(text)) {
    for (const part of vocabulary.has(word) ? [word] : word.split('-')) {
      const tokenId = vocabulary.get(part);
      if (tokenId !== undefined) tokenIds.push(tokenId);
    }
  }
  return tokenIds;
}

/** `wordLists[tokenId]` holds the space-separated words of that token. */
export function createVocabulary(wordLists: readonly string[]): Vocabulary {
  const vocabulary = new Map<string, number>();
  wordLists.forEach((wordList, tokenId) => {
    for (const word of wordList.split(' ')) vocabulary.set(word, tokenId);
  });
  return vocabulary;
}
