import { getQuantile, mergeFragments, splitIntoRuns, type TextFragment } from './textFragments';

const MIN_COLUMN_FRAGMENT_COUNT = 3;
/** A heading may span two columns: this many fragments for each one in the shorter column. */
const MAX_CROSSING_RATIO = 0.25;
/** A column narrower than this part of the widest is the edge of the facing page. */
const MIN_COLUMN_WIDTH_RATIO = 0.5;
/** In character widths. Printed lines are at least twice this far apart. */
const MAX_ROW_OFFSET = 1;

/** Returns the x coordinate of a vertical gap that has a column of text on each side. */
function findGutter(fragments: readonly TextFragment[]): number | undefined {
  const gutters = fragments.flatMap(({ right: x }) => {
    const leftCount = fragments.filter(({ right }) => right <= x).length;
    const rightCount = fragments.filter(({ left }) => left > x).length;
    const smallerCount = Math.min(leftCount, rightCount);
    const crossingCount = fragments.length - leftCount - rightCount;
    const isGutter =
      smallerCount >= MIN_COLUMN_FRAGMENT_COUNT &&
      crossingCount <= smallerCount * MAX_CROSSING_RATIO;
    return isGutter ? [{ x, crossingCount }] : [];
  });
  return gutters.sort((first, second) => first.crossingCount - second.crossingCount)[0]?.x;
}

function splitIntoColumns(fragments: readonly TextFragment[]): TextFragment[][] {
  const gutterX = findGutter(fragments);
  if (gutterX === undefined) return [[...fragments]];
  const isLeftOfGutter = ({ left, right }: TextFragment): boolean => (left + right) / 2 <= gutterX;
  return [
    ...splitIntoColumns(fragments.filter(isLeftOfGutter)),
    ...splitIntoColumns(fragments.filter((fragment) => !isLeftOfGutter(fragment))),
  ];
}

/** The upper quartile ignores both the short last lines of paragraphs and a spanning heading. */
function measureColumn(column: readonly TextFragment[]): number {
  const widths = column.map(({ left, right }) => right - left);
  return getQuantile(widths, 0.75);
}

function mergeIntoRows(column: readonly TextFragment[]): TextFragment[] {
  const fragments = [...column].sort((first, second) => first.centerY - second.centerY);
  return splitIntoRuns(
    fragments,
    (previous, next) => next.centerY - previous.centerY < MAX_ROW_OFFSET,
  )
    .map((row) => row.sort((first, second) => first.left - second.left))
    .map(mergeFragments);
}

/** Returns the columns from left to right, each as its rows from top to bottom. */
export function arrangeInReadingOrder(fragments: readonly TextFragment[]): TextFragment[][] {
  const columns = splitIntoColumns(fragments);
  const minWidth = Math.max(...columns.map(measureColumn)) * MIN_COLUMN_WIDTH_RATIO;
  return columns.filter((column) => measureColumn(column) >= minWidth).map(mergeIntoRows);
}
