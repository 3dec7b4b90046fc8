import fc from 'fast-check';

import { escapeCellText, unescapeCellText } from './spreadsheetText';

const cellText = fc.string({ unit: fc.constantFrom(..."'=+-@ \t\r01/:a") });

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx', '  =1+1', '＝1+1'])(
  'prefixes the formula %j',
  (text) => expect(escapeCellText(text)).toBe(`'${text}`),
);

it.each([
  '11/22/63',
  '3-4',
  '3:16',
  '007',
  '1.10',
  '1E5',
  '50%',
  'August 1914',
  '4 am',
  'True',
  '9780141439518',
])('prefixes %j, which Excel would convert', (text) =>
  expect(escapeCellText(text)).toBe(`'${text}`),
);

it.each([
  '1984',
  '1Q84',
  'Catch-22',
  'March',
  'pp. 3-4',
  '978-0141439518',
  '2026-03-04',
  "'Salem's Lot",
  '',
])('leaves %j unchanged', (text) => expect(escapeCellText(text)).toBe(text));

it('never returns text that starts a formula', () => {
  fc.assert(fc.property(cellText, (text) => !/^\s*[=+\-@]|^[\t\r]/.test(escapeCellText(text))));
});

it('is inverted by unescapeCellText', () => {
  fc.assert(fc.property(cellText, (text) => unescapeCellText(escapeCellText(text)) === text));
});
