import fc from 'fast-check';

import type { RecognizedLine } from '@/services/TextRecognizer';
import { buildRecognizedLines } from '@test/fakes/fakeTextRecognizer';

import { createPageLines } from './pageLines';

const BODY = [
  'the boats came in without a sound',
  'and nobody on the quay would ask',
  'for news of those that had not, for',
  'it was thought unlucky to speak',
  'before the ropes were made fast',
  'and the catch had been counted',
];
const FACING_PAGE_EDGE = ['of the', 'ather', 'ed by', 'our', 'ing to', 'and so'];

function listTexts(lines: RecognizedLine[]) {
  return createPageLines(lines).map(({ text }) => text);
}

function listBreaks(rows: string[]) {
  return createPageLines(buildRecognizedLines(rows)).map(({ breakBefore }) => breakBefore);
}

function getPageNumber(rows: string[]) {
  return createPageLines(buildRecognizedLines(rows))[0]?.pageNumber;
}

describe('reading order', () => {
  it('is the same for any order of recognition, rotation and scale', () => {
    const rows = ['108       THE SALT REGENT', '', ...BODY];
    const shuffledLines = fc
      .record({
        rotationDegrees: fc.integer({ min: -20, max: 20 }),
        fontSize: fc.integer({ min: 10, max: 120 }),
      })
      .map((layout) => buildRecognizedLines(rows, layout))
      .chain((lines) => fc.shuffledSubarray(lines, { minLength: lines.length }));
    fc.assert(
      fc.property(shuffledLines, (lines) => {
        expect(listTexts(lines)).toEqual(['108 THE SALT REGENT', ...BODY]);
      }),
    );
  });

  it.each([90, 180, 270])('holds for a photo turned by %i degrees', (rotationDegrees) => {
    expect(listTexts(buildRecognizedLines(BODY, { rotationDegrees }).reverse())).toEqual(BODY);
  });

  it('merges a line that was recognised in two parts', () => {
    const lines = buildRecognizedLines(['the boats came  in silence', 'and nobody asked for news']);
    expect(listTexts(lines.reverse())).toEqual([
      'the boats came in silence',
      'and nobody asked for news',
    ]);
  });

  it('omits the edge of the facing page on either side of a tilted photo', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(0, 530),
        fc.integer({ min: -15, max: 15 }),
        (left, rotationDegrees) => {
          const edge = buildRecognizedLines(FACING_PAGE_EDGE, { left, rotationDegrees });
          const body = buildRecognizedLines(BODY, { left: 120, rotationDegrees });
          expect(listTexts([...edge, ...body])).toEqual(BODY);
        },
      ),
    );
  });

  it('omits words of the facing page that were recognised as part of a line', () => {
    const edge = buildRecognizedLines(FACING_PAGE_EDGE, { left: 0 });
    const lines = buildRecognizedLines(BODY, { left: 130 }).map((line, index) => ({
      ...line,
      words: [...(edge[index]?.words ?? []), ...line.words],
    }));
    expect(listTexts(lines)).toEqual(BODY);
  });

  it('reads the left column before the right one under a spanning heading', () => {
    const rightRows = BODY.map((row) => row.replaceAll('o', 'a'));
    const lines = [
      ...buildRecognizedLines(rightRows, { left: 500 }),
      ...buildRecognizedLines(['A HEADING ACROSS BOTH COLUMNS'], { left: 280, top: 40 }),
      ...buildRecognizedLines(BODY),
    ];
    expect(listTexts(lines)).toEqual(['A HEADING ACROSS BOTH COLUMNS', ...BODY, ...rightRows]);
  });

  it('returns no line for marks that are not text', () => {
    expect(listTexts(buildRecognizedLines(['| ~', '..']))).toEqual([]);
  });

  it('keeps a line that has no word frames', () => {
    const lines = buildRecognizedLines(BODY).map((line) => ({ ...line, words: [] }));
    expect(listTexts(lines)).toEqual(BODY);
  });

  it('returns only recognised words for arbitrary frames', () => {
    const coordinate = fc.integer({ min: -50, max: 4000 });
    const frame = fc.record({
      left: coordinate,
      top: coordinate,
      right: coordinate,
      bottom: coordinate,
    });
    const word = fc.record({ text: fc.constant('salt'), frame });
    const line = fc.record({ text: fc.constant('salt'), frame, words: fc.array(word) });
    fc.assert(
      fc.property(fc.array(line, { minLength: 1 }), (lines) => {
        expect(listTexts(lines).join(' ')).toMatch(/^salt( salt)*$/);
      }),
    );
  });
});

