import { padNumber } from './sortKeys';
import { foldText } from './text';

const ROMAN_NUMERAL = '(?=[ivxlc])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})';
const ROMAN_WORD_PATTERN = new RegExp(`^${ROMAN_NUMERAL}$`);
const FRONT_MATTER_PATTERN = new RegExp(
  `^(?:(?:(?:pp?\\.?|pages?)\\s*)?(?=[ivxlc]+\\b)${ROMAN_NUMERAL}(?![a-z])|preface|foreword|introduction|prologue)`,
);
const ROMAN_DIGIT_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

const SECTION_PREFIXES = { frontMatter: '0', numbered: '1', unnumbered: '2', missing: '3' };

function parseRomanNumeral(numeral: string): number {
  const values = Array.from(numeral, (digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce(
    (sum, value, index) => (value < (values[index + 1] ?? 0) ? sum - value : sum + value),
    0,
  );
}

function extractNumbers(foldedLocation: string): number[] {
  return (foldedLocation.match(/\d+|[a-z]+/g) ?? [])
    .map((word) => (ROMAN_WORD_PATTERN.test(word) ? parseRomanNumeral(word) : Number(word)))
    .filter(Number.isFinite);
}

/** A key that puts free-text locations ("xii", "p. 9", "Book IV") in reading order. */
export function createLocationSortKey(location: string | null): string {
  if (location === null) return SECTION_PREFIXES.missing;
  const foldedLocation = foldText(location);
  const numberKey = extractNumbers(foldedLocation).map(padNumber).join('');
  if (FRONT_MATTER_PATTERN.test(foldedLocation)) return SECTION_PREFIXES.frontMatter + numberKey;
  return numberKey === ''
    ? SECTION_PREFIXES.unnumbered + foldedLocation
    : SECTION_PREFIXES.numbered + numberKey;
}

/** Shows a bare number or range as a page reference, and any other location as typed. */
export function formatLocation(location: string): string {
  if (/^\d+$/.test(location)) return `p. ${location}`;
  return /^\d+\s*[-–]\s*\d+$/.test(location) ? `pp. ${location}` : location;
}
