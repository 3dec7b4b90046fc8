import { buildBook } from '@test/builders';

import { createBookFileNamer } from './bookFileNames';

function listFileNames(titles: string[]) {
  return titles.map((title) => buildBook({ title })).map(createBookFileNamer());
}

it.each([
  ['Either/Or: Part 1?', 'Either Or Part 1.md'],
  ['../../notes', 'notes.md'],
  ['???', 'Untitled.md'],
  ['Con', 'Con (book).md'],
  ['紅樓夢', '紅樓夢.md'],
])('names the file of %j %j', (title, expected) => {
  expect(listFileNames([title])).toEqual([expected]);
});

it('numbers titles that differ only in case', () => {
  expect(listFileNames(['Poems', 'POEMS'])).toEqual(['Poems.md', 'POEMS (2).md']);
});

it('keeps a name within 255 bytes', () => {
  expect(Buffer.byteLength(listFileNames(['📚'.repeat(200)]).join())).toBeLessThanOrEqual(255);
});
