import { KINDLE_LANGUAGES } from '../../sources/kindleLanguages';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type CalendarDate = [year: number, month: number, day: number];
type ClockTime = [hour: number, minute: number, second: number];

const TIME_PATTERN = /(\d\d?) ?[:h时時] ?(\d\d)(?: ?(?::|min|分) ?(\d\d))?/;
const PM_PATTERN = /[\d\s]p\.?\s?m\b|下午|晚上|午後/;
const AM_PATTERN = /\d\s?a\.?\s?m\b|上午|凌晨|午前/;
const YEAR_FIRST_PATTERN = /^\D*(\d{4})(?:[-/.年] ?(\d\d?)(?:[-/.月] ?(\d\d?))?)?\D*$/;
const YEAR_LAST_PATTERN = /^\[?(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_NUMBER_PATTERN = /^\d{5}(?:\.\d+)?$/;
const WORD_SEPARATOR_PATTERN = /[\s,./-]+/;

/** A date without a time is stored at noon, so it keeps its day in other time zones. */
const NOON: ClockTime = [12, 0, 0];
const LAST_TWO_DIGIT_YEAR = 68;
const MIN_YEAR = 1900;

const MONTH_NUMBERS = new Map(
  [
    ...Object.values(KINDLE_LANGUAGES).flatMap(({ months }) => months ?? []),
    'jan feb mar apr may jun jul aug sep oct nov dec',
  ].flatMap((months) => months.split(' ').map((name, index) => [name, index + 1] as const)),
).set('sept', 9);

function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (year <= LAST_TWO_DIGIT_YEAR ? 2000 : 1900);
}

/** Reads "monday, march 4, 2024", "4 de marzo de 2024" and "4-mar-24". */
function readNamedMonthDate(text: string): CalendarDate | null {
  let month: number | undefined;
  const numbers: number[] = [];
  for (const word of text.split(WORD_SEPARATOR_PATTERN)) {
    const number = parseInt(word, 10);
    if (Number.isNaN(number)) month = MONTH_NUMBERS.get(word) ?? month;
    else numbers.push(number);
  }
  const year = numbers.pop();
  return month && year !== undefined ? [expandYear(year), month, numbers[0] ?? 1] : null;
}

function readYearFirstDate(text: string): CalendarDate | null {
  const match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  return match && [Number(match[1]), Number(match[2] ?? 1), Number(match[3] ?? 1)];
}

function readYearLastDate(text: string, order: DateOrder): CalendarDate | null {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;
  const [first, second, year] = [Number(match[1]), Number(match[2]), expandYear(Number(match[3]))];
  const isDayFirst = first > 12 || (second <= 12 && order === 'dayFirst');
  return isDayFirst ? [year, second, first] : [year, first, second];
}

/** Spreadsheets count days from 30 December 1899. */
function readSerialNumberDate(text: string): CalendarDate | null {
  if (!SERIAL_NUMBER_PATTERN.test(text)) return null;
  const date = new Date(1899, 11, 30 + parseInt(text, 10), ...NOON);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()];
}

function readClockTime(match: RegExpExecArray): ClockTime {
  let hour = Number(match[1]);
  // Chinese and Japanese put the half of the day before the time, other languages after it.
  const timeText = match.input.slice(Math.max(0, match.index - 3));
  if (hour < 12 && PM_PATTERN.test(timeText)) hour += 12;
  else if (hour === 12 && AM_PATTERN.test(timeText)) hour = 0;
  return [hour % 24, Number(match[2]), Number(match[3] ?? 0)];
}

/** Returns the timestamp of the wall-clock time in `text`; a time zone in it is ignored. */
export function parseDate(text: string, order: DateOrder = 'dayFirst'): number | null {
  const lowerCaseText = text.toLowerCase();
  const timeMatch = TIME_PATTERN.exec(lowerCaseText);
  const dateText = lowerCaseText.slice(0, timeMatch?.index).trim();
  const calendarDate =
    readNamedMonthDate(dateText) ??
    readYearFirstDate(dateText) ??
    readYearLastDate(dateText, order) ??
    readSerialNumberDate(dateText);
  if (!calendarDate) return null;

  const [year, month, day] = calendarDate;
  const date = new Date(year, month - 1, day, ...(timeMatch ? readClockTime(timeMatch) : NOON));
  const isValid = year >= MIN_YEAR && date.getMonth() === month - 1 && date.getDate() === day;
  return isValid ? date.getTime() : null;
}

interface DateOrderEvidence {
  /** Null when no date shows the order, or when two dates disagree. */
  order: DateOrder | null;
  /** A date that depends on the order, when `order` is null. */
  ambiguousDate: string | null;
}

export function detectDateOrder(dateTexts: readonly string[]): DateOrderEvidence {
  const orders = new Set<DateOrder>();
  let ambiguousDate: string | null = null;
  for (const text of dateTexts) {
    const match = YEAR_LAST_PATTERN.exec(text);
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (first > 12) orders.add('dayFirst');
    else if (second > 12) orders.add('monthFirst');
    else if (first !== second && parseDate(text) !== null) ambiguousDate ??= text;
  }
  const [order] = orders;
  return order && orders.size === 1
    ? { order, ambiguousDate: null }
    : { order: null, ambiguousDate };
}
