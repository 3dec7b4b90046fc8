import { findDuplicateBook, splitSeriesSuffix } from './duplicates';

function buildCandidate(title: string, author = 'Imogen Harte', isbn13: string | null = null) {
  return { title, authors: [author], isbn13 };
}

it.each([
  [
    'equal ISBNs and different titles',
    buildCandidate('Salt', 'A', '9780000009135'),
    buildCandidate('Sel', 'B', '9780000009135'),
  ],
  [
    'titles that differ in case, accents and punctuation',
    buildCandidate('Café, Salt!'),
    buildCandidate('cafe salt'),
  ],
  [
    'an ISBN on one side only',
    buildCandidate('Salt', 'Harte', '9780000009135'),
    buildCandidate('Salt'),
  ],
  [
    '"Last, First" and "First Last"',
    buildCandidate('Salt', 'Le Guin, Ursula K.'),
    buildCandidate('Salt', 'Ursula K. Le Guin'),
  ],
  [
    'a name suffix on one side',
    buildCandidate('Salt', 'Tom Harte, Jr.'),
    buildCandidate('Salt', 'Tom Harte'),
  ],
  [
    'a series suffix on one side',
    buildCandidate('Salt (Roads, #2) (German Edition)'),
    buildCandidate('Salt'),
  ],
])('matches books with %s', (_description, candidate, book) => {
  expect(findDuplicateBook(candidate, [book])).toBe(book);
});

it.each([
  [
    'different ISBNs',
    buildCandidate('Salt', 'A', '9780000009135'),
    buildCandidate('Salt', 'A', '9780000000002'),
  ],
  ['different surnames', buildCandidate('Salt', 'Imogen Voss'), buildCandidate('Salt')],
  [
    'different series numbers',
    buildCandidate('Salt (Roads, #1)'),
    buildCandidate('Salt (Roads Book 2)'),
  ],
  ['different subtitles', buildCandidate('Salt: Spring'), buildCandidate('Salt: Winter')],
  ['different titles in Cyrillic', buildCandidate('Соль'), buildCandidate('Море')],
  ['empty titles', buildCandidate(''), buildCandidate('', 'Harte', '9780000009135')],
])('separates books with %s', (_description, candidate, book) => {
  expect(findDuplicateBook(candidate, [book])).toBeNull();
});

it('prefers an ISBN match to a title match', () => {
  const sameEdition = buildCandidate('Salt', 'Harte', '9780000009135');

  expect(findDuplicateBook({ ...sameEdition }, [buildCandidate('Salt'), sameEdition])).toBe(
    sameEdition,
  );
});

it('removes 20,000 series suffixes without overflowing the stack', () => {
  expect(splitSeriesSuffix(`Tides${' (#2)'.repeat(20_000)}`)).toEqual({
    baseTitle: 'Tides',
    seriesNumber: 2,
  });
});
