import { createSpellingContext, joinWrappedLine } from './hyphenation';
import type { LineBreak } from './lineBreaks';
import type { ScannedPage } from './lineSelection';
import type { PageLine } from './pageLines';
import { hasLowerCaseStart, hasSentenceEnd } from './sentences';
import type { AnnotationInput } from '../annotationDraft';

const SEPARATORS = { verse: '\n', paragraph: '\n\n', omission: ' … ' };

export interface Passage {
  text: string;
  /** A page number or a range, such as "108–109". Empty when no number was found. */
  location: string;
}

interface SelectedLine extends PageLine {
  /** True when lines were skipped between this one and an earlier one of the same page. */
  isAfterOmission: boolean;
}

function listSelectedLines({ lines, selectedIndexes }: ScannedPage): SelectedLine[] {
  const firstIndex = Math.min(...selectedIndexes);
  return lines.flatMap((line, index) => {
    if (!selectedIndexes.includes(index)) return [];
    const isPreviousSkipped =
      lines[index - 1]?.isBody === true && !selectedIndexes.includes(index - 1);
    return [{ ...line, isAfterOmission: index > firstIndex && isPreviousSkipped }];
  });
}

function chooseBreak(previous: SelectedLine, line: SelectedLine): LineBreak | 'omission' {
  if (!previous.isBody) return 'paragraph';
  return line.isAfterOmission && line.breakBefore === 'wrap' ? 'omission' : line.breakBefore;
}

function formatPageRange(lines: readonly PageLine[]): string {
  const pageNumbers = lines.flatMap(({ pageNumber }) => pageNumber ?? []);
  const [first = '', last = ''] = [pageNumbers.at(0), pageNumbers.at(-1)];
  return first === last ? first : `${first}–${last}`;
}

/** Joins the selected lines of `pages` into running text. */
export function createPassage(pages: readonly ScannedPage[]): Passage {
  const context = createSpellingContext(
    pages.flatMap(({ lines }) => lines.map(({ text }) => text)),
  );
  const selectedLines = pages.flatMap(listSelectedLines);

  const text = selectedLines.reduce((joinedText, line, index) => {
    const previous = selectedLines[index - 1];
    if (!previous) return line.text;
    const lineBreak = chooseBreak(previous, line);
    return lineBreak === 'wrap'
      ? joinWrappedLine(joinedText, line.text, context)
      : joinedText + SEPARATORS[lineBreak] + line.text;
  }, '');
  return { text, location: formatPageRange(selectedLines) };
}

function appendText(existingText: string, scannedText: string): string {
  if (existingText === '') return scannedText;
  const isSameSentence = !hasSentenceEnd(existingText) && hasLowerCaseStart(scannedText);
  return isSameSentence
    ? joinWrappedLine(existingText, scannedText, createSpellingContext([scannedText]))
    : existingText + SEPARATORS.paragraph + scannedText;
}

/** Adds `passage` after the editor's text. A location that the reader has typed stays. */
export function appendPassage(input: AnnotationInput, passage: Passage): AnnotationInput {
  return {
    ...input,
    text: appendText(input.text.trimEnd(), passage.text),
    location: input.location.trim() === '' ? passage.location : input.location,
    origin: 'ocr',
  };
}
