import fc from 'fast-check';

import {
  MAX_QUERY_LENGTH,
  MAX_QUERY_TERM_COUNT,
  parseSearchQuery,
  tokenizeSearchText,
} from './searchText';

describe('tokenizeSearchText', () => {
  it.each([
    ['Éloge de l’ombre', ['eloge', 'de', 'l', 'ombre']],
    ['Søren Łukasz Straße Œuvre', ['soren', 'lukasz', 'strasse', 'oeuvre']],
    ['ﬁnal ＷＩＤＥ', ['final', 'wide']],
    ['Ёлка', ['елка']],
    ['ΛΌΓΟΣ λόγος', ['λογοσ', 'λογοσ']],
    ['שָׁלוֹם', ['שלום']],
    ['كِتَاب', ['كتاب']],
  ])('folds %s', (text, expectedTokens) => {
    expect(tokenizeSearchText(text)).toEqual(expectedTokens);
  });

  it('keeps Devanagari vowel signs in their word', () => {
    expect(tokenizeSearchText('किताब घर')).toEqual(['किताब', 'घर']);
  });

  it('makes each letter of an unspaced script a token', () => {
    expect(tokenizeSearchText('读Kindle书')).toEqual(['读', 'kindle', '书']);
  });

  it('joins a word that has a soft hyphen', () => {
    expect(tokenizeSearchText('note\u00ADbook')).toEqual(['notebook']);
  });

  it('returns only letters, marks and digits for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) =>
        tokenizeSearchText(text).every((token) => /^[\p{L}\p{M}\p{N}]+$/u.test(token)),
      ),
    );
  });
});

describe('parseSearchQuery', () => {
  it('makes each word a prefix', () => {
    expect(parseSearchQuery('Salt  reg')).toEqual([
      { tokens: ['salt'], isPrefix: true },
      { tokens: ['reg'], isPrefix: true },
    ]);
  });

  it('keeps the parts of a hyphenated word in one term', () => {
    expect(parseSearchQuery('self-know')).toEqual([{ tokens: ['self', 'know'], isPrefix: true }]);
  });

  it.each(['"the sea"', '“the sea”', '„the sea“', '«the sea»'])('makes %s exact', (query) => {
    expect(parseSearchQuery(query)).toEqual([{ tokens: ['the', 'sea'], isPrefix: false }]);
  });

  it('treats a phrase without its closing quotation mark as a prefix', () => {
    expect(parseSearchQuery('"the se')).toEqual([{ tokens: ['the', 'se'], isPrefix: true }]);
  });

  it('returns no terms for punctuation', () => {
    expect(parseSearchQuery('* "" - (')).toEqual([]);
  });

  it('ignores terms past MAX_QUERY_TERM_COUNT', () => {
    expect(parseSearchQuery('a '.repeat(100))).toHaveLength(MAX_QUERY_TERM_COUNT);
  });

  it('ignores text past MAX_QUERY_LENGTH', () => {
    expect(parseSearchQuery('书'.repeat(10_000))[0]?.tokens).toHaveLength(MAX_QUERY_LENGTH);
  });
});
