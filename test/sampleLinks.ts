import fixtures from './fixtures/sharing/v1-links.json';

/** One link for each state of the shared item screen. */
export const SAMPLE_LINKS = {
  book: fixtures.book.url,
  quote: fixtures.quote.url,
  shortened: fixtures.shortenedQuote.url,
  damaged: fixtures.quote.url.slice(0, -20),
  oversized: `endleaf://share#1.${'A'.repeat(3000)}.00000000`,
  newer: 'endleaf://share#2.AAAA',
};
