import fc from 'fast-check';

import { createVocabulary, splitWords, tokenizeText } from './tokenizer';

describe('splitWords', () => {
  it.each([
    ['lower-cases and drops punctuation', 'The King, ruled!', ['the', 'king', 'ruled']],
    ['removes accents', 'naïve café', ['naive', 'cafe']],
    ['turns a negative contraction into "not"', 'She doesn’t', ['she', 'not']],
    ['drops a possessive', "the king's fear", ['the', 'king', 'fear']],
    ['drops single quotation marks', "'silence'", ['silence']],
    ['keeps a hyphenated word whole', 'self-knowledge', ['self-knowledge']],
    ['splits at a dash', 'love—and--loss', ['love', 'and', 'loss']],
    ['finds no word in another script', '孤独 одиночество', []],
  ])('%s', (_title, text, expectedWords) => {
    expect(splitWords(text)).toEqual(expectedWords);
  });

  it('is idempotent for any text', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const words = splitWords(text);
        expect(splitWords(words.join(' '))).toEqual(words);
      }),
    );
  });
});

describe('tokenizeText', () => {
  const vocabulary = createVocabulary(['', 'rule ruled', 'self', 'self-rule', 'doubt']);

  it('gives the forms of one word the same id', () => {
    expect(tokenizeText('rule ruled', vocabulary)).toEqual([1, 1]);
  });

  it('skips an unknown word', () => {
    expect(tokenizeText('constructor doubt', vocabulary)).toEqual([4]);
  });

  it('looks a known hyphenated word up whole', () => {
    expect(tokenizeText('self-rule', vocabulary)).toEqual([3]);
  });

  it('looks an unknown hyphenated word up by its parts', () => {
    expect(tokenizeText('self-doubt', vocabulary)).toEqual([2, 4]);
  });
});
