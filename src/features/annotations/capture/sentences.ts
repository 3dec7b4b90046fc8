const SENTENCE_END_PATTERN = /[.!?…]["'”’»)\]]*$/;
const SENTENCE_BOUNDARY_PATTERN = /[.!?]["'”’»)\]]*\s+(?=["'“‘«(¿¡]*\p{Lu})/gu;
/** A title or an initial, whose full stop ends no sentence. */
const ABBREVIATION_PATTERN = /\b(?:Mrs?|Ms|Dr|St|Prof|Rev|Capt|Col|Gen|[A-HJ-Z])$/;

export function hasSentenceEnd(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text);
}

export function hasLowerCaseStart(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

/** Returns the index at which each sentence after the first starts. */
function findSentenceStarts(text: string): number[] {
  return Array.from(text.matchAll(SENTENCE_BOUNDARY_PATTERN))
    .filter((boundary) => !ABBREVIATION_PATTERN.test(text.slice(0, boundary.index)))
    .map((boundary) => boundary.index + boundary[0].length);
}

/** Removes a partial sentence from each end of `text`, unless no whole sentence would remain. */
export function trimPartialSentences(text: string): string {
  const sentenceStarts = findSentenceStarts(text);
  const startIndex = hasLowerCaseStart(text) ? sentenceStarts.at(0) : 0;
  const endIndex = hasSentenceEnd(text) ? text.length : sentenceStarts.at(-1);
  return text.slice(startIndex, endIndex).trim() || text;
}
