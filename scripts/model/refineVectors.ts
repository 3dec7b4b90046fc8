import { tokenizeText } from '@/domain/embedding/tokenizer';
import {
  addScaledVector,
  computeNorm,
  normalizeVector,
  scaleVector,
} from '@/domain/embedding/vectors';

import { computeFrequencyWeights } from './corpus';
import type { Lexicon } from './lexicon';
import { createMatrix, getRow, sumVectors, type Matrix } from './matrix';
import {
  ABSTRACT_NOUN_CATEGORIES,
  computeSenseShare,
  getRelatedSynsets,
  getSenseWeight,
  NOUN_CATEGORIES,
  type Sense,
  type Synset,
  type WordNet,
} from './wordnet';

interface TokenSources {
  wordNet: WordNet;
  lexicon: Lexicon;
  frequencies: Float32Array;
}

// How much of each direction is added to a token's own unit direction.
const DEFINITION_FACTOR = 0.2;
const SYNONYM_FACTOR = 0.35;
const NARROWER_TERM_FACTOR = 0.6;
const STEM_FACTOR = 1;

const GLOSS_SMOOTHING = 1e-3;
const TOKEN_SMOOTHING = 5e-4;
/** Training gives longer vectors to words that say more about their passage. */
const NORM_EXPONENT = 2;
const NOUN_BONUS = 0.7;
const ABSTRACT_NOUN_BONUS = 0.6;
/** Tokens outside WordNet are mostly names of characters, and function words. */
const WEIGHT_OUTSIDE_WORDNET = 0.5;
const PADDING_TOKEN_ID = 0;

function memoizeBySynset(compute: (synset: Synset) => Float32Array): typeof compute {
  const vectors = new Map<Synset, Float32Array>();
  return (synset) => {
    const vector = vectors.get(synset) ?? compute(synset);
    vectors.set(synset, vector);
    return vector;
  };
}

/** Returns each token's offset towards its definitions, its synonyms and the terms that it covers. */
function computeWordNetOffsets(
  directions: Matrix,
  { wordNet, lexicon, frequencies }: TokenSources,
): Matrix {
  const weights = computeFrequencyWeights(frequencies, GLOSS_SMOOTHING);
  const embedWords = (words: string[]): Float32Array => {
    const tokenIds = tokenizeText(words.join(' '), lexicon.vocabulary);
    return normalizeVector(
      sumVectors(
        tokenIds,
        (id) => getRow(directions, id),
        (id) => weights[id] ?? 0,
      ),
    );
  };
  const listMainWords = (synset: Synset): string[] => synset.words.slice(0, 3);
  const embedDefinition = memoizeBySynset((synset) =>
    embedWords([...listMainWords(synset), ...synset.gloss.split('"', 1)]),
  );
  const embedSynonyms = ({ synset }: Sense): Float32Array => {
    const neighbors = getRelatedSynsets(wordNet, synset, ['broader', 'associated']);
    return embedWords([...synset.words, ...synset.words, ...neighbors.flatMap(listMainWords)]);
  };
  const embedNarrowerTerms = ({ synset }: Sense): Float32Array => {
    const neighbors = getRelatedSynsets(wordNet, synset, ['narrower', 'associated']);
    return normalizeVector(sumVectors(neighbors, embedDefinition));
  };

  return lexicon.senses.map((senses) => {
    const definitions = normalizeVector(
      sumVectors(senses, ({ synset }) => embedDefinition(synset), getSenseWeight),
    );
    const synonyms = normalizeVector(sumVectors(senses, embedSynonyms, getSenseWeight));
    const narrowerTerms = normalizeVector(sumVectors(senses, embedNarrowerTerms, getSenseWeight));
    const offset = scaleVector(definitions, DEFINITION_FACTOR);
    addScaledVector(offset, synonyms, SYNONYM_FACTOR);
    addScaledVector(offset, narrowerTerms, NARROWER_TERM_FACTOR);
    return offset;
  });
}

/** Returns, for each token, the mean direction of the tokens that share its stem. */
function computeStemDirections(directions: Matrix, { lexicon, frequencies }: TokenSources): Matrix {
  const sums = createMatrix(directions.length);
  lexicon.stemIds.forEach((stemId, tokenId) => {
    addScaledVector(
      getRow(sums, stemId),
      getRow(directions, tokenId),
      Math.sqrt(frequencies[tokenId] ?? 0),
    );
  });
  return Array.from(lexicon.stemIds, (stemId) => normalizeVector(getRow(sums, stemId)));
}

function computeWordClassWeight(senses: Sense[]): number {
  if (senses.length === 0) return WEIGHT_OUTSIDE_WORDNET;
  return (
    (1 + NOUN_BONUS * computeSenseShare(senses, NOUN_CATEGORIES)) *
    (1 + ABSTRACT_NOUN_BONUS * computeSenseShare(senses, ABSTRACT_NOUN_CATEGORIES))
  );
}

/** Blends each vector with those of related words, and sets its norm to its weight in a text. */
export function refineVectors(trainedVectors: Matrix, sources: TokenSources): Matrix {
  const directions = trainedVectors.map((vector) => normalizeVector(vector.slice()));
  const wordNetOffsets = computeWordNetOffsets(directions, sources);
  const stemDirections = computeStemDirections(directions, sources);
  const frequencyWeights = computeFrequencyWeights(sources.frequencies, TOKEN_SMOOTHING);
  frequencyWeights[PADDING_TOKEN_ID] = 0;

  return sources.lexicon.senses.map((senses, tokenId) => {
    const vector = getRow(directions, tokenId).slice();
    addScaledVector(vector, getRow(wordNetOffsets, tokenId));
    addScaledVector(vector, getRow(stemDirections, tokenId), STEM_FACTOR);
    const weight =
      computeNorm(getRow(trainedVectors, tokenId)) ** NORM_EXPONENT *
      (frequencyWeights[tokenId] ?? 0) *
      computeWordClassWeight(senses);
    return scaleVector(normalizeVector(vector), weight);
  });
}
