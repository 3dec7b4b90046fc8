import type { IssueReason } from '../../importIssues';

export interface TableRow {
  rowNumber: number;
  cells: string[];
  /** Why the cells cannot be trusted. */
  defect?: IssueReason;
}

export interface Table {
  rowUnit: 'Row' | 'Record';
  /** As written in the file. */
  columnNames: string[];
  rows: TableRow[];
}

/** The legacy LibraryThing CSV wraps its column names in apostrophes. */
export function createColumnKey(columnName: string): string {
  return columnName.toLowerCase().replace(/[\s_'"-]/g, '');
}

export function hasColumn(columnNames: readonly string[], column: string): boolean {
  const key = createColumnKey(column);
  return columnNames.some((name) => createColumnKey(name) === key);
}
