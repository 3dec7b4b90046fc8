import { hasLowerCaseStart, hasSentenceEnd } from './sentences';
import { getQuantile, type TextFragment } from './textFragments';

/** In character widths. */
const MIN_INDENT = 1.2;
/** In character widths: a space, and the error of estimating a word's width from its length. */
const WORD_FIT_MARGIN = 3;
/** A gap of this many line spacings separates paragraphs, or a running head from the body. */
const MIN_GAP_RATIO = 1.35;
/** Perspective makes margins drift, so a row is compared only with this many on each side. */
const NEARBY_ROW_COUNT = 4;
const MIN_VERSE_BREAK_COUNT = 2;
const MIN_VERSE_BREAK_RATIO = 0.3;

/** Why a line starts: the one before was full, it is a line of verse, or it opens a paragraph. */
export type LineBreak = 'wrap' | 'verse' | 'paragraph';

export function hasGapAbove(rows: readonly TextFragment[], index: number): boolean {
  const spacings = rows.map((row, rowIndex) => row.centerY - (rows[rowIndex - 1] ?? row).centerY);
  return (spacings[index] ?? 0) > getQuantile(spacings.slice(1), 0.5) * MIN_GAP_RATIO;
}

function isIndented(rows: readonly TextFragment[], index: number): boolean {
  const leftEdges = rows.slice(Math.max(0, index - 1), index + 2).map(({ left }) => left);
  return (rows[index]?.left ?? 0) - Math.min(...leftEdges) > MIN_INDENT;
}

/** True when the first word of the row at `index` would have fitted on the row above. */
function isEarlyBreak(rows: readonly TextFragment[], index: number): boolean {
  const [previous, row] = [rows[index - 1], rows[index]];
  if (!previous || !row) return false;
  const nearbyRows = rows.slice(Math.max(0, index - NEARBY_ROW_COUNT), index + NEARBY_ROW_COUNT);
  const spareWidth = Math.max(...nearbyRows.map(({ right }) => right)) - previous.right;
  const [firstWord = ''] = row.text.split(' ');
  return spareWidth > firstWord.length + WORD_FIT_MARGIN;
}

function isMidSentence(rows: readonly TextFragment[], index: number): boolean {
  if (hasLowerCaseStart(rows[index]?.text ?? '')) return true;
  const previous = rows[index - 1];
  return previous !== undefined && !hasSentenceEnd(previous.text) && !/[:"”»]$/.test(previous.text);
}

/** Prose breaks a line early only between sentences. */
function isVerse(rows: readonly TextFragment[]): boolean {
  const midSentenceIndexes = [...rows.keys()].filter((index) => isMidSentence(rows, index));
  const breakCount = midSentenceIndexes.filter((index) => isEarlyBreak(rows, index)).length;
  return (
    breakCount >= Math.max(MIN_VERSE_BREAK_COUNT, midSentenceIndexes.length * MIN_VERSE_BREAK_RATIO)
  );
}

function isParagraphStart(rows: readonly TextFragment[], index: number): boolean {
  if (hasLowerCaseStart(rows[index]?.text ?? '')) return false;
  // A full stop is easily misread, so both signs together outweigh a missing one.
  return isMidSentence(rows, index)
    ? isIndented(rows, index) && isEarlyBreak(rows, index)
    : isIndented(rows, index) || isEarlyBreak(rows, index);
}

/** Returns the break before each of `rows`, which are the body of one column. */
export function classifyLineBreaks(rows: readonly TextFragment[]): LineBreak[] {
  const isVerseColumn = isVerse(rows);
  return rows.map((_row, index) => {
    if (hasGapAbove(rows, index)) return 'paragraph';
    if (isVerseColumn) return 'verse';
    return isParagraphStart(rows, index) ? 'paragraph' : 'wrap';
  });
}
