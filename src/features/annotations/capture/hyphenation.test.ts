import { createSpellingContext, joinWrappedLine } from './hyphenation';

function joinLines(
  line: string,
  nextLine: string,
  otherLine = 'the boats came in without a sound',
) {
  return joinWrappedLine(line, nextLine, createSpellingContext([line, nextLine, otherLine]));
}

it.each([
  ['made deliber-', 'ately, in stone', 'made deliberately, in stone'],
  ['came with-', 'out a sound', 'came without a sound'],
  ['the lamp-', 'lighter fell ill', 'the lamplighter fell ill'],
  ['a self-', 'ish wish', 'a selfish wish'],
  ['said Quen-', 'derby', 'said Quenderby'],
  ['THE HAR-', 'BOUR', 'THE HARBOUR'],
  ['its harbour-', 'less coast', 'its harbourless coast'],
  ['a thous-', 'and well-known boats', 'a thousand well-known boats'],
  ['the har\u00AD', 'bour', 'the harbour'],
])('mends "%s" and "%s"', (line, nextLine, expected) => {
  expect(joinLines(line, nextLine)).toBe(expected);
});

it.each([
  ['the self-', 'control to finish'],
  ['a well-', 'known harbour'],
  ['all twenty-', 'one boats'],
  ['her salt-', 'stained coat'],
  ['his mother-in-', 'law'],
  ['an Anglo-', 'Frisian word'],
  ['in 1914-', '18'],
])('keeps the hyphen between "%s" and "%s"', (line, nextLine) => {
  expect(joinLines(line, nextLine)).toBe(line + nextLine);
});

it('keeps a hyphen that the page prints elsewhere', () => {
  expect(joinLines('not to-', 'day', 'and to-day it rained')).toBe('not to-day');
});

it('mends a word that the page prints whole elsewhere', () => {
  expect(joinLines('the tide-', 'warden came', 'as the old tidewarden had said to them')).toBe(
    'the tidewarden came',
  );
});

it('does not mistake the syllables of another language for an English compound', () => {
  expect(joinLines('der Gold-', 'ring', 'und niemand fragte nach Neuigkeiten')).toBe(
    'der Goldring',
  );
});

it('keeps the space after a suspended hyphen', () => {
  expect(joinLines('nineteenth-', 'and twentieth-century')).toBe(
    'nineteenth- and twentieth-century',
  );
});

it('adds no space after a closed dash', () => {
  expect(joinLines('the boats—', 'all but one')).toBe('the boats—all but one');
});

it('keeps the spaces around an open dash', () => {
  expect(joinLines('the boats -', 'all but one')).toBe('the boats - all but one');
});
