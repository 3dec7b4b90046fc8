import Papa from 'papaparse';

import type { ImportSourceType } from '@/domain/importJob';

import { createParserConfig, hasColumn } from './Table';
import { CALIBRE } from '../../sources/calibre';
import { ENDLEAF } from '../../sources/endleaf';
import { GOODREADS } from '../../sources/goodreads';
import { LIBRARY_THING } from '../../sources/libraryThing';
import { STORY_GRAPH } from '../../sources/storyGraph';
import type { TableSource } from '../../sources/TableSource';

const TABLE_SOURCES = [GOODREADS, STORY_GRAPH, LIBRARY_THING, CALIBRE, ENDLEAF];
const DELIMITERS = [',', '\t', ';', '|'];

export interface TableHeader {
  lineIndex: number;
  delimiter: string;
  columnNames: string[];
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

/** Finds the line that has a title column. It can follow a title row or a "sep=" line. */
export function findTableHeader(lines: readonly string[]): TableHeader | null {
  const headers = lines.flatMap((line, lineIndex) => {
    if (!line.toLowerCase().includes('title')) return [];
    return DELIMITERS.flatMap((delimiter) => {
      const [columnNames = []] = Papa.parse<string[]>(line, createParserConfig(delimiter)).data;
      if (!hasColumn(columnNames, 'title')) return [];
      return [{ lineIndex, delimiter, columnNames, source: detectSource(columnNames) }];
    });
  });
  return headers.find(({ source }) => source !== null) ?? headers[0] ?? null;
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
