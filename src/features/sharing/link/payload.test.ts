import fc from 'fast-check';

import fixtures from '@test/fixtures/sharing/v1-links.json';

import {
  decodePayload,
  encodeJson,
  encodePayload,
  MAX_JSON_BYTES,
  MAX_SHARE_PAYLOAD_BYTES,
} from './payload';
import { MAX_QUOTE_LENGTH } from './sharedItem';

const { book } = fixtures.book.item;
const payload = encodePayload(fixtures.quote.item);

function decodeValue(value: unknown) {
  return decodePayload(encodeJson(JSON.stringify(value)));
}

it.each(Object.entries(fixtures))('opens the version 1 fixture %s', (_name, { url, item }) => {
  expect(decodePayload(url.slice(url.indexOf('#') + 1))).toEqual({ kind: 'valid', item });
});

it('reports every truncation of a payload as damaged', () => {
  const kinds = Array.from(payload, (_, length) => decodePayload(payload.slice(0, length)).kind);
  expect(new Set(kinds)).toEqual(new Set(['damaged']));
});

it('refuses a payload with any one character changed', () => {
  fc.assert(
    fc.property(fc.nat(payload.length - 1), fc.stringMatching(/^[\w-]$/), (index, character) => {
      fc.pre(payload[index] !== character);
      const changedPayload = payload.slice(0, index) + character + payload.slice(index + 1);
      expect(decodePayload(changedPayload).kind).not.toBe('valid');
    }),
  );
});

it('refuses arbitrary text without throwing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(decodePayload(`1.${text}`).kind).toBe('damaged');
    }),
  );
});

it('reports arbitrary JSON with a correct checksum as damaged', () => {
  fc.assert(
    fc.property(fc.json(), (json) => {
      expect(decodePayload(encodeJson(json)).kind).toBe('damaged');
    }),
  );
});

it('reports a newer version whatever follows its number', () => {
  expect(decodePayload(`2.${'x'.repeat(5000)}`).kind).toBe('newerVersion');
});

it('refuses a payload longer than MAX_SHARE_PAYLOAD_BYTES', () => {
  expect(decodePayload(`1.${'A'.repeat(MAX_SHARE_PAYLOAD_BYTES)}`).kind).toBe('oversized');
});

it('refuses a short payload that inflates to a megabyte', () => {
  const compressedPayload = encodeJson(JSON.stringify({ book }).padEnd(1_000_000));
  expect(compressedPayload.length).toBeLessThan(MAX_SHARE_PAYLOAD_BYTES);
  expect(decodePayload(compressedPayload).kind).toBe('oversized');
});

it('accepts JSON of exactly MAX_JSON_BYTES', () => {
  const json = JSON.stringify(fixtures.titleOnlyBook.item).padEnd(MAX_JSON_BYTES);
  expect(decodePayload(encodeJson(json)).kind).toBe('valid');
});

it('removes fields that the format does not have', () => {
  const value = { book: { ...book, id: 'chosen', coverUri: 'https://tracker.example/1.png' } };
  expect(decodeValue(value)).toEqual({ kind: 'valid', item: { book, quote: null } });
});

it.each([
  ['an invalid ISBN', { book: { ...book, isbn13: '9780000000001' } }],
  ['neither title nor ISBN', { book: { title: ' ', authors: [] } }],
  ['an empty quote', { book, quote: { text: ' ' } }],
  ['a quote past MAX_QUOTE_LENGTH', { book, quote: { text: 'a'.repeat(MAX_QUOTE_LENGTH + 1) } }],
])('reports an item with %s as damaged', (_name, value) => {
  expect(decodeValue(value).kind).toBe('damaged');
});
