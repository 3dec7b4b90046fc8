import Papa from 'papaparse';

import type { ImportSourceType } from '@/domain/importJob';

import { createParserConfig, hasColumn, joinWrappedCells, WRAPPER_DELIMITER } from './Table';
import { CALIBRE } from '../../sources/calibre';
import { ENDLEAF } from '../../sources/endleaf';
import { GOODREADS } from '../../sources/goodreads';
import { LIBRARY_THING } from '../../sources/libraryThing';
import { STORY_GRAPH } from '../../sources/storyGraph';
import type { TableSource } from '../../sources/TableSource';

const TABLE_SOURCES = [GOODREADS, STORY_GRAPH, LIBRARY_THING, CALIBRE, ENDLEAF];
const DELIMITERS = [',', '\t', ';', '|'];
/** One cell, which is quoted or followed by empty cells. */
const WRAPPED_LINE_PATTERN = /^(?:"(?:[^"]|"")+";*|[^";]+;+)$/;

export interface TableHeader {
  lineIndex: number;
  delimiter: string;
  columnNames: string[];
  /** A spreadsheet that splits at WRAPPER_DELIMITER has saved the lines of a CSV file as cells. */
  isWrapped: boolean;
  /** Null when no signature column is present. */
  source: TableSource | null;
}

export function detectSource(columnNames: readonly string[]): TableSource | null {
  const isPresent = (column: string): boolean => hasColumn(columnNames, column);
  const source = TABLE_SOURCES.find(({ signatureColumns, requiresFullSignature }) =>
    requiresFullSignature ? signatureColumns.every(isPresent) : signatureColumns.some(isPresent),
  );
  return source ?? null;
}

function splitLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, createParserConfig(delimiter)).data[0] ?? [];
}

function listHeaderCandidates(line: string, lineIndex: number): TableHeader[] {
  if (!line.toLowerCase().includes('title')) return [];
  const isWrapped = line.includes(',') && WRAPPED_LINE_PATTERN.test(line);
  const headerText = isWrapped ? joinWrappedCells(splitLine(line, WRAPPER_DELIMITER)) : line;
  return DELIMITERS.flatMap((delimiter) => {
    const columnNames = splitLine(headerText, delimiter);
    if (!hasColumn(columnNames, 'title')) return [];
    return [{ lineIndex, delimiter, columnNames, isWrapped, source: detectSource(columnNames) }];
  });
}

function countNamedColumns({ columnNames }: TableHeader): number {
  return columnNames.filter(Boolean).length;
}

/** Finds the line that has a title column. It can follow a title row or a "sep=" line. */
export function findTableHeader(lines: readonly string[]): TableHeader | null {
  const headers = lines.flatMap(listHeaderCandidates);
  const [widestHeader = null] = [...headers].sort(
    (first, second) => countNamedColumns(second) - countNamedColumns(first),
  );
  return headers.find(({ source }) => source !== null) ?? widestHeader;
}

/** For a header without a signature column. Only Calibre writes "title" in lower case. */
export function chooseFallbackSource(
  { columnNames }: TableHeader,
  selectedSource: ImportSourceType | undefined,
): TableSource {
  if (columnNames.includes('title')) return CALIBRE;
  const defaultSource = hasColumn(columnNames, 'authors') ? CALIBRE : GOODREADS;
  return TABLE_SOURCES.find(({ type }) => type === selectedSource) ?? defaultSource;
}
