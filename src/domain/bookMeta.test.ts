import { assert, jsonValue, property, record } from 'fast-check';

import { bookMetaSchema } from './bookMeta';

describe('bookMetaSchema', () => {
  it('keeps the title whatever the other fields hold', () => {
    const value = jsonValue();
    const details = record({
      authors: value,
      year: value,
      publisher: value,
      pages: value,
      coverUrl: value,
    });

    assert(
      property(details, (fields) => {
        expect(bookMetaSchema.parse({ ...fields, title: 'Salt' }).title).toBe('Salt');
      }),
    );
  });

  it.each([
    ['year', 'soon'],
    ['pages', 0],
    ['publisher', '  '],
    ['coverUrl', 'covers/photo.jpg'],
  ] as const)('treats %s %j as unknown', (name, value) => {
    expect(bookMetaSchema.parse({ title: 'Salt', [name]: value })[name]).toBeNull();
  });

  it('accepts a reply that has only a cover', () => {
    const coverUrl = 'https://provider.example/cover';

    expect(bookMetaSchema.parse({ coverUrl })).toMatchObject({ title: '', coverUrl });
  });
});
