/** Joins the items of a list in one cell. A name or a tag can contain a comma. */
export const LIST_SEPARATOR = '; ';

const TEXT_PREFIX = "'";

// Excel in East Asian locales also accepts the full-width forms.
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const BOOLEAN_PATTERN = /^(?:true|false)$/i;
const DATE_WORD_PATTERN =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?\b|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|[ap]m\b/gi;
const DIGIT_PATTERN = /\d/;
const NUMERIC_PATTERN = /^[\d\s.,:/%$£€()e+-]+$/i;
/** Excel keeps the value of an integer of up to 11 digits, a hyphenated ISBN-13 and an ISO date. */
const PRESERVED_NUMBER_PATTERN = /^(?:[1-9]\d{0,10}|97[89]-\d{10}|\d{4}-\d\d-\d\d)$/;
const MAX_NUMERIC_LENGTH = 40;

/** True for text that Excel turns into a number, date or time: "007", "3:16", "August 1914". */
function isConvertedToNumber(text: string): boolean {
  if (text.length > MAX_NUMERIC_LENGTH || !DIGIT_PATTERN.test(text)) return false;
  return (
    !PRESERVED_NUMBER_PATTERN.test(text) &&
    NUMERIC_PATTERN.test(text.replace(DATE_WORD_PATTERN, ''))
  );
}

/** Leading apostrophes are ignored, so that unescapeCellText is the exact inverse. */
function needsTextPrefix(text: string): boolean {
  const value = text.startsWith(TEXT_PREFIX) ? text.replace(/^'+/, '') : text;
  return FORMULA_PATTERN.test(value) || BOOLEAN_PATTERN.test(value) || isConvertedToNumber(value);
}

/** Prefixes an apostrophe to `text` that a spreadsheet would evaluate or convert. */
export function escapeCellText(text: string): string {
  return needsTextPrefix(text) ? TEXT_PREFIX + text : text;
}

export function unescapeCellText(cell: string): string {
  return cell.startsWith(TEXT_PREFIX) && needsTextPrefix(cell) ? cell.slice(1) : cell;
}
