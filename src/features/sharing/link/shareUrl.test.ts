import fixtures from '@test/fixtures/sharing/v1-links.json';

import { encodePayload } from './payload';
import { createShareUrl, findSharePayload } from './shareUrl';

const { item } = fixtures.quote;
const payload = encodePayload(item);

it('uses the endleaf scheme without a base URL', () => {
  expect(createShareUrl(item, null)).toBe(`endleaf://share#${payload}`);
});

it('keeps the payload in the fragment of an https link', () => {
  expect(createShareUrl(item, 'https://links.example')).toBe(
    `https://links.example/share#${payload}`,
  );
});

it.each([
  ['a bare link', `endleaf://share#${payload}`],
  ['an https link', `https://links.example/app/share#${payload}`],
  ['a whole message', `“A quote”\n— An author\n\nendleaf://share#${payload}\nEnjoy`],
  ['a sentence', `Try this (endleaf://share#${payload}.)`],
  ['a capitalised link', `Endleaf://share#${payload}`],
  ['a link with an added slash', `endleaf://share/#${payload}`],
])('finds the payload in %s', (_name, text) => {
  expect(findSharePayload(text)).toBe(payload);
});

it('returns an empty payload for a link that lost its fragment', () => {
  expect(findSharePayload('endleaf://share')).toBe('');
});

it.each(['share', 'endleaf://', 'endleaf://shared', 'https://site.example/share#comments'])(
  'finds no link in %s',
  (text) => {
    expect(findSharePayload(text)).toBeNull();
  },
);
