import { mapBatches, processItems, type LongTask } from '@/domain/longTask';

import type { ImportIssue, IssueReason } from '../../importIssues';
import type { CellReader, TableSource } from '../../sources/TableSource';
import { createBookCollector, hasOverlongDetails, isOverlongText } from '../bookCollector';
import { NO_POSITION } from '../clippings/position';
import type { ParsedFile, ParseOptions } from '../ParsedFile';
import { mapRow } from './mapRow';
import { getColumnIndex, type Table, type TableRow } from './Table';
import { detectSource } from './tableHeader';
import { detectDateOrder } from '../values/dates';
import { cleanLine } from '../values/text';

/** A row without a title is identified to the reader by its first cells. */
const SUBJECT_CELL_COUNT = 2;

interface ColumnLookup {
  /** Returns -1 for a column that the table does not have. */
  findColumnIndex(column: string): number;
  createCellReader(row: TableRow): CellReader;
  /** The columns that nothing has looked up so far. */
  listUnreadColumns(): string[];
}

function createColumnLookup({ columnNames }: Table, source: TableSource): ColumnLookup {
  const indexesByColumn = new Map<string, number>();

  function findColumnIndex(column: string): number {
    const index = indexesByColumn.get(column) ?? getColumnIndex(columnNames, column);
    indexesByColumn.set(column, index);
    return index;
  }

  function createCellReader({ cells }: TableRow): CellReader {
    return (...columns) => {
      const texts = columns.map((column) => cells[findColumnIndex(column)]?.trim());
      const text = texts.find(Boolean) ?? '';
      return source.unescapeCell?.(text) ?? text;
    };
  }

  return {
    findColumnIndex,
    createCellReader,
    listUnreadColumns() {
      const readIndexes = new Set(indexesByColumn.values());
      return columnNames.filter((name, index) => name.trim() !== '' && !readIndexes.has(index));
    },
  };
}

/**
 * A stray delimiter shifts the rest of its row. Some programs end every row with a delimiter, so a
 * surplus cell that is empty counts only when other rows have none.
 */
function createAlignmentCheck(
  { columnNames, rows }: Table,
  minCellCount: number,
): (row: TableRow) => boolean {
  const allowsEmptySurplus = rows.every(({ cells }) => cells.length !== columnNames.length);
  return ({ cells }) =>
    cells.length >= minCellCount &&
    cells.slice(columnNames.length).every((cell) => allowsEmptySurplus && cell.trim() === '');
}

export async function parseTable(
  table: Table,
  source: TableSource,
  options: ParseOptions,
  task: LongTask,
): Promise<ParsedFile> {
  const { findColumnIndex, createCellReader, listUnreadColumns } = createColumnLookup(
    table,
    source,
  );
  const { dateAdded, dateRead = [], alwaysFilled = 'title' } = source.columns;
  const isAligned = createAlignmentCheck(table, findColumnIndex(alwaysFilled) + 1);
  const dateTexts = await mapBatches(table.rows, task, (rows) =>
    rows
      .map(createCellReader)
      .flatMap((readCell) => [readCell(...dateAdded), readCell(...dateRead)]),
  );
  const { order, ambiguousDate } = detectDateOrder(dateTexts);
  const dateOrder = order ?? options.dateOrder ?? 'dayFirst';
  const collector = createBookCollector();
  const issues: ImportIssue[] = [];

  await processItems(table.rows, task, (row) => {
    const { rowNumber } = row;
    const readCell = createCellReader(row);
    const title = row.defect ? '' : cleanLine(readCell('title'));
    const reportIssue = (reason: IssueReason, detail?: string): void => {
      const subject = title || row.cells.filter(Boolean).slice(0, SUBJECT_CELL_COUNT).join(', ');
      issues.push({ reason, rowNumber, subject, detail });
    };

    if (row.defect) return reportIssue(row.defect);
    if (title === '') return reportIssue('missingTitle');
    if (!isAligned(row)) return reportIssue('columnCount');

    const { details, noteTexts } = mapRow(readCell, source, dateOrder, reportIssue);
    if (hasOverlongDetails(details) || noteTexts.some(isOverlongText)) {
      return reportIssue('tooLong');
    }
    const { rowNumber: firstRowNumber, annotations } = collector.addBook(rowNumber, details);
    if (firstRowNumber !== rowNumber) reportIssue('duplicateRow');
    for (const text of noteTexts) {
      if (annotations.some((note) => note.text === text)) continue;
      annotations.push({
        type: 'note',
        rowNumber,
        text,
        position: NO_POSITION,
        createdAt: details.finishedAt ?? details.createdAt,
        earlierVersions: [],
      });
    }
  });

  return {
    source: source.type,
    rowUnit: table.rowUnit,
    entryCount: table.rows.length,
    books: collector.books,
    issues,
    ambiguousDate,
    ignoredColumns: detectSource(table.columnNames) ? [] : listUnreadColumns(),
  };
}
