import type { SeededRandom } from '@test/seededRandom';

import {
  computeFrequencies,
  computeFrequencyWeights,
  tokenizeTexts,
  type TokenizedTexts,
} from './corpus';
import type { Lexicon } from './lexicon';
import {
  ABSTRACT_NOUN_CATEGORIES,
  computeSenseShare,
  getRelatedSynsets,
  getSenseWeight,
  getSynsetText,
  type Synset,
  type WordNet,
} from './wordnet';

/** Everything that a worker thread samples from. The last four arrays are indexed by token id. */
export interface TrainingData {
  corpus: TokenizedTexts;
  /** Definition `index` describes the token `headwordIds[index]`. */
  definitions: TokenizedTexts;
  headwordIds: Int32Array;
  frequencies: Float32Array;
  stemIds: Int32Array;
  contextWeights: Float32Array;
  /** The probability that an occurrence of the token is accepted as a target. */
  targetProbabilities: Float32Array;
}

interface Definition {
  headwordId: number;
  text: string;
}

const MAX_DEFINITION_TOKEN_COUNT = 40;
const CONTEXT_SMOOTHING = 3e-4;
const TARGET_SUBSAMPLING_FREQUENCY = 1e-4;
/** Queries are mostly abstract nouns, so other words are targets this much less often. */
const CONCRETE_TARGET_RATIO = 0.1;
const WALKS_PER_SENSE_WEIGHT = 1.5;
const MAX_WALK_LENGTH = 3;

function walkToRelatedSynset(wordNet: WordNet, start: Synset, random: SeededRandom): Synset {
  let synset = start;
  for (let stepCount = random.nextInteger(1, MAX_WALK_LENGTH); stepCount > 0; stepCount--) {
    const neighbors = getRelatedSynsets(wordNet, synset, ['broader', 'narrower', 'associated']);
    if (neighbors.length > 0) synset = random.pickItem(neighbors);
  }
  return synset;
}

/** Pairs each token with its own synsets and nearby ones. Frequent senses appear more often. */
function listWordNetDefinitions(
  wordNet: WordNet,
  lexicon: Lexicon,
  random: SeededRandom,
): Definition[] {
  return lexicon.senses.flatMap((senses, headwordId) =>
    senses.flatMap((sense) => {
      const repeatCount = Math.round(Math.sqrt(sense.tagCount + 1));
      const walkCount = Math.round(WALKS_PER_SENSE_WEIGHT * getSenseWeight(sense));
      return [
        ...Array.from({ length: repeatCount }, () => sense.synset),
        ...Array.from({ length: walkCount }, () =>
          walkToRelatedSynset(wordNet, sense.synset, random),
        ),
      ].map((synset) => ({ headwordId, text: getSynsetText(synset) }));
    }),
  );
}

/** Reads the lines that have the form `headword: text`. */
function listReferenceDefinitions(referenceLines: string[], lexicon: Lexicon): Definition[] {
  return referenceLines.flatMap((line) => {
    const [, headword, text] = /^([\w-]+): (.+)/.exec(line) ?? [];
    const headwordId = headword && lexicon.vocabulary.get(headword.toLowerCase());
    return headwordId && text ? [{ headwordId, text }] : [];
  });
}

function computeTargetProbabilities(frequencies: Float32Array, lexicon: Lexicon): Float32Array {
  return frequencies.map((frequency, tokenId) => {
    const abstractShare = computeSenseShare(
      lexicon.senses[tokenId] ?? [],
      ABSTRACT_NOUN_CATEGORIES,
    );
    const subsampling = Math.min(1, Math.sqrt(TARGET_SUBSAMPLING_FREQUENCY / frequency));
    return subsampling * (CONCRETE_TARGET_RATIO + (1 - CONCRETE_TARGET_RATIO) * abstractShare);
  });
}

interface TrainingSources {
  lines: string[];
  referenceLines: string[];
  wordNet: WordNet;
  lexicon: Lexicon;
}

export function buildTrainingData(
  { lines, referenceLines, wordNet, lexicon }: TrainingSources,
  random: SeededRandom,
): TrainingData {
  const corpus = tokenizeTexts(lines, lexicon.vocabulary);
  const frequencies = computeFrequencies(corpus, lexicon.wordLists.length);
  const definitions = [
    ...listWordNetDefinitions(wordNet, lexicon, random),
    ...listReferenceDefinitions(referenceLines, lexicon),
  ];
  const definitionTexts = definitions.map(({ text }) => text);
  return {
    corpus,
    definitions: tokenizeTexts(definitionTexts, lexicon.vocabulary, MAX_DEFINITION_TOKEN_COUNT),
    headwordIds: Int32Array.from(definitions, ({ headwordId }) => headwordId),
    frequencies,
    stemIds: lexicon.stemIds,
    contextWeights: computeFrequencyWeights(frequencies, CONTEXT_SMOOTHING),
    targetProbabilities: computeTargetProbabilities(frequencies, lexicon),
  };
}
