import { formatCount, formatList, formatNumber, joinDetails } from '@/domain/formatting';
import type { ImportCounts, ImportSourceType } from '@/domain/importJob';
import { collapseWhitespace } from '@/domain/text';

import {
  filterIssues,
  groupIssues,
  ISSUE_DESCRIPTIONS,
  type ImportIssue,
  type IssueKind,
  type IssueReason,
} from './importIssues';
import type { ParsedFile } from './parse/ParsedFile';

const MAX_DETAIL_LENGTH = 200;

interface SourceDescription {
  name: string;
  /** Completes "This looks like …". */
  fileKind: string;
}

export const SOURCE_DESCRIPTIONS: Record<ImportSourceType, SourceDescription> = {
  goodreads: { name: 'Goodreads', fileKind: 'a Goodreads export' },
  storygraph: { name: 'The StoryGraph', fileKind: 'a StoryGraph export' },
  librarything: { name: 'LibraryThing', fileKind: 'a LibraryThing export' },
  calibre: { name: 'Calibre', fileKind: 'a Calibre catalogue' },
  clippings: { name: 'Kindle highlights', fileKind: 'a Kindle clippings file' },
  endleaf: { name: 'Endleaf', fileKind: 'a book list from Endleaf' },
};

export function describeIssueCount(reason: IssueReason, count: number): string {
  const [singular, plural] = ISSUE_DESCRIPTIONS[reason].names;
  return formatCount(count, singular, plural);
}

export function describeIssue(
  { rowNumber, detail = '' }: ImportIssue,
  rowUnit: ParsedFile['rowUnit'],
): string {
  const excerpt = collapseWhitespace(detail.slice(0, MAX_DETAIL_LENGTH));
  return joinDetails([`${rowUnit} ${formatNumber(rowNumber)}`, excerpt]);
}

/** Returns, for example, "14 bookmarks and 1 exact repeat", or "" when `kind` does not occur. */
export function summarizeIssues(issues: readonly ImportIssue[], kind: IssueKind): string {
  const groups = groupIssues(filterIssues(issues, kind));
  return formatList(groups.map(([reason, group]) => describeIssueCount(reason, group.length)));
}

export function describeAmbiguousDate(dateText: string): string {
  return `The dates in this file can be read two ways. Which day is ${dateText}?`;
}

export function describeIgnoredColumns(columnNames: readonly string[]): string {
  return `This file does not have the usual columns. These are left out: ${formatList(columnNames)}.`;
}

/** Returns, for example, ["2 books", "3 highlights"]. Counts of zero are left out. */
export function listAdditions({
  added = 0,
  quotes = 0,
  notes = 0,
  updated = 0,
}: Partial<ImportCounts>): string[] {
  return [
    added > 0 && formatCount(added, 'book'),
    quotes > 0 && formatCount(quotes, 'highlight'),
    notes > 0 && formatCount(notes, 'note'),
    updated > 0 && `details for ${formatCount(updated, 'book')}`,
  ].filter((part) => part !== false);
}
