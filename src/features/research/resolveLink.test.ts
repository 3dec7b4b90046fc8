import fc from 'fast-check';

import { buildBook } from '@test/builders';

import { MAX_VALUE_LENGTH, resolveLink, type ResearchedBook } from './resolveLink';

const TITLE_TEMPLATE = 'https://library.example/?q={title}';

function resolveUrl(template: string, fields: Partial<ResearchedBook>) {
  const link = resolveLink(template, buildBook(fields));
  if (link.kind !== 'ready') throw new Error(`link.kind is ${link.kind}`);
  return new URL(link.url);
}

it('URL-encodes the title, the first author and the ISBN', () => {
  const url = resolveUrl('https://library.example/{isbn}?t={title}&a={author}', {
    title: 'Salt & Ash',
    authors: ['Zoë Harte', 'Tom Vale'],
    isbn13: '9780000009135',
  });
  expect(url.href).toBe(
    'https://library.example/9780000009135?t=Salt%20%26%20Ash&a=Zo%C3%AB%20Harte',
  );
});

it('encodes a space in the template itself', () => {
  expect(
    resolveLink('https://library.example/?q={title} review', buildBook({ title: 'Salt' })),
  ).toEqual({ kind: 'ready', url: 'https://library.example/?q=Salt%20review' });
});

it.each([
  ['Salt: A History', 'Salt'],
  ['Salt (Tides, #2)', 'Salt'],
  ['10:04', '10:04'],
  ['{author}', '{author}'],
  ['Salt \uD83D', 'Salt'],
])('searches for the title %j as %j', (title, expectedQuery) => {
  expect(resolveUrl(TITLE_TEMPLATE, { title }).searchParams.get('q')).toBe(expectedQuery);
});

it('truncates a value to MAX_VALUE_LENGTH', () => {
  const url = resolveUrl(TITLE_TEMPLATE, { title: 'a'.repeat(100_000) });
  expect(url.searchParams.get('q')).toHaveLength(MAX_VALUE_LENGTH);
});

it('lists every placeholder that the book has no value for', () => {
  const link = resolveLink(
    'https://library.example/?q={title}+{author}+{isbn}',
    buildBook({ authors: [] }),
  );
  expect(link).toEqual({ kind: 'missingFields', placeholders: ['{author}', '{isbn}'] });
});

it.each(['', ' ', '..'])('treats the title %j as missing', (title) => {
  expect(resolveLink(TITLE_TEMPLATE, buildBook({ title })).kind).toBe('missingFields');
});

it('returns no URL for a template with another scheme', () => {
  expect(resolveLink('sms:{title}', buildBook())).toEqual({ kind: 'invalidTemplate' });
});

describe('for any title', () => {
  const syntaxFragment = fc.constantFrom(...'&=?#/\\%+@;"\'<>é本😀', '$&', '%2e', '../', '{isbn}');
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));

  it('keeps the host, path depth, parameters and fragment of the template', () => {
    const titles = fc.string({ unit: fc.oneof(syntaxFragment, codeUnit) });
    fc.assert(
      fc.property(titles, syntaxFragment, (prefix, suffix) => {
        const url = resolveUrl('https://library.example/books/{title}/all?q={title}&page=1#top', {
          title: prefix + suffix,
        });
        expect(url.href).toMatch(
          /^https:\/\/library\.example\/books\/[^/?#]+\/all\?q=[^&#]+&page=1#top$/,
        );
      }),
    );
  });

  it('delivers the title unchanged to the server', () => {
    fc.assert(
      fc.property(fc.string({ unit: syntaxFragment, minLength: 1 }), (title) => {
        expect(resolveUrl(TITLE_TEMPLATE, { title }).searchParams.get('q')).toBe(title);
      }),
    );
  });
});
