import { foldText } from './text';

// The rest of a longer query is ignored, which bounds the cost of a pasted page.
export const MAX_QUERY_LENGTH = 500;
export const MAX_QUERY_TERM_COUNT = 32;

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

const QUERY_TERM_PATTERN = /["“„«]([^"“”»]*)(["”“»])?|[^\s"“”„«»]+/g;

/** Consecutive tokens to find. */
export interface SearchTerm {
  tokens: string[];
  /** True when the last token also matches the start of a longer word. */
  isPrefix: boolean;
}

/** UTF-16 offsets into a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** `foldedText` is a result of foldText. */
export function tokenizeFoldedText(foldedText: string): string[] {
  const pattern = NEEDS_UNICODE_PATTERN.test(foldedText) ? TOKEN_PATTERN : ASCII_TOKEN_PATTERN;
  return foldedText.match(pattern) ?? [];
}

export function tokenizeSearchText(text: string): string[] {
  return tokenizeFoldedText(foldText(text));
}

/** The form in which the search index stores `text`. */
export function normalizeSearchText(text: string): string {
  return tokenizeSearchText(text).join(' ');
}

/** Splits `query` at whitespace into prefixes. Text between quotation marks is one exact term. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const matches = query.slice(0, MAX_QUERY_LENGTH).matchAll(QUERY_TERM_PATTERN);
  return Array.from(matches, ([word, phrase, closingMark]) => ({
    tokens: tokenizeSearchText(phrase ?? word),
    isPrefix: closingMark === undefined,
  }))
    .filter((term) => term.tokens.length > 0)
    .slice(0, MAX_QUERY_TERM_COUNT);
}
