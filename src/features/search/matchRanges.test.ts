import fc from 'fast-check';

import { findMatches } from '@/database/searchRepository';
import { parseSearchQuery } from '@/domain/searchText';
import { foldText } from '@/domain/text';
import { buildNote } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';
import { multilingualQuery, multilingualText } from '@test/searchArbitraries';

import { findMatchRanges } from './matchRanges';

function listHighlights(text: string, query: string) {
  const ranges = findMatchRanges(text, parseSearchQuery(query));
  return ranges.map(({ start, end }) => text.slice(start, end));
}

describe('findMatchRanges', () => {
  it.each([
    ['The Power of habit', 'pow', 'Power'],
    ['Straße … ﬁnal Œuvre', 'oeuv', 'Œuvre'],
    ['un cafe\u0301 noir', 'café', 'cafe\u0301'],
    ['😀 Ёлка в лесу', 'елка', 'Ёлка'],
    ['ὁ ΛΌΓΟΣ ἦν', 'λογος', 'ΛΌΓΟΣ'],
    ['هذا كِتَابٌ جميل', 'كتاب', 'كِتَابٌ'],
    ['יש שָׁלוֹם כאן', 'שלום', 'שָׁלוֹם'],
    ['यह किताब है', 'किता', 'किताब'],
    ['我喜欢读书和写字', '读书', '读书'],
    ['あのｶﾞｯｺｳです', 'ガッコウ', 'ｶﾞｯｺｳ'],
    ['ฉันอ่านหนังสือทุกวัน', 'หนังสือ', 'หนังสือ'],
    ['나는 한국어를 읽는다', '한구', '한국어를'],
  ])('in "%s", highlights %s as %s', (text, query, expectedHighlight) => {
    expect(listHighlights(text, query)).toEqual([expectedHighlight]);
  });

  it('ignores a term in the middle of a word', () => {
    expect(listHighlights('The heart', 'art')).toEqual([]);
  });

  it('highlights a phrase only where its words are adjacent', () => {
    expect(listHighlights('The salt, the sea, the season', '"the sea"')).toEqual(['the sea']);
  });

  it('merges overlapping terms', () => {
    expect(listHighlights('the open sea', '"the open" "open sea" op')).toEqual(['the open sea']);
  });

  it('finds every term in exactly the texts that the index matches', async () => {
    const texts = fc.sample(multilingualText, 80);
    const notes = texts.map((text) => buildNote({ bookId: 'book', text }));
    const database = await createSeededDatabase(notes);

    await fc.assert(
      fc.asyncProperty(multilingualQuery.map(parseSearchQuery), async (terms) => {
        fc.pre(terms.length > 0);
        const page = { offset: 0, limit: texts.length };
        const { rowIds } = await findMatches(database, { type: 'note', terms, scopes: [] }, page);
        const highlightedRowIds = texts.flatMap((text, index) =>
          terms.every((term) => findMatchRanges(text, [term]).length > 0) ? [index + 1] : [],
        );
        expect(new Set(highlightedRowIds)).toEqual(new Set(rowIds));
      }),
      { numRuns: 300 },
    );
  });

  it('highlights only text that contains a term', () => {
    fc.assert(
      fc.property(multilingualText, multilingualQuery, (text, query) => {
        const terms = parseSearchQuery(query);
        return listHighlights(`${text} ${query} ${text}`, query).every((highlight) =>
          terms.some(({ tokens }) => tokens.every((token) => foldText(highlight).includes(token))),
        );
      }),
      { numRuns: 500 },
    );
  });
});
