/** A number alone, perhaps between ornaments: "108", "- 108 -", "[xii]". */
const BARE_NUMBER_PATTERN =
  /^[-–—·•*~|[( ]*([1-9]\d{0,3}|(?=[ivx])x{0,3}(?:ix|iv|v?i{0,3}))[-–—·•*~|\]) ]*$/;
const DIVISION_PATTERN =
  /\b(?:act|book|canto|chapter|figure|part|scene|section|table|volume) \d+/gi;
const OUTER_NUMBER_PATTERN = /^[1-9]\d*(?= )| [1-9]\d*$/g;
/** A larger number beside a title is more likely a year. */
const MAX_RUNNING_HEAD_NUMBER = 1399;

export function parseBarePageNumber(text: string): string | null {
  return BARE_NUMBER_PATTERN.exec(text)?.[1] ?? null;
}

/** Finds the page number at either end of a running head, such as "108 THE SALT REGENT". */
export function parseRunningHeadNumber(text: string): string | null {
  const pageNumber = text
    .replace(DIVISION_PATTERN, 'division')
    .match(OUTER_NUMBER_PATTERN)
    ?.map(Number)
    .find((number) => number <= MAX_RUNNING_HEAD_NUMBER);
  return pageNumber?.toString() ?? null;
}
