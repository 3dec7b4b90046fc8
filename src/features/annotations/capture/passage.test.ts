import fc from 'fast-check';

import { buildRecognizedLines } from '@test/fakes/fakeTextRecognizer';

import { selectBody, type ScannedPage } from './lineSelection';
import { createPageLines } from './pageLines';
import { appendPassage, createPassage } from './passage';
import { createAnnotationDraft } from '../annotationDraft';

/** Selects `selectedIndexes`, or else the whole body. */
function scanPage(rows: string[], selectedIndexes?: number[], rotationDegrees = 0): ScannedPage {
  const lines = createPageLines(buildRecognizedLines(rows, { rotationDegrees }));
  return selectedIndexes ? { lines, selectedIndexes } : selectBody({ lines, selectedIndexes: [] });
}

describe('createPassage', () => {
  const FIRST_PAGE = [
    '108      THE SALT REGENT',
    '',
    'and nobody asked for any news.',
    '  She thought that to govern a',
    'place was mostly to keep remem-',
  ];
  const NEXT_PAGE = [
    '    THE LONG TIDES       109',
    '',
    'bering who was still out on the',
    'water when the lamp was lit and',
    'the wind had begun to turn.',
  ];

  it('separates paragraphs with a blank line', () => {
    expect(createPassage([scanPage(FIRST_PAGE, [1, 2])]).text).toBe(
      'and nobody asked for any news.\n\nShe thought that to govern a',
    );
  });

  it('marks skipped lines with an ellipsis', () => {
    expect(createPassage([scanPage(NEXT_PAGE, [3, 1])]).text).toBe(
      'bering who was still out on the … the wind had begun to turn.',
    );
  });

  it('mends a word that is divided between two pages', () => {
    expect(createPassage([scanPage(FIRST_PAGE, [3]), scanPage(NEXT_PAGE, [1])]).text).toBe(
      'place was mostly to keep remembering who was still out on the',
    );
  });

  it('gives a page range for lines from two pages', () => {
    expect(createPassage([scanPage(FIRST_PAGE), scanPage(NEXT_PAGE)]).location).toBe('108–109');
  });

  it('ignores the number of a page with no selected line', () => {
    expect(createPassage([scanPage(FIRST_PAGE), scanPage(NEXT_PAGE, [])]).location).toBe('108');
  });
});

describe('createPassage on generated pages', () => {
  /** "|" marks where a typesetter may divide a word. */
  const WORDS =
    'a of the salt har|bour de|lib|er|ate|ly with|out re|mem|ber|ing self-|control well-|known tide-|worn gov|ern lamp|light|er'.split(
      ' ',
    );
  const paragraph = fc
    .array(fc.constantFrom(...WORDS), { minLength: 15, maxLength: 40 })
    .map((words) => `The ${words.join(' ')}.`);
  const paragraphs = fc.array(paragraph, { minLength: 1, maxLength: 4 });
  const columnWidth = fc.integer({ min: 30, max: 60 });

  /** Fills rows of `width` characters, with an indented first row and hyphens at line ends. */
  function typesetParagraph(text: string, width: number): string[] {
    const rows = [];
    let row = '   ';
    for (const syllable of text.split(/\||(?<= )/)) {
      if (row.length + syllable.length > width) {
        rows.push(/\w$/.test(row) ? `${row}-` : row);
        row = '';
      }
      row += syllable;
    }
    return [...rows, row];
  }

  it('restores the text that was typeset, at any column width and tilt', () => {
    fc.assert(
      fc.property(
        paragraphs,
        columnWidth,
        fc.integer({ min: -10, max: 10 }),
        (texts, width, degrees) => {
          const rows = texts.flatMap((text) => typesetParagraph(text, width));
          expect(createPassage([scanPage(rows, undefined, degrees)]).text).toBe(
            texts.join('\n\n').replaceAll('|', ''),
          );
        },
      ),
    );
  });

  it('restores a paragraph wherever the page ends', () => {
    fc.assert(
      fc.property(paragraph, columnWidth, fc.nat(), (text, width, seed) => {
        const rows = typesetParagraph(text, width);
        const pages = [rows.slice(0, seed % rows.length), rows.slice(seed % rows.length)];
        expect(createPassage(pages.map((pageRows) => scanPage(pageRows))).text).toBe(
          text.replaceAll('|', ''),
        );
      }),
    );
  });

  it('keeps every letter and digit of the selected lines, in order', () => {
    const line = fc.record({
      text: fc.string({ unit: fc.constantFrom(...'abéZ19 .-—“'), minLength: 1 }),
      breakBefore: fc.constantFrom('wrap', 'verse', 'paragraph'),
      isBody: fc.boolean(),
      pageNumber: fc.constant(null),
    });
    const removePunctuation = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');
    fc.assert(
      fc.property(fc.array(line), fc.uniqueArray(fc.nat(9)), (lines, selectedIndexes) => {
        const selectedLines = lines.filter((_line, index) => selectedIndexes.includes(index));
        expect(removePunctuation(createPassage([{ lines, selectedIndexes }]).text)).toBe(
          removePunctuation(selectedLines.map(({ text }) => text).join('')),
        );
      }),
    );
  });
});

describe('appendPassage', () => {
  const { input } = createAnnotationDraft(null);
  const passage = { text: 'A harbour is a promise.', location: '108' };

  it('adds a new sentence as a paragraph after the typed text', () => {
    expect(appendPassage({ ...input, text: 'Typed first' }, passage).text).toBe(
      'Typed first\n\nA harbour is a promise.',
    );
  });

  it('continues an unfinished sentence', () => {
    const continuation = { text: 'bering the boats.', location: '' };
    expect(appendPassage({ ...input, text: 'Keep remem-' }, continuation).text).toBe(
      'Keep remembering the boats.',
    );
  });

  it('fills an empty location', () => {
    expect(appendPassage(input, passage).location).toBe('108');
  });

  it('keeps a typed location', () => {
    expect(appendPassage({ ...input, location: 'Chapter 3' }, passage).location).toBe('Chapter 3');
  });
});
