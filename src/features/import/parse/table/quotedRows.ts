import Papa from 'papaparse';

import { throwIfCancelled, type LongTask } from '@/domain/longTask';
import { yieldToEventLoop } from '@/domain/scheduling';

import { ImportFileError } from '../ImportFileError';
import { createParserConfig, type RowContent } from './Table';
import type { TableHeader } from './tableHeader';

const ROWS_PER_CHUNK = 1000;
/** Each unclosed quotation mark can cost a scan to the end of the file. */
const MAX_UNCLOSED_QUOTE_COUNT = 100;
/** With fewer columns, a row that has only the title "Eat, Pray, Love" would look wrapped. */
const MIN_WRAPPED_COLUMN_COUNT = 8;

type RowFormat = Pick<TableHeader, 'delimiter' | 'columnNames'>;

interface Chunk {
  rows: RowContent[];
  /** Where the next chunk starts. */
  endOffset: number;
  hasUnclosedQuote: boolean;
}

/** An unclosed quotation mark would swallow the rows after it, so its line ends the chunk. */
function readChunk(text: string, { delimiter, columnNames }: RowFormat): Chunk {
  const chunk: Chunk = { rows: [], endOffset: text.length, hasUnclosedQuote: false };
  let rowStart = 0;
  Papa.parse<string[]>(text, {
    ...createParserConfig(delimiter),
    step({ data: cells, errors, meta }, parser) {
      const lineEnd = text.indexOf('\n', rowStart) + 1 || text.length;
      const isMultiline = lineEnd < meta.cursor;
      const isUsable = errors.length === 0 || (!isMultiline && cells.length === columnNames.length);
      const line = isUsable ? '' : text.slice(rowStart, lineEnd).trim();
      chunk.rows.push(isUsable ? { cells } : { cells: [line], defect: 'unbalancedQuote' });
      chunk.hasUnclosedQuote = !isUsable && isMultiline;

      rowStart = chunk.hasUnclosedQuote ? lineEnd : meta.cursor;
      if (chunk.hasUnclosedQuote || chunk.rows.length === ROWS_PER_CHUNK) {
        chunk.endOffset = rowStart;
        parser.abort();
      }
    },
  });
  return chunk;
}

/** A spreadsheet that did not recognise the delimiter saves each row as one quoted field. */
function unwrapRow(row: RowContent, { delimiter, columnNames }: RowFormat): RowContent {
  const [firstCell = ''] = row.cells;
  const isSingleCell = firstCell !== '' && row.cells.every((cell, index) => index === 0 || !cell);
  const isOrdinaryRow =
    row.cells.length === columnNames.length && columnNames.length < MIN_WRAPPED_COLUMN_COUNT;
  if (row.defect || !isSingleCell || isOrdinaryRow) return row;
  const cells = [delimiter, ',']
    .map((candidate) => Papa.parse<string[]>(firstCell, createParserConfig(candidate)).data[0])
    .find((candidateCells) => candidateCells?.length === columnNames.length);
  return cells ? { cells } : row;
}

/** Reads `text` with the quoting of RFC 4180. */
export async function readQuotedRows(
  text: string,
  format: RowFormat,
  task: LongTask,
): Promise<RowContent[]> {
  const rows: RowContent[] = [];
  let unclosedQuoteCount = 0;
  for (let offset = 0; offset < text.length;) {
    if (offset > 0) await yieldToEventLoop();
    throwIfCancelled(task);
    const chunk = readChunk(text.slice(offset), format);
    rows.push(...chunk.rows.map((row) => unwrapRow(row, format)));
    offset += chunk.endOffset;

    if (chunk.hasUnclosedQuote) unclosedQuoteCount += 1;
    if (unclosedQuoteCount > MAX_UNCLOSED_QUOTE_COUNT) {
      throw new ImportFileError(
        `Over ${MAX_UNCLOSED_QUOTE_COUNT} rows have quotation marks that are not closed. Export the file again.`,
      );
    }
  }
  return rows;
}
