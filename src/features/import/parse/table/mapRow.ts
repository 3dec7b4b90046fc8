import { normalizeLabels } from '@/domain/labels';
import { MAX_RATING } from '@/domain/records';
import { trimToNull } from '@/domain/text';

import type { IssueReason } from '../../importIssues';
import type { CellReader, TableSource } from '../../sources/TableSource';
import type { BookDetails } from '../ParsedFile';
import { parseDate, type DateOrder } from '../values/dates';
import { findIsbn13, isDamagedIsbn, parseDecimal, parsePageCount } from '../values/numbers';
import { cleanLine, convertMarkupToText, hasUnreadableCharacters } from '../values/text';

type IssueReporter = (reason: IssueReason, detail?: string) => void;

interface MappedRow {
  details: BookDetails;
  noteTexts: string[];
}

function readRating(text: string, reportIssue: IssueReporter): number | null {
  const value = parseDecimal(text);
  if (value === 0) return null;
  if (Number.isNaN(value) || value < 0 || value > MAX_RATING) {
    reportIssue('unreadableRating', text);
    return null;
  }
  const rating = Math.max(1, Math.round(value));
  if (rating !== value) reportIssue('roundedRating', `${value} becomes ${rating}`);
  return rating;
}

function readDate(text: string, order: DateOrder, reportIssue: IssueReporter): number | null {
  if (text === '' || text === '[]') return null;
  const timestamp = parseDate(text, order);
  if (timestamp === null) reportIssue('unreadableDate', text);
  return timestamp;
}

function readIsbn13(candidates: string[], reportIssue: IssueReporter): string | null {
  const isbn13 = findIsbn13(candidates);
  const damagedIsbn = isbn13 === null ? candidates.find(isDamagedIsbn) : undefined;
  if (damagedIsbn) reportIssue('damagedIsbn', damagedIsbn);
  return isbn13;
}

/** Applies the mapping of `source` and the rules that all sources share to one row. */
export function mapRow(
  readCell: CellReader,
  source: TableSource,
  dateOrder: DateOrder,
  reportIssue: IssueReporter,
): MappedRow {
  const { rating, dateAdded, dateRead = [], pages = [], notes = [] } = source.columns;
  const details: BookDetails = {
    title: cleanLine(readCell('title')),
    authors: normalizeLabels(source.readAuthors(readCell)),
    isbn13: readIsbn13(source.readIsbnCandidates(readCell), reportIssue),
    year: source.readYear?.(readCell) ?? null,
    publisher: trimToNull(cleanLine(source.readPublisher?.(readCell) ?? '')),
    pages: parsePageCount(readCell(...pages)),
    status: source.readStatus(readCell),
    rating: readRating(readCell(...rating), reportIssue),
    tags: normalizeLabels(source.readTags(readCell)),
    themes: normalizeLabels(source.readThemes?.(readCell) ?? []),
    createdAt: readDate(readCell(...dateAdded), dateOrder, reportIssue),
    finishedAt: readDate(readCell(...dateRead), dateOrder, reportIssue),
  };
  const noteTexts = notes.map((column) => convertMarkupToText(readCell(column))).filter(Boolean);

  const { title, authors, publisher, tags } = details;
  const storedTexts = [title, authors, publisher ?? '', tags, details.themes, noteTexts].flat();
  const unreadableText = storedTexts.find(hasUnreadableCharacters);
  if (unreadableText) reportIssue('unreadableCharacters', unreadableText);
  return { details, noteTexts };
}
