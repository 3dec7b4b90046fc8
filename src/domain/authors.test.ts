import { getSurname } from './authors';

it.each([
  ['Imogen Harte', 'Harte'],
  ['Harte, Imogen', 'Harte'],
  ['Martin Luther King, Jr.', 'King'],
  ['Ada Quill III Ph.D.', 'Quill'],
  ['Ii, Naosuke', 'Ii'],
  ['', ''],
])('returns the surname of "%s"', (author, expected) => {
  expect(getSurname(author)).toBe(expected);
});

it('returns the surname after 500,000 repeated suffixes', () => {
  expect(getSurname(`Imogen${' jr'.repeat(500_000)} Harte`)).toBe('Harte');
});
