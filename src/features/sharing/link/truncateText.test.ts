import { truncateText } from './truncateText';

it('keeps text of exactly maxLength code points', () => {
  expect(truncateText('😀😀😀', 3)).toBe('😀😀😀');
});

it('counts the ellipsis in maxLength', () => {
  expect(truncateText('abcdef', 4)).toBe('abc…');
});

it('leaves no space before the ellipsis', () => {
  expect(truncateText('ab cdef', 4)).toBe('ab…');
});

it.each([
  ['a combining accent', 'e\u0301'],
  ['a flag', '🇬🇧'],
  ['an emoji with a skin tone', '👍🏽'],
  ['joined emoji', '👩‍👩‍👧'],
  ['a Devanagari vowel sign', 'कि'],
])('does not split %s', (_name, character) => {
  expect(truncateText(`ab${character}cdef`, 4)).toBe('ab…');
});
