import type { PageLine } from './pageLines';

/** The lines of one photo, and those that the reader has chosen. */
export interface ScannedPage {
  lines: readonly PageLine[];
  /** In the order of selection. The last one is where a range starts. */
  selectedIndexes: readonly number[];
}

function listUnselectedBodyIndexes(
  page: ScannedPage,
  fromIndex: number,
  toIndex: number,
): number[] {
  return page.lines.flatMap(({ isBody }, index) =>
    isBody && index >= fromIndex && index <= toIndex && !page.selectedIndexes.includes(index)
      ? [index]
      : [],
  );
}

function listSkippedIndexes(page: ScannedPage): number[] {
  const { selectedIndexes } = page;
  return listUnselectedBodyIndexes(
    page,
    Math.min(...selectedIndexes),
    Math.max(...selectedIndexes),
  );
}

function addToSelection(page: ScannedPage, indexes: readonly number[]): ScannedPage {
  return { ...page, selectedIndexes: [...new Set([...page.selectedIndexes, ...indexes])] };
}

export function toggleLine(page: ScannedPage, lineIndex: number): ScannedPage {
  if (!page.selectedIndexes.includes(lineIndex)) return addToSelection(page, [lineIndex]);
  return { ...page, selectedIndexes: page.selectedIndexes.filter((index) => index !== lineIndex) };
}

/** Selects `lineIndex`, and the body lines between it and the line that was selected last. */
export function selectRangeTo(page: ScannedPage, lineIndex: number): ScannedPage {
  const bounds = [page.selectedIndexes.at(-1) ?? lineIndex, lineIndex];
  const indexes = listUnselectedBodyIndexes(page, Math.min(...bounds), Math.max(...bounds));
  return addToSelection(page, [...indexes, lineIndex]);
}

export function hasSkippedLines(page: ScannedPage): boolean {
  return listSkippedIndexes(page).length > 0;
}

export function selectSkippedLines(page: ScannedPage): ScannedPage {
  return addToSelection(page, listSkippedIndexes(page));
}

export function isBodySelected(page: ScannedPage): boolean {
  return listUnselectedBodyIndexes(page, 0, Infinity).length === 0;
}

export function selectBody(page: ScannedPage): ScannedPage {
  return addToSelection(page, listUnselectedBodyIndexes(page, 0, Infinity));
}

export function clearSelection(page: ScannedPage): ScannedPage {
  return { ...page, selectedIndexes: [] };
}