describe('page number', () => {
  it.each([
    ['108       THE SALT REGENT', '108'],
    ['     The Long Tides       109', '109'],
    ['     CHAPTER 3            57', '57'],
    ['     1984                 57', '57'],
    ['12     WHAT IS A HARBOUR?', '12'],
    ['             xii', 'xii'],
    ['          Chapter 3', null],
    ['       THE WAR OF 1812', null],
  ])('in the running head "%s" is %s', (head, expected) => {
    expect(getPageNumber([head, '', ...BODY])).toBe(expected);
  });

  it.each([
    ['             41', '41'],
    ['           - 41 -', '41'],
    ['1 See the harbour ledgers.', null],
  ])('in the last line "%s" is %s', (foot, expected) => {
    expect(getPageNumber([...BODY, '', foot])).toBe(expected);
  });

  it('is not the chapter number above a numbered page', () => {
    expect(getPageNumber(['            3', '', ...BODY, '', '            41'])).toBe('41');
  });

  it('is not a number that opens the first line of the body', () => {
    expect(getPageNumber(['40 boats had left that day, and all', ...BODY])).toBeNull();
  });

  it('differs between the two pages of an open book', () => {
    const lines = createPageLines([
      ...buildRecognizedLines([...BODY, '', '8']),
      ...buildRecognizedLines([...BODY, '', '9'], { left: 600 }),
    ]);
    expect([lines.at(0)?.pageNumber, lines.at(-2)?.pageNumber]).toEqual(['8', '9']);
  });

  it('is outside the body when it was misread as letters', () => {
    expect(createPageLines(buildRecognizedLines([...BODY, '', 'lo8'])).at(-1)?.isBody).toBe(false);
  });

  it('is outside the body, like the running head', () => {
    const lines = createPageLines(buildRecognizedLines(['THE SALT REGENT', '', ...BODY, '', '41']));
    expect(lines.filter(({ isBody }) => isBody).map(({ text }) => text)).toEqual(BODY);
  });
});

describe('line breaks', () => {
  it('starts a paragraph at an indent', () => {
    const rows = [
      'and nobody asked for any news.',
      '  A harbour is a promise that',
      'is made in stone to strangers.',
    ];
    expect(listBreaks(rows)).toEqual(['wrap', 'paragraph', 'wrap']);
  });

  it('starts a paragraph although the full stop before it was misread', () => {
    const rows = [...BODY, 'at last,', '  A harbour is a promise in stone.'];
    expect(listBreaks(rows).at(-1)).toBe('paragraph');
  });

  it('starts a paragraph after a gap', () => {
    expect(listBreaks([...BODY, '', 'A harbour is a promise in stone.']).at(-1)).toBe('paragraph');
  });

  it('starts a paragraph at each short line of dialogue', () => {
    const rows = ['  “Who is still out on the water?”', '  “Only Tam.”', '  “Then light it.”'];
    expect(listBreaks(rows).at(-1)).toBe('paragraph');
  });

  it('continues a paragraph after a sentence that fills its line', () => {
    expect(listBreaks(['and nobody asked for any news.', 'It was thought to be unlucky.'])).toEqual(
      ['wrap', 'wrap'],
    );
  });

  it('continues a sentence beside a drop capital', () => {
    const rows = [
      '    HE boats came in, and so',
      '    Maren went down to meet',
      'them at the end of the old quay.',
    ];
    expect(listBreaks(rows)).toEqual(['wrap', 'wrap', 'wrap']);
  });

  it('keeps the lines of a poem', () => {
    const rows = [
      'The lamp is lit,',
      'The tide has turned beneath the wall,',
      'And one by one',
      'The boats come home.',
    ];
    expect(listBreaks(rows)).toEqual(['verse', 'verse', 'verse', 'verse']);
  });
});
