import fc from 'fast-check';

import { parseSearchQuery } from '@/domain/searchText';
import { multilingualText } from '@test/searchArbitraries';

import { createExcerpt, highlightList, highlightText, type TextWithHighlights } from './highlights';
import { findMatchRanges } from './matchRanges';

const EXCERPT_LENGTH = 40;
const FILLER = 'filler words '.repeat(20);

function createRangeFinder(query: string) {
  return (text: string) => findMatchRanges(text, parseSearchQuery(query));
}

function buildExcerpt(text: string, query: string) {
  return createExcerpt(highlightText(text, createRangeFinder(query)), EXCERPT_LENGTH);
}

function listHighlights({ text, ranges }: TextWithHighlights) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

describe('createExcerpt', () => {
  it('keeps a short text whole, as one paragraph', () => {
    expect(buildExcerpt('The tide\ncomes in', 'tide').text).toBe('The tide comes in');
  });

  it('cuts a long text at the spaces around its match', () => {
    expect(buildExcerpt(`${FILLER}tide ${FILLER}`, 'tide').text).toBe(
      '…filler words tide filler words filler words…',
    );
  });

  it('starts at the beginning when nothing matches', () => {
    expect(buildExcerpt(`First ${FILLER}`, 'tide').text).toMatch(/^First .*…$/);
  });

  it('chooses the part with the most distinct terms', () => {
    const excerpt = buildExcerpt(`tide tide tide ${FILLER}tide and moon ${FILLER}`, 'tide moon');
    expect(listHighlights(excerpt)).toEqual(['tide', 'moon']);
  });

  it('splits no surrogate pair in text without spaces', () => {
    const excerpt = buildExcerpt(`${'𠮷'.repeat(99)}中书${'𠮷'.repeat(99)}`, '书');
    expect(excerpt.text).toMatch(/^…(𠮷)+中书(𠮷)+…$/);
  });

  it('contains the match wherever it is', () => {
    fc.assert(
      fc.property(multilingualText, multilingualText, (before, after) => {
        const excerpt = buildExcerpt(`${before} lighthouse ${after}`, 'lighthouse');
        expect(listHighlights(excerpt)).toEqual(['lighthouse']);
      }),
    );
  });
});

describe('highlightList', () => {
  it('highlights a phrase that spans two items in both', () => {
    const parts = highlightList(
      ['ancient art', 'history', 'war'],
      createRangeFinder('art-history'),
    );
    expect(parts.map(listHighlights)).toEqual([['art'], ['history'], []]);
  });
});
