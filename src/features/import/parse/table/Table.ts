import type { ParseConfig } from 'papaparse';

import type { IssueReason } from '../../importIssues';

export interface RowContent {
  cells: string[];
  /** Why the cells cannot be trusted. */
  defect?: IssueReason;
}

export interface TableRow extends RowContent {
  rowNumber: number;
}

export interface Table {
  rowUnit: 'Row' | 'Record';
  /** As written in the file. */
  columnNames: string[];
  rows: TableRow[];
}

/**
 * Without `newline` papaparse guesses the line ending, which takes quadratic time on Hermes. Its
 * fast mode splits the whole input, even when only the first rows are read.
 */
export function createParserConfig(delimiter: string): ParseConfig<string[]> {
  return { delimiter, newline: '\n', fastMode: false };
}

/** The delimiter of Excel in locales that have a decimal comma. */
export const WRAPPER_DELIMITER = ';';

/** Returns the line that a spreadsheet split into `cells` and padded with empty ones. */
export function joinWrappedCells(cells: readonly string[]): string {
  const lastFilledIndex = cells.map(Boolean).lastIndexOf(true);
  return cells.slice(0, lastFilledIndex + 1).join(WRAPPER_DELIMITER);
}

/** The legacy LibraryThing CSV wraps its column names in apostrophes. */
function createColumnKey(columnName: string): string {
  return columnName.toLowerCase().replace(/[\s_'"-]/g, '');
}

/** Ignores case and spacing. Returns -1 for a column that is absent. */
export function getColumnIndex(columnNames: readonly string[], column: string): number {
  return columnNames.map(createColumnKey).indexOf(createColumnKey(column));
}

export function hasColumn(columnNames: readonly string[], column: string): boolean {
  return getColumnIndex(columnNames, column) !== -1;
}
