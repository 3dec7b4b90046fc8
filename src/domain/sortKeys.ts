import { getSurname } from './authors';
import { collapseWhitespace, foldText } from './text';

/** Latin, Greek and Cyrillic: the scripts whose letter order differs between locales. */
const ALPHABET_RANGES = [
  [0x61, 0x7a],
  [0xdf, 0x21b],
  [0x3ac, 0x3ce],
  [0x430, 0x491],
] as const;
const FIRST_LETTER_WEIGHT = 0x100;
const NUMBER_WIDTH = 8;
const MAX_KEY_LENGTH = 80;
const LAST_KEY = '\uFFFD';

const LEADING_ARTICLE_PATTERN = /^(?:the|an?) /;
const IGNORED_CHARACTER_PATTERN = /[^\p{L}\p{N}\p{M}\s]/gu;

const letterWeightsByLocale = new Map<string, Map<string, string>>();

function listLowerCaseLetters(): string[] {
  return ALPHABET_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCharCode(first + offset)),
  ).filter((character) => /\p{Ll}/u.test(character));
}

/** Ranks the letters that `locale` treats as distinct, such as å in Swedish but not in German. */
function createLetterWeights(locale: string): Map<string, string> {
  const collator = new Intl.Collator(locale, { sensitivity: 'base' });
  const alphabet = listLowerCaseLetters()
    .filter((letter) => {
      const baseLetter = foldText(letter);
      return baseLetter === letter || collator.compare(letter, baseLetter) !== 0;
    })
    .sort((first, second) => collator.compare(first, second));
  return new Map(
    alphabet.map((letter, rank) => [letter, String.fromCharCode(FIRST_LETTER_WEIGHT + rank)]),
  );
}

export function padNumber(value: number | string): string {
  return String(value).padStart(NUMBER_WIDTH, '0');
}

/** SQLite has no locale collation on phones, so it sorts by keys whose binary order is the locale's. */
function createCollationKey(text: string, locale: string): string {
  const weights = letterWeightsByLocale.get(locale) ?? createLetterWeights(locale);
  letterWeightsByLocale.set(locale, weights);
  return Array.from(text.replace(/\d+/g, padNumber))
    .slice(0, MAX_KEY_LENGTH)
    .map(
      (character) =>
        weights.get(character) ??
        Array.from(foldText(character), (letter) => weights.get(letter) ?? letter).join(''),
    )
    .join('');
}

function prepareSortText(text: string): string {
  return collapseWhitespace(
    text.normalize('NFC').toLowerCase().replace(IGNORED_CHARACTER_PATTERN, ''),
  );
}

export function removeLeadingArticle(lowerCaseTitle: string): string {
  return lowerCaseTitle.replace(LEADING_ARTICLE_PATTERN, '');
}

/** Ignores punctuation and a leading English article, and orders numbers by value. */
export function createTitleSortKey(title: string, locale: string): string {
  const sortText = removeLeadingArticle(prepareSortText(title));
  return createCollationKey(sortText, locale) || LAST_KEY;
}

/** Orders by the first author's surname, then full name. Books without an author come last. */
export function createAuthorSortKey([author = '']: string[], locale: string): string {
  return createCollationKey(prepareSortText(`${getSurname(author)} ${author}`), locale) || LAST_KEY;
}
