import { findAmericanSpelling, findLemma } from './lemmas';
import type { PartOfSpeech, WordNet } from './wordnet';

function buildWordNet(
  entries: [words: string[], partOfSpeech: PartOfSpeech, tagCount: number][],
): WordNet {
  const sensesByWord: WordNet['sensesByWord'] = new Map();
  for (const [words, partOfSpeech, tagCount] of entries) {
    const synset = { id: words.join(), partOfSpeech, category: 0, words, gloss: '', pointers: [] };
    words.forEach((word) => sensesByWord.set(word, [{ synset, senseNumber: 1, tagCount }]));
  }
  return { synsetsById: new Map(), sensesByWord };
}

const wordNet = buildWordNet([
  [['rule'], 'verb', 5],
  [['stop'], 'verb', 5],
  [['even'], 'verb', 1],
  [['evening'], 'noun', 50],
  [['honor', 'honour'], 'noun', 5],
  [['tour'], 'noun', 5],
  [['tor'], 'noun', 0],
]);

it.each([
  ['ruled', 'rule'],
  ['stopping', 'stop'],
  ['evening', 'evening'],
])('finds that the lemma of %s is %s', (word, expectedLemma) => {
  expect(findLemma(wordNet, word)).toBe(expectedLemma);
});

it.each([
  ['honour', 'honor'],
  ['tour', 'tour'],
])('finds that the American spelling of %s is %s', (word, expectedSpelling) => {
  expect(findAmericanSpelling(wordNet, word)).toBe(expectedSpelling);
});
