import type { TextRange } from '@/domain/searchText';

/** `ranges` are the highlighted parts of `text`, in order and without overlaps. */
export interface TextWithHighlights {
  text: string;
  ranges: TextRange[];
}

export type RangeFinder = (text: string) => TextRange[];

const ELLIPSIS = '…';
/** The share of an excerpt that precedes its first highlight. */
const LEADING_CONTEXT_FRACTION = 0.25;
/** How far an edge of an excerpt moves to reach a space. */
const MAX_BOUNDARY_DISTANCE = 20;
/** A combining mark or a low surrogate, either of which continues the character before it. */
const CONTINUATION_PATTERN = /[\p{M}\uDC00-\uDFFF]/u;

export function createPlainText(text: string): TextWithHighlights {
  return { text, ranges: [] };
}

export function highlightText(text: string, findRanges: RangeFinder): TextWithHighlights {
  return { text, ranges: findRanges(text) };
}

export function hasHighlight({ ranges }: TextWithHighlights): boolean {
  return ranges.length > 0;
}

export function shiftRanges(ranges: readonly TextRange[], distance: number): TextRange[] {
  return ranges.map(({ start, end }) => ({ start: start + distance, end: end + distance }));
}

function sliceText(content: TextWithHighlights, start: number, end: number): TextWithHighlights {
  const clippedRanges = content.ranges
    .map((range) => ({ start: Math.max(range.start, start), end: Math.min(range.end, end) }))
    .filter((range) => range.start < range.end);
  return { text: content.text.slice(start, end), ranges: shiftRanges(clippedRanges, -start) };
}

export function joinTexts(
  parts: readonly TextWithHighlights[],
  separator: string,
): TextWithHighlights {
  const joinedText = createPlainText('');
  parts.forEach(({ text, ranges }, index) => {
    if (index > 0) joinedText.text += separator;
    joinedText.ranges.push(...shiftRanges(ranges, joinedText.text.length));
    joinedText.text += text;
  });
  return joinedText;
}

/** Highlights `items` as the index stores them: joined by spaces, so a phrase can span two. */
export function highlightList(
  items: readonly string[],
  findRanges: RangeFinder,
): TextWithHighlights[] {
  if (items.length === 0) return [];
  const content = highlightText(items.join(' '), findRanges);
  let start = 0;
  return items.map((item) => {
    const part = sliceText(content, start, start + item.length);
    start += item.length + 1;
    return part;
  });
}

/** Returns the start of the first highlight that has the most distinct ones within `length`. */
function findDensestOffset({ text, ranges }: TextWithHighlights, length: number): number {
  let best = { offset: 0, wordCount: 0 };
  ranges.forEach(({ start: offset }, firstIndex) => {
    const words = new Set<string>();
    for (let index = firstIndex; index < ranges.length; index += 1) {
      const range = ranges[index];
      if (!range || range.start >= offset + length) break;
      words.add(text.slice(range.start, range.end).toLowerCase());
    }
    if (words.size > best.wordCount) best = { offset, wordCount: words.size };
  });
  return best.offset;
}

/** Moves `offset` in `direction` to a nearby space, or else to the start of a character. */
function findBoundary(text: string, offset: number, direction: 1 | -1): number {
  for (let distance = 0; distance <= MAX_BOUNDARY_DISTANCE; distance += 1) {
    const index = offset + distance * direction;
    if (index <= 0) return 0;
    if (index >= text.length) return text.length;
    if (text[index] === ' ') return direction === 1 ? index : index + 1;
  }
  let index = offset;
  while (index > 0 && CONTINUATION_PATTERN.test(text.charAt(index))) index += direction;
  return index;
}

/** Cuts `content` to one paragraph of about `length` code units around its highlights. */
export function createExcerpt(content: TextWithHighlights, length: number): TextWithHighlights {
  const text = content.text.replace(/[\t\n\r]/g, ' ');
  const paragraph = { text, ranges: content.ranges };
  if (text.length <= length) return paragraph;

  const leadingLength = Math.floor(length * LEADING_CONTEXT_FRACTION);
  const matchOffset = findDensestOffset(paragraph, length - leadingLength);
  const offset = Math.max(0, Math.min(matchOffset - leadingLength, text.length - length));
  const start = findBoundary(text, offset, -1);
  const end = findBoundary(text, offset + length, 1);
  return joinTexts(
    [
      createPlainText(start > 0 ? ELLIPSIS : ''),
      sliceText(paragraph, start, end),
      createPlainText(end < text.length ? ELLIPSIS : ''),
    ],
    '',
  );
}
