import Papa from 'papaparse';

import { createColumnKey, hasColumn, type Table, type TableRow } from './Table';
import type { TableHeader } from './tableHeader';

type RowContent = Omit<TableRow, 'rowNumber'>;

const LIBRARY_THING_AUTHOR_COLUMN = 'primary author';

/**
 * Appends the rows of `text` to `rows`. An unclosed quotation mark would swallow the rows after it,
 * so reading stops at the end of its line. Returns the text that is still to be read.
 */
function readUntilDefect(text: string, header: TableHeader, rows: RowContent[]): string {
  let rowStart = 0;
  let remainingText = '';
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    // Without it papaparse guesses the line ending, which takes quadratic time on Hermes.
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      const lineEnd = text.indexOf('\n', rowStart);
      const isMultiline = lineEnd !== -1 && lineEnd + 1 < meta.cursor;
      const isAligned = !isMultiline && cells.length === header.columnNames.length;
      if (errors.length === 0 || isAligned) {
        rows.push({ cells });
      } else {
        const line = text.slice(rowStart, lineEnd === -1 ? undefined : lineEnd);
        rows.push({ cells: [line], defect: 'unbalancedQuote' });
        if (isMultiline) {
          remainingText = text.slice(lineEnd + 1);
          parser.abort();
        }
      }
      rowStart = meta.cursor;
    },
  });
  return remainingText;
}

/** A spreadsheet that did not recognise the delimiter saves each row as one quoted field. */
function unwrapRow(row: RowContent, { delimiter, columnNames }: TableHeader): RowContent {
  const [firstCell = ''] = row.cells;
  if (row.defect || row.cells.some((cell, index) => index > 0 && cell !== '')) return row;
  const cells = [delimiter, ',']
    .map((candidate) => Papa.parse<string[]>(firstCell, { delimiter: candidate, newline: '\n' }))
    .map(({ data }) => data[0])
    .find((candidateCells) => candidateCells?.length === columnNames.length);
  return cells ? { cells } : row;
}

function readQuotedRows(text: string, header: TableHeader): RowContent[] {
  const rows: RowContent[] = [];
  let remainingText = text;
  while (remainingText !== '') remainingText = readUntilDefect(remainingText, header, rows);
  return rows.map((row) => unwrapRow(row, header));
}

function isQuotedCell(cell: string): boolean {
  const hasOuterQuotes = cell.length > 1 && cell.startsWith('"') && cell.endsWith('"');
  return hasOuterQuotes && !cell.slice(1, -1).replaceAll('""', '').includes('"');
}

function unquoteCell(cell: string): string {
  return isQuotedCell(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;
}

/**
 * In LibraryThing's TSV a quotation mark is text. A spreadsheet that saves the file again quotes
 * every cell that has one, and doubles it; Excel also quotes "Last, First".
 */
function readLibraryThingRows(text: string, { columnNames }: TableHeader): RowContent[] {
  const rows = text.split('\n').map((line) => line.split('\t'));
  const authorIndex = columnNames
    .map(createColumnKey)
    .indexOf(createColumnKey(LIBRARY_THING_AUTHOR_COLUMN));
  const cellsWithQuotes = rows.flatMap((cells) => cells.filter((cell) => cell.includes('"')));
  const isSavedBySpreadsheet =
    cellsWithQuotes.every(isQuotedCell) &&
    (cellsWithQuotes.some((cell) => cell.includes('""')) ||
      rows.some((cells) => cells[authorIndex]?.startsWith('"')));
  return rows.map((cells) => ({ cells: isSavedBySpreadsheet ? cells.map(unquoteCell) : cells }));
}

/** Reads the rows after `header`, numbered as a spreadsheet shows them. `text` has LF line ends. */
export function readDelimitedTable(text: string, header: TableHeader): Table {
  const { lineIndex, delimiter, columnNames } = header;
  const body = text.slice(text.split('\n', lineIndex + 1).join('\n').length + 1);
  const isLibraryThingTsv =
    delimiter === '\t' && hasColumn(columnNames, LIBRARY_THING_AUTHOR_COLUMN);
  const rows = isLibraryThingTsv
    ? readLibraryThingRows(body, header)
    : readQuotedRows(body, header);
  return {
    rowUnit: 'Row',
    columnNames,
    rows: rows
      .map((row, index) => ({ ...row, rowNumber: lineIndex + index + 2 }))
      .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''))
      // Two exports that were joined repeat the header.
      .filter(
        ({ cells }) => !columnNames.every((name, index) => cells[index]?.trim() === name.trim()),
      ),
  };
}
