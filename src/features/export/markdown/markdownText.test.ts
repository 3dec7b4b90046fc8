import { escapeMarkdown, formatBlockQuote, formatFrontMatter } from './markdownText';

it.each([
  ['![x](https://example.org/x.png)', '!\\[x\\](https://example.org/x.png)'],
  ['<b>bold</b>', '\\<b\\>bold\\</b\\>'],
  ['# heading', '\\# heading'],
  ['- item', '\\- item'],
  ['1984. A year', '1984\\. A year'],
  ['2 * 3 costs $6', '2 \\* 3 costs \\$6'],
  ['  indented', '\u00A0\u00A0indented'],
])('escapes the syntax in %j', (text, expected) => {
  expect(escapeMarkdown(text)).toBe(expected);
});

it('leaves ordinary punctuation unescaped', () => {
  const text = '“Well-known” (Smith & Son), 50% = half; isn’t it?';

  expect(escapeMarkdown(text)).toBe(text);
});

it('keeps line breaks and paragraphs inside a block quote', () => {
  expect(formatBlockQuote('One\nTwo\n\nThree')).toBe('> One  \n> Two\n>\n> Three');
});

it('keeps a front matter value on one line', () => {
  expect(formatFrontMatter({ title: 'A: "B"\n---' })).toBe('---\ntitle: "A: \\"B\\"\\n---"\n---');
});
