import type { ImportSourceType } from '@/domain/importJob';
import type { ReadingStatus } from '@/domain/records';

/** Returns the first cell of `columns` that is not blank, trimmed, or the empty string. */
export type CellReader = (...columns: string[]) => string;

/**
 * How the columns of one source map to a book. Column names are in lower case, and a list of them
 * gives alternatives in order of preference. The title is always in the column "title".
 */
export interface TableSource {
  type: ImportSourceType;
  /** Any one of these columns identifies the source. */
  signatureColumns: string[];
  /** Set when the signature columns are common names, which identify the source only together. */
  requiresFullSignature?: boolean;
  columns: {
    rating: string[];
    dateAdded: string[];
    dateRead?: string[];
    pages?: string[];
    /** Each of these columns gives a note of its own. */
    notes?: string[];
    /** A row that ends before this column was cut off. */
    alwaysFilled?: string;
  };
  unescapeCell?(cell: string): string;
  readAuthors(readCell: CellReader): string[];
  readIsbnCandidates(readCell: CellReader): string[];
  readStatus(readCell: CellReader): ReadingStatus | null;
  readTags(readCell: CellReader): string[];
  readThemes?(readCell: CellReader): string[];
  readYear?(readCell: CellReader): number | null;
  readPublisher?(readCell: CellReader): string;
}
