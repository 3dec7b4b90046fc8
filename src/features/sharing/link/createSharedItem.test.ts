import fc from 'fast-check';

import { buildBook, buildQuote } from '@test/builders';

import { createSharedItem } from './createSharedItem';
import { decodePayload, encodePayload, MAX_SHARE_PAYLOAD_BYTES } from './payload';
import { MAX_QUOTE_LENGTH } from './sharedItem';

const book = buildBook();

/** Distinct CJK characters, which hardly compress. */
function createDenseText(length: number, offset = 0) {
  const codePoints = Array.from(
    { length },
    (_, index) => 0x4e00 + (((index + offset) * 7919) % 20_000),
  );
  return String.fromCodePoint(...codePoints);
}

function createQuoteItem(text: string) {
  return createSharedItem(book, buildQuote({ bookId: book.id, text }));
}

const textArbitrary = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary', maxLength: 1200, size: 'max' }),
);
const bookArbitrary = fc
  .record({
    title: textArbitrary,
    authors: fc.array(textArbitrary, { maxLength: 12 }),
    publisher: fc.option(textArbitrary),
    isbn13: fc.constantFrom(null, '9780000009135', 'invalid'),
  })
  .map(buildBook);
const quoteArbitrary = fc
  .record({
    bookId: fc.constant(book.id),
    text: textArbitrary.filter((text) => text.trim() !== ''),
    location: fc.option(textArbitrary),
  })
  .map(buildQuote);

it('creates an item that fits a link and decodes unchanged, from any book and quote', () => {
  fc.assert(
    fc.property(bookArbitrary, fc.option(quoteArbitrary), (anyBook, anyQuote) => {
      const item = createSharedItem(anyBook, anyQuote);
      expect(decodePayload(encodePayload(item))).toEqual({ kind: 'valid', item });
    }),
  );
});

it('picks no private field', () => {
  const privateBook = buildBook({
    rating: 2,
    tags: ['a'],
    themes: ['b'],
    coverUri: 'covers/c.jpg',
  });
  const quote = buildQuote({ bookId: book.id, comment: 'd', tags: ['e'], favorite: true });
  expect(createSharedItem(privateBook, quote)).toEqual({
    book: {
      title: 'The Salt Road',
      authors: ['Imogen Harte'],
      isbn13: null,
      year: null,
      publisher: null,
      pages: null,
    },
    quote: { text: 'A quote', location: null, isTruncated: false },
  });
});

it('keeps a quote of exactly MAX_QUOTE_LENGTH', () => {
  const text = 'a'.repeat(MAX_QUOTE_LENGTH);
  expect(createQuoteItem(text).quote).toMatchObject({ text, isTruncated: false });
});

it('truncates a quote at MAX_QUOTE_LENGTH', () => {
  expect(createQuoteItem('a'.repeat(MAX_QUOTE_LENGTH + 1)).quote).toMatchObject({
    text: `${'a'.repeat(MAX_QUOTE_LENGTH - 1)}…`,
    isTruncated: true,
  });
});

it('truncates a dense quote only as far as the payload limit requires', () => {
  const { length } = encodePayload(createQuoteItem(createDenseText(MAX_QUOTE_LENGTH)));
  expect(length).toBeLessThanOrEqual(MAX_SHARE_PAYLOAD_BYTES);
  expect(length).toBeGreaterThan(MAX_SHARE_PAYLOAD_BYTES - 16);
});

it('keeps only the first author when the book alone would exceed the payload limit', () => {
  const authors = Array.from({ length: 10 }, (_, index) => createDenseText(100, index * 100));
  expect(createSharedItem(buildBook({ authors }), null).book.authors).toHaveLength(1);
});

it('shares a book that has no title yet by its ISBN', () => {
  const fields = { title: '', isbn13: '9780000009135' };
  expect(createSharedItem(buildBook(fields), null).book).toMatchObject(fields);
});
