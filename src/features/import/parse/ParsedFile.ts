import type { ImportableFields, ImportSourceType } from '@/domain/importJob';
import type { AnnotationType, ReadingStatus } from '@/domain/records';

import type { ImportIssue } from '../importIssues';
import type { Position } from './clippings/position';
import type { DateOrder } from './values/dates';

export interface BookDetails extends Omit<ImportableFields, 'status'> {
  /** Null when the file gives none. */
  status: ReadingStatus | null;
  createdAt: number | null;
}

export interface AnnotationVersion {
  type: AnnotationType;
  text: string;
  position: Position;
}

export interface ParsedAnnotation extends AnnotationVersion {
  rowNumber: number;
  createdAt: number | null;
  /** The entries of the file that this one supersedes. */
  earlierVersions: AnnotationVersion[];
}

export interface ParsedBook {
  rowNumber: number;
  details: BookDetails;
  annotations: ParsedAnnotation[];
}

/** What a file says, with its own repeats collapsed. It does not depend on the library. */
export interface ParsedFile<Item extends ParsedBook = ParsedBook> {
  source: ImportSourceType;
  /** What rowNumber counts: spreadsheet rows, lines of text or JSON records. */
  rowUnit: 'Row' | 'Line' | 'Record';
  entryCount: number;
  books: Item[];
  issues: ImportIssue[];
  /** A date such as "04/03/2026", when nothing in the file shows which number is the day. */
  ambiguousDate: string | null;
  /** Listed only when the header belongs to no source, so its columns may have other names. */
  ignoredColumns: string[];
}

export interface ParseOptions {
  /** Decides only when the header belongs to no source. */
  selectedSource?: ImportSourceType;
  /** Decides only when the file has an ambiguousDate. */
  dateOrder?: DateOrder;
}
