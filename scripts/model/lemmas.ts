import { getSenses, type PartOfSpeech, type WordNet } from './wordnet';

interface InflectionRule {
  suffix: string;
  replacements: string[];
  partsOfSpeech: PartOfSpeech[];
}

const INFLECTION_RULES: InflectionRule[] = [
  { suffix: 's', replacements: [''], partsOfSpeech: ['noun', 'verb'] },
  { suffix: 'es', replacements: [''], partsOfSpeech: ['noun', 'verb'] },
  { suffix: 'ies', replacements: ['y'], partsOfSpeech: ['noun', 'verb'] },
  { suffix: 'men', replacements: ['man'], partsOfSpeech: ['noun'] },
  { suffix: 'ed', replacements: ['', 'e'], partsOfSpeech: ['verb'] },
  { suffix: 'ing', replacements: ['', 'e'], partsOfSpeech: ['verb'] },
  { suffix: 'ied', replacements: ['y'], partsOfSpeech: ['verb'] },
  { suffix: 'er', replacements: ['', 'e'], partsOfSpeech: ['adj'] },
  { suffix: 'est', replacements: ['', 'e'], partsOfSpeech: ['adj'] },
  { suffix: 'ier', replacements: ['y'], partsOfSpeech: ['adj'] },
  { suffix: 'iest', replacements: ['y'], partsOfSpeech: ['adj'] },
];

const AMERICAN_SPELLINGS: [RegExp, string][] = [
  [/our/, 'or'],
  [/([iy])s(e|ed|ing|ation)$/, '$1z$2'],
  [/re$/, 'er'],
  [/ence$/, 'ense'],
  [/[ao]e/, 'e'],
  [/ll/, 'l'],
];

const MIN_LEMMA_LENGTH = 3;

/** Estimates how common `word` is as a dictionary form: its sense count plus their tag counts. */
function getSenseMass(wordNet: WordNet, word: string, partsOfSpeech?: PartOfSpeech[]): number {
  return getSenses(wordNet, word)
    .filter((sense) => partsOfSpeech?.includes(sense.synset.partOfSpeech) ?? true)
    .reduce((mass, sense) => mass + sense.tagCount + 1, 0);
}

function applyRule(word: string, { suffix, replacements }: InflectionRule): string[] {
  if (!word.endsWith(suffix)) return [];
  const stem = word.slice(0, -suffix.length);
  const candidates = replacements.map((replacement) => stem + replacement);
  const hasDoubledLetter = suffix !== 's' && stem.at(-1) === stem.at(-2);
  if (hasDoubledLetter) candidates.push(stem.slice(0, -1));
  return candidates.filter((candidate) => candidate.length >= MIN_LEMMA_LENGTH);
}

/** Returns the dictionary form of `word`, or `word` itself when that is the more common entry. */
export function findLemma(wordNet: WordNet, word: string): string {
  if (word.endsWith('ss')) return word;
  let best = { lemma: word, mass: getSenseMass(wordNet, word) };
  for (const rule of INFLECTION_RULES) {
    for (const lemma of applyRule(word, rule)) {
      const mass = getSenseMass(wordNet, lemma, rule.partsOfSpeech);
      if (mass > best.mass) best = { lemma, mass };
    }
  }
  return best.lemma;
}

/** Returns the American spelling of `word` when every sense of `word` lists it, else `word`. */
export function findAmericanSpelling(wordNet: WordNet, word: string): string {
  const senses = getSenses(wordNet, word);
  if (senses.length === 0) return word;
  const spelling = AMERICAN_SPELLINGS.map(([pattern, replacement]) =>
    word.replace(pattern, replacement),
  )
    .filter((candidate) => candidate !== word)
    .find((candidate) => senses.every((sense) => sense.synset.words.includes(candidate)));
  return spelling ?? word;
}
