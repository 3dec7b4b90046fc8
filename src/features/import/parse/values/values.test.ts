import { format } from 'date-fns/format';
import fc from 'fast-check';

import { detectDateOrder, parseDate } from './dates';
import { convertToFirstLast, parseEbookAuthors } from './names';
import { findIsbn13, parsePageCount, parseYear } from './numbers';
import { convertMarkupToText } from './text';

describe('parseDate', () => {
  it.each([
    '2020/03/14',
    '[2020-03-14]',
    '20200314',
    '14.03.2020',
    '3/14/20',
    '14-Mar-20',
    'March 14th, 2020',
    '43904',
  ])('reads %s as noon on 14 March 2020', (text) => {
    expect(parseDate(text)).toBe(new Date(2020, 2, 14, 12).getTime());
  });

  it('reads a year and month as the first of that month', () => {
    expect(parseDate('2020/03')).toBe(new Date(2020, 2, 1, 12).getTime());
  });

  it('reads 12 in the Chinese morning as midnight', () => {
    expect(parseDate('添加于 2015年11月21日星期六 上午12:24:43')).toBe(
      new Date(2015, 10, 21, 0, 24, 43).getTime(),
    );
  });

  it.each(['########', '2020/02/30', '13/13/2020', 'date?'])('returns null for %s', (text) => {
    expect(parseDate(text)).toBeNull();
  });

  it('reads back any time in either English Kindle form', () => {
    const dateArbitrary = fc.date({
      min: new Date(2007, 0),
      max: new Date(2060, 0),
      noInvalidDate: true,
    });
    const patternArbitrary = fc.constantFrom(
      'EEEE, MMMM d, yyyy h:mm:ss a',
      'EEEE, d MMMM yyyy HH:mm:ss',
    );

    fc.assert(
      fc.property(dateArbitrary, patternArbitrary, (date, pattern) => {
        const text = format(date, pattern);

        expect(format(parseDate(`Added on ${text}`) ?? 0, pattern)).toBe(text);
      }),
    );
  });
});

describe('detectDateOrder', () => {
  it('chooses monthFirst when a second component exceeds 12', () => {
    expect(detectDateOrder(['4/3/2023', '1/21/2023'])).toEqual({
      order: 'monthFirst',
      ambiguousDate: null,
    });
  });

  it('chooses no order when two dates disagree', () => {
    expect(detectDateOrder(['4/3/2023', '1/21/2023', '21/1/2023']).ambiguousDate).toBe('4/3/2023');
  });

  it('finds no ambiguity when day and month are equal', () => {
    expect(detectDateOrder(['3/3/2023']).ambiguousDate).toBeNull();
  });
});

describe('convertMarkupToText', () => {
  it.each([
    ['<p>One</p><p>Two</p>', 'One\nTwo'],
    ['&lt;b&gt; is bold', '<b> is bold'],
    ['Like [b:Emma|6969|Emma|Jane Austen|https://example.org/1.jpg|3360164].', 'Like Emma.'],
  ])('converts %s', (markup, text) => {
    expect(convertMarkupToText(markup)).toBe(text);
  });

  it.each(['<long sigh> Fine.', 'See <https://example.org/?a=1&copy=2>', 'Grade [a: good]'])(
    'keeps %s',
    (text) => {
      expect(convertMarkupToText(text)).toBe(text);
    },
  );
});

describe('names', () => {
  it.each([
    ['King, Martin Luther, Jr.', 'Martin Luther King, Jr.'],
    ['Austen, Jane, 1775-1817', 'Jane Austen'],
    ['Wells, H. G. (Herbert Geo', 'H. G. Wells'],
  ])('converts %s to %s', (name, expectedName) => {
    expect(convertToFirstLast(name)).toBe(expectedName);
  });

  it.each([
    ['Le Guin, Ursula K.', ['Ursula K. Le Guin']],
    ['Mara Quillfeather, Tobias Vennick', ['Mara Quillfeather', 'Tobias Vennick']],
    ['伍君仪，刘晓光', ['伍君仪', '刘晓光']],
    ['In&egrave;s Orval&eacute;e', ['Inès Orvalée']],
  ])('reads the e-book author field %s', (text, authors) => {
    expect(parseEbookAuthors(text)).toEqual(authors);
  });
});

describe('numbers that a spreadsheet or a script has reformatted', () => {
  it.each(['1,024', '1.024', '1024.0'])('reads %s as 1024 pages', (text) => {
    expect(parsePageCount(text)).toBe(1024);
  });

  it.each(['1,998', '1998.0', 'c1998'])('reads %s as the year 1998', (text) => {
    expect(parseYear(text)).toBe(1998);
  });

  it('reads an ISBN with a decimal part', () => {
    expect(findIsbn13(['9780000000118.0'])).toBe('9780000000118');
  });

  it('does not pad an ISBN-10 that lost its leading zeros', () => {
    expect(findIsbn13(['306406152'])).toBeNull();
  });
});
