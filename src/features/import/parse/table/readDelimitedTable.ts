import Papa from 'papaparse';

import { mapBatches, processItems, type LongTask } from '@/domain/longTask';

import { readQuotedRows } from './quotedRows';
import {
  createParserConfig,
  getColumnIndex,
  joinWrappedCells,
  WRAPPER_DELIMITER,
  type RowContent,
  type Table,
  type TableRow,
} from './Table';
import type { TableHeader } from './tableHeader';

function isBlank(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function isQuotedCell(cell: string): boolean {
  const hasOuterQuotes = cell.length > 1 && cell.startsWith('"') && cell.endsWith('"');
  return hasOuterQuotes && !cell.slice(1, -1).replaceAll('""', '').includes('"');
}

/** A spreadsheet quotes each cell that has a quotation mark, and doubles it; Excel also quotes names. */
function hasSpreadsheetQuoting(rows: readonly string[][], authorIndex: number): boolean {
  const cellsWithQuotes = rows.flatMap((cells) => cells.filter((cell) => cell.includes('"')));
  return (
    cellsWithQuotes.every(isQuotedCell) &&
    (cellsWithQuotes.some((cell) => cell.includes('""')) ||
      rows.some((cells) => cells[authorIndex]?.startsWith('"')))
  );
}

function isRectangular(rows: readonly string[][], { columnNames }: TableHeader): boolean {
  return rows.every((cells) => cells.length === columnNames.length || isBlank(cells));
}

/** In LibraryThing's TSV a quotation mark is text, unless a spreadsheet has saved the file since. */
async function readRows(text: string, header: TableHeader, task: LongTask): Promise<RowContent[]> {
  const authorIndex = getColumnIndex(header.columnNames, 'primary author');
  if (header.delimiter !== '\t' || authorIndex === -1) return readQuotedRows(text, header, task);

  const rows = await mapBatches(text.split('\n'), task, (lines) =>
    lines.map((line) => line.split('\t')),
  );
  const needsQuoting =
    !isRectangular(rows, header) &&
    isRectangular(Papa.parse(text, createParserConfig('\t')).data, header);
  return needsQuoting || hasSpreadsheetQuoting(rows, authorIndex)
    ? readQuotedRows(text, header, task)
    : rows.map((cells) => ({ cells }));
}

async function unwrapLines(text: string, task: LongTask): Promise<string> {
  const rows = await readQuotedRows(text, { delimiter: WRAPPER_DELIMITER, columnNames: [] }, task);
  return rows.map(({ cells }) => joinWrappedCells(cells)).join('\n');
}

/** Reads the rows after `header`, numbered as a spreadsheet shows them. `text` has LF line ends. */
export async function readDelimitedTable(
  text: string,
  header: TableHeader,
  task: LongTask,
): Promise<Table> {
  const { lineIndex, columnNames } = header;
  const bodyStart = text.split('\n', lineIndex + 1).join('\n').length + 1;
  const savedBody = text.slice(bodyStart);
  const body = header.isWrapped ? await unwrapLines(savedBody, task) : savedBody;
  // Two exports that were joined repeat the header.
  const isHeader = (cells: string[]): boolean =>
    columnNames.every((name, index) => cells[index]?.trim() === name.trim());

  const rows: TableRow[] = [];
  let rowNumber = lineIndex + 1;
  await processItems(await readRows(body, header, task), task, (row) => {
    rowNumber += 1;
    if (!isBlank(row.cells) && !isHeader(row.cells)) rows.push({ ...row, rowNumber });
  });
  return { rowUnit: 'Row', columnNames, rows };
}
