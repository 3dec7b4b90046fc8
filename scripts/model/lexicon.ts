import { stemmer } from 'stemmer';

import { createVocabulary, splitWords, type Vocabulary } from '@/domain/embedding/tokenizer';

import { findAmericanSpelling, findLemma } from './lemmas';
import { getSenses, type Sense, type WordNet } from './wordnet';

export interface Lexicon {
  /** The space-separated words of each token, most frequent token first. Token 0 is padding. */
  wordLists: string[];
  vocabulary: Vocabulary;
  /** Tokens with one Porter stem, such as happy and happiness, have one stem id. */
  stemIds: Int32Array;
  /** The WordNet senses of each token. */
  senses: Sense[][];
}

const MAX_TOKEN_COUNT = 48_000;
const MIN_COUNT_IN_WORDNET = 3;
const MIN_COUNT_OUTSIDE_WORDNET = 40;
const MIN_COUNT_OF_COMPOUND = 20;
/** WordNet is ignored for the most frequent words: "in" is not an inch, nor "his" a plural. */
const FUNCTION_WORD_COUNT = 60;

function addCount(counts: Map<string, number>, word: string, count: number): void {
  counts.set(word, (counts.get(word) ?? 0) + count);
}

function countWords(lines: string[], wordNet: WordNet): Map<string, number> {
  const rawCounts = new Map<string, number>();
  for (const line of lines) {
    for (const word of splitWords(line)) addCount(rawCounts, word, 1);
  }
  const counts = new Map<string, number>();
  for (const [word, count] of rawCounts) {
    const isKeptWhole = count >= MIN_COUNT_OF_COMPOUND && getSenses(wordNet, word).length > 0;
    for (const part of isKeptWhole ? [word] : word.split('-')) addCount(counts, part, count);
  }
  return counts;
}

interface WordGroup {
  lemma: string;
  words: string[];
  count: number;
}

function groupWordsByLemma(counts: Map<string, number>, wordNet: WordNet): WordGroup[] {
  const groups = new Map<string, WordGroup>();
  const rankedCounts = [...counts]
    .filter(([word]) => /^[a-z]/.test(word))
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
  rankedCounts.forEach(([word, count], rank) => {
    const lemma =
      rank < FUNCTION_WORD_COUNT ? word : findAmericanSpelling(wordNet, findLemma(wordNet, word));
    const group = groups.get(lemma) ?? { lemma, words: [], count: 0 };
    group.words.push(word);
    group.count += count;
    groups.set(lemma, group);
  });
  return [...groups.values()];
}

/** Chooses the model's tokens. Inflections and spellings of one word share a token. */
export function buildLexicon(lines: string[], wordNet: WordNet): Lexicon {
  const groups = groupWordsByLemma(countWords(lines, wordNet), wordNet)
    .filter(({ lemma, count }) => {
      const isInWordNet = getSenses(wordNet, lemma).length > 0;
      return count >= (isInWordNet ? MIN_COUNT_IN_WORDNET : MIN_COUNT_OUTSIDE_WORDNET);
    })
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_TOKEN_COUNT - 1);
  const wordLists = ['', ...groups.map((group) => group.words.join(' '))];
  const stems = ['', ...groups.map((group) => stemmer(group.lemma.replaceAll('-', '')))];
  const stemIdByStem = new Map(stems.map((stem, index) => [stem, index]));
  return {
    wordLists,
    vocabulary: createVocabulary(wordLists),
    stemIds: Int32Array.from(stems, (stem) => stemIdByStem.get(stem) ?? 0),
    senses: wordLists.map((wordList, tokenId) =>
      tokenId <= FUNCTION_WORD_COUNT
        ? []
        : wordList.split(' ').flatMap((word) => getSenses(wordNet, word)),
    ),
  };
}
