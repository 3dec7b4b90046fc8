import type { RecognizedLine } from '@/services/TextRecognizer';

import { classifyLineBreaks, hasGapAbove, type LineBreak } from './lineBreaks';
import { parseBarePageNumber, parseRunningHeadNumber } from './pageNumbers';
import { arrangeInReadingOrder } from './readingOrder';
import { hasSentenceEnd } from './sentences';
import { createTextFragments, type TextFragment } from './textFragments';

const MAX_MISREAD_NUMBER_LENGTH = 3;

/** One printed line of a photographed page. */
export interface PageLine {
  text: string;
  breakBefore: LineBreak;
  /** False for a running head, a running foot and a page number. */
  isBody: boolean;
  /** The number printed on the line's own page; a photo of an open book shows two. */
  pageNumber: string | null;
}

/** Returns the first or last of `rows` when it is a running head, a running foot or a number. */
function findMarginRow(rows: readonly TextFragment[], edge: 'top' | 'bottom'): TextFragment | null {
  const row = rows.at(edge === 'top' ? 0 : -1);
  if (!row || rows.length === 1) return null;
  if (parseBarePageNumber(row.text) !== null) return row;
  if (!hasGapAbove(rows, edge === 'top' ? 1 : rows.length - 1)) return null;

  if (row.text === row.text.toUpperCase()) return row;
  // A footnote also starts with a number, but is a sentence.
  if (hasSentenceEnd(row.text)) return null;
  const isMisreadNumber = row.text.length <= MAX_MISREAD_NUMBER_LENGTH;
  return isMisreadNumber || parseRunningHeadNumber(row.text) !== null ? row : null;
}

/** The footer comes first, because a number above the first page of a chapter is the chapter's. */
function findPageNumber(headerText = '', footerText = ''): string | null {
  return (
    parseBarePageNumber(footerText) ??
    parseBarePageNumber(headerText) ??
    parseRunningHeadNumber(headerText) ??
    parseRunningHeadNumber(footerText)
  );
}

function createColumnLines(rows: readonly TextFragment[]): PageLine[] {
  const header = findMarginRow(rows, 'top');
  const footer = findMarginRow(rows, 'bottom');
  const bodyRows = rows.filter((row) => row !== header && row !== footer);
  const lineBreaks = classifyLineBreaks(bodyRows);
  const pageNumber = findPageNumber(header?.text, footer?.text);

  return rows.map((row) => ({
    text: row.text,
    breakBefore: lineBreaks[bodyRows.indexOf(row)] ?? 'paragraph',
    isBody: bodyRows.includes(row),
    pageNumber,
  }));
}

/** Puts recognised lines in reading order. Returns none when they hold no letter or digit. */
export function createPageLines(recognizedLines: readonly RecognizedLine[]): PageLine[] {
  const textLines = recognizedLines.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  return arrangeInReadingOrder(createTextFragments(textLines)).flatMap(createColumnLines);
}
