import { tokenizeFoldedText, type SearchTerm, type TextRange } from '@/domain/searchText';
import { foldText } from '@/domain/text';

/** Folding keeps the length of ASCII, dashes and curly quotation marks. */
const MAY_CHANGE_LENGTH_PATTERN = /[^\t\n\r -~\u2012-\u2015\u2018-\u201F]/;

function isTermAtIndex(term: SearchTerm, tokens: string[], startIndex: number): boolean {
  return term.tokens.every((expectedToken, offset) => {
    const token = tokens[startIndex + offset] ?? '';
    const isPrefix = term.isPrefix && offset === term.tokens.length - 1;
    return isPrefix ? token.startsWith(expectedToken) : token === expectedToken;
  });
}

function findFoldedRanges(foldedText: string, terms: readonly SearchTerm[]): TextRange[] {
  const tokens = tokenizeFoldedText(foldedText);
  const tokenRanges: TextRange[] = [];
  for (const token of tokens) {
    const start = foldedText.indexOf(token, tokenRanges.at(-1)?.end);
    tokenRanges.push({ start, end: start + token.length });
  }

  const ranges: TextRange[] = [];
  tokenRanges.forEach(({ start }, index) => {
    for (const term of terms) {
      const end = tokenRanges[index + term.tokens.length - 1]?.end;
      if (end !== undefined && isTermAtIndex(term, tokens, index)) ranges.push({ start, end });
    }
  });
  return ranges;
}

/** For each code unit of foldText(text), the range of the character of `text` that produced it. */
function mapFoldedOffsets(text: string): TextRange[] {
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const character of text) {
    const range = { start, end: start + character.length };
    const foldedLength = MAY_CHANGE_LENGTH_PATTERN.test(character) ? foldText(character).length : 1;
    const previousRange = sourceRanges.at(-1);
    // An accent that folding removes belongs to the letter before it.
    if (foldedLength === 0 && previousRange) previousRange.end = range.end;
    for (let count = 0; count < foldedLength; count += 1) sourceRanges.push(range);
    start = range.end;
  }
  return sourceRanges;
}

function convertToSourceRanges(text: string, foldedRanges: TextRange[]): TextRange[] {
  if (foldedRanges.length === 0 || !MAY_CHANGE_LENGTH_PATTERN.test(text)) return foldedRanges;
  const sourceRanges = mapFoldedOffsets(text);
  return foldedRanges.map(({ start, end }) => ({
    start: sourceRanges[start]?.start ?? 0,
    end: sourceRanges[end - 1]?.end ?? text.length,
  }));
}

function mergeRanges(sortedRanges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

/**
 * Returns the whole words of `text` that match `terms`, in order and without overlaps. It matches
 * on the same tokens as the index, then maps their offsets back to `text`.
 */
export function findMatchRanges(text: string, terms: readonly SearchTerm[]): TextRange[] {
  return mergeRanges(convertToSourceRanges(text, findFoldedRanges(foldText(text), terms)));
}
