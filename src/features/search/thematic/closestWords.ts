import { getBundledVocabulary } from '@/domain/embedding/bundledVocabulary';
import { tokenizeText } from '@/domain/embedding/tokenizer';
import { computeDotProduct, computeNorm } from '@/domain/embedding/vectors';
import type { AnnotationWithBook } from '@/domain/records';
import type { TextRange } from '@/domain/searchText';
import type { EmbeddingModel } from '@/services/EmbeddingModel';
import { embedTokens } from '@/services/embedText';

import { calibrateCosine } from './calibration';
import type { RangeFinder } from '../highlights';

interface ScoredWord extends TextRange {
  /** The word's part in the dot product of the text and the query. */
  contribution: number;
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’-][\p{L}\p{M}\p{N}]+)*/gu;
const MAX_DISTINCT_WORD_COUNT = 3;
/** A little under the threshold of a result, which several weak words can pass together. */
const MIN_WORD_SIMILARITY = 0.32;
const MIN_SHARE_OF_BEST_CONTRIBUTION = 0.4;

function selectClosestWords(words: ScoredWord[]): TextRange[] {
  // Repeats of a word have the same contribution, so they count once and are all highlighted.
  const bestContributions = [...new Set(words.map((word) => word.contribution))]
    .sort((first, second) => second - first)
    .slice(0, MAX_DISTINCT_WORD_COUNT);
  const minContribution = Math.max(
    Math.min(...bestContributions),
    Math.max(...bestContributions) * MIN_SHARE_OF_BEST_CONTRIBUTION,
  );
  return words
    .filter((word) => word.contribution >= minContribution)
    .map(({ start, end }) => ({ start, end }));
}

/** Returns a function that finds the words closest to `query` in any one of `texts`. */
export async function createClosestWordFinder(
  model: EmbeddingModel,
  query: Float32Array,
  texts: string[],
): Promise<RangeFinder> {
  const vocabulary = getBundledVocabulary();
  const vectorsByTokenId = await embedTokens(model, tokenizeText(texts.join(' '), vocabulary));

  function computeContribution(tokenId: number): number {
    const vector = vectorsByTokenId.get(tokenId);
    if (!vector) return 0;
    const contribution = computeDotProduct(query, vector);
    const similarity = calibrateCosine(contribution / computeNorm(vector));
    return similarity >= MIN_WORD_SIMILARITY ? contribution : 0;
  }

  const contributionsByWord = new Map<string, number>();
  function getWordContribution(word: string): number {
    const contribution =
      contributionsByWord.get(word) ??
      Math.max(0, ...tokenizeText(word, vocabulary).map(computeContribution));
    contributionsByWord.set(word, contribution);
    return contribution;
  }

  return (text) => {
    const words = Array.from(text.matchAll(WORD_PATTERN), (match) => ({
      start: match.index,
      end: match.index + match[0].length,
      contribution: getWordContribution(match[0]),
    }));
    return selectClosestWords(words.filter((word) => word.contribution > 0));
  };
}

/** The fields that make up the embedding of a note or quote. */
export function listPassageTexts({ annotation }: AnnotationWithBook): string[] {
  const comment = annotation.type === 'quote' ? annotation.comment : null;
  return [annotation.text, comment ?? '', ...annotation.tags];
}
