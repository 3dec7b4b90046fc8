import type { LocationRange, Position } from './position';
import { listKindleKeywords } from '../../sources/kindleLanguages';
import { parseDate } from '../values/dates';

const ENTRY_KINDS = ['highlight', 'note', 'bookmark', 'article'] as const;
type EntryKind = (typeof ENTRY_KINDS)[number];

export interface ClippingMetadata {
  kind: EntryKind;
  position: Position;
  createdAt: number | null;
}

const KIND_KEYWORDS = ENTRY_KINDS.flatMap((kind) =>
  listKindleKeywords(kind).map((keyword) => ({ kind, keyword })),
);
const PAGE_PREFIXES = listKindleKeywords('pagePrefix');
const PAGE_SUFFIXES = listKindleKeywords('pageSuffix');
const LOCATION_KEYWORDS = listKindleKeywords('location');

const LINE_START_PATTERN = /^\s*[-–—]/;
const LEADING_PAGE_PATTERN = /^\s*(\d+(?:,\d{3})?|[ivxlcdm]+\b)/i;
const TRAILING_PAGE_PATTERN = /(\d+|[ivxlcdm]+)(?:-\w+)?\s*$/i;
const RANGE_PATTERN = /^\s*(?:No\.|#)?\s*(\d[\d,.]{0,10})(?:\s*(?:[-–]|t\/m)\s*(\d[\d,.]{0,10}))?/i;
const MAX_LINE_LENGTH = 300;

/** Matches `pattern` against the text after each of `keywords`, and returns the first match. */
function matchAfterKeyword(
  text: string,
  keywords: readonly string[],
  pattern: RegExp,
): RegExpExecArray | null {
  const lowerCaseText = text.toLowerCase();
  for (const keyword of keywords) {
    const index = lowerCaseText.indexOf(keyword);
    const match = index === -1 ? null : pattern.exec(text.slice(index + keyword.length));
    if (match) return match;
  }
  return null;
}

function keepDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function readPage(text: string): string | null {
  const page = matchAfterKeyword(text, PAGE_PREFIXES, LEADING_PAGE_PATTERN)?.[1];
  if (page) return page.replace(',', '');
  const suffix = PAGE_SUFFIXES.find((keyword) => text.includes(keyword));
  if (!suffix) return null;
  return TRAILING_PAGE_PATTERN.exec(text.slice(0, text.indexOf(suffix)))?.[1] ?? null;
}

function readLocationRange(text: string): LocationRange | null {
  const match = matchAfterKeyword(text, LOCATION_KEYWORDS, RANGE_PATTERN);
  if (!match?.[1]) return null;
  const startDigits = keepDigits(match[1]);
  const start = Number(startDigits);
  if (!match[2]) return { start, end: null };

  // Old firmware abbreviates the end: "1234-56" is 1234 to 1256.
  const endDigits = keepDigits(match[2]);
  const end = Number(startDigits.slice(0, -endDigits.length) + endDigits);
  return { start, end: Math.max(start, end) };
}

function readEntryKind(text: string, range: LocationRange | null): EntryKind | null {
  const lowerCaseText = text.toLowerCase();
  const match = KIND_KEYWORDS.find(({ keyword }) => lowerCaseText.includes(keyword));
  if (match) return match.kind;
  // Firmware updates rename the nouns, but only a highlight spans a range of locations.
  return range?.end ? 'highlight' : null;
}

/** Reads "- Your Highlight on page 12 | Location 180-182 | Added on …" in any Kindle language. */
export function parseMetadataLine(line: string): ClippingMetadata | null {
  const dateStart = line.lastIndexOf('|');
  if (dateStart === -1 || line.length > MAX_LINE_LENGTH || !LINE_START_PATTERN.test(line)) {
    return null;
  }
  const description = line.slice(0, dateStart).normalize('NFC');
  const range = readLocationRange(description);
  const kind = readEntryKind(description, range);
  if (!kind) return null;
  return {
    kind,
    position: { page: readPage(description), range },
    createdAt: parseDate(line.slice(dateStart + 1)),
  };
}
