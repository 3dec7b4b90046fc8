import { foldText } from './text';

/** Terms past this count are ignored, which bounds the cost of a pasted page. */
const MAX_QUERY_TERM_COUNT = 32;

// Thai, Lao, Myanmar, Khmer, kana and Han put no spaces between words, so each letter is a token
// and a word is found as a phrase.
const UNSPACED_RANGES =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005\\u3040-\\u30FF\\u3400-\\u9FFF\\uF900-\\uFAFF\\uFF66-\\uFF9D\\u{20000}-\\u{323AF}';
const UNSPACED_TOKEN = `(?=[${UNSPACED_RANGES}])[\\p{L}\\p{N}][\\p{M}\\uFF9E\\uFF9F]*`;
const SPACED_LETTER = `(?![${UNSPACED_RANGES}\\u02BC])[\\p{L}\\p{N}]`;
const SPACED_TOKEN = `(?:[a-z]|${SPACED_LETTER})(?:[a-z]|${SPACED_LETTER}|\\u200D|[\\p{M}\\u00AD\\u200C\\u2060\\uFEFF])*`;
const TOKEN_PATTERN = new RegExp(`${SPACED_TOKEN}|${UNSPACED_TOKEN}`, 'gu');

// Most folded text is ASCII with typographic punctuation, where a plain class is much faster.
const NEEDS_UNICODE_PATTERN = /[^\t\n\r -~\u2010-\u2029]/;
const ASCII_TOKEN_PATTERN = /[a-z0-9]+/g;

const QUERY_TERM_PATTERN = /["“„]([^"“”]*)["”“]?|[^\s"“”„]+/g;

/** Consecutive tokens to find. The last one matches as a prefix. */
export type SearchTerm = string[];

/** UTF-16 offsets into the original text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export function tokenizeSearchText(text: string): string[] {
  const foldedText = foldText(text);
  const pattern = NEEDS_UNICODE_PATTERN.test(foldedText) ? TOKEN_PATTERN : ASCII_TOKEN_PATTERN;
  return foldedText.match(pattern) ?? [];
}

/** The form in which the search index stores `text`. */
export function normalizeSearchText(text: string): string {
  return tokenizeSearchText(text).join(' ');
}

/** Splits `query` at whitespace; words in double quotation marks form one term. */
export function parseSearchQuery(query: string): SearchTerm[] {
  return Array.from(query.matchAll(QUERY_TERM_PATTERN), ([word, phrase]) =>
    tokenizeSearchText(phrase ?? word),
  )
    .filter((term) => term.length > 0)
    .slice(0, MAX_QUERY_TERM_COUNT);
}

interface LocatedToken extends TextRange {
  value: string;
}

function locateTokens(text: string): LocatedToken[] {
  return Array.from(text.matchAll(TOKEN_PATTERN)).flatMap((match) =>
    tokenizeSearchText(match[0]).map((value) => ({
      value,
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
}

function isTermAtIndex(term: SearchTerm, tokens: LocatedToken[], startIndex: number): boolean {
  return term.every((expectedValue, offset) => {
    const value = tokens[startIndex + offset]?.value ?? '';
    return offset === term.length - 1 ? value.startsWith(expectedValue) : value === expectedValue;
  });
}

/** Returns the whole words of `text` that match `terms`, in order and without overlaps. */
export function findMatchRanges(text: string, terms: SearchTerm[]): TextRange[] {
  const tokens = locateTokens(text);
  const ranges: TextRange[] = [];
  tokens.forEach((token, index) => {
    for (const term of terms) {
      if (!isTermAtIndex(term, tokens, index)) continue;
      const end = tokens[index + term.length - 1]?.end ?? token.end;
      const previousRange = ranges.at(-1);
      if (previousRange && token.start <= previousRange.end) {
        previousRange.end = Math.max(previousRange.end, end);
      } else {
        ranges.push({ start: token.start, end });
      }
    }
  });
  return ranges;
}
