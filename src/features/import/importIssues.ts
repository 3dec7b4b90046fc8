import { groupByKey } from '@/domain/collections';

/** "error" and "skipped" entries are left out; "adjusted" ones are imported with a change. */
export type IssueKind = 'error' | 'skipped' | 'adjusted';

interface IssueDescription {
  kind: IssueKind;
  /** Singular and plural, to follow a count. */
  names: [string, string];
  explanation: string;
}

/** In the order that the preview lists them. */
export const ISSUE_DESCRIPTIONS = {
  missingTitle: {
    kind: 'error',
    names: ['entry with no title', 'entries with no title'],
    explanation: 'A book needs a title. Add it in the file, then import again.',
  },
  unbalancedQuote: {
    kind: 'error',
    names: ['row with a stray quotation mark', 'rows with a stray quotation mark'],
    explanation: 'A quotation mark is not closed, so the columns cannot be told apart.',
  },
  columnCount: {
    kind: 'error',
    names: ['row with too few or too many columns', 'rows with too few or too many columns'],
    explanation: 'The values do not line up with the column names.',
  },
  tooLong: {
    kind: 'error',
    names: ['entry that is too long', 'entries that are too long'],
    explanation: 'Other text may have run into it. Shorten it in the file, then import again.',
  },
  malformedEntry: {
    kind: 'error',
    names: ['damaged entry', 'damaged entries'],
    explanation: 'Part of the entry is missing, or is not in the usual form.',
  },
  unreadableCharacters: {
    kind: 'adjusted',
    names: ['entry with unreadable letters', 'entries with unreadable letters'],
    explanation: 'To keep every letter, save the file as UTF-8 and choose it again.',
  },
  unreadableDate: {
    kind: 'adjusted',
    names: ['unreadable date', 'unreadable dates'],
    explanation: 'The entry is imported without that date.',
  },
  unreadableRating: {
    kind: 'adjusted',
    names: ['unreadable rating', 'unreadable ratings'],
    explanation: 'Ratings run from 1 to 5. The book is imported unrated.',
  },
  damagedIsbn: {
    kind: 'adjusted',
    names: ['ISBN shortened by a spreadsheet', 'ISBNs shortened by a spreadsheet'],
    explanation: 'The book is imported without it. The original export has the full number.',
  },
  roundedRating: {
    kind: 'adjusted',
    names: ['rating rounded to whole stars', 'ratings rounded to whole stars'],
    explanation: 'Endleaf keeps whole stars. Halves round up.',
  },
  truncatedHighlight: {
    kind: 'adjusted',
    names: ['highlight cut short', 'highlights cut short'],
    explanation: 'Your Kindle saved only the beginning, because of the publisher’s limit.',
  },
  deletedBook: {
    kind: 'skipped',
    names: ['entry for a book you deleted', 'entries for books you deleted'],
    explanation: 'Choose Restore beside the book to bring it back with this import.',
  },
  limit: {
    kind: 'skipped',
    names: ['highlight past the publisher’s limit', 'highlights past the publisher’s limit'],
    explanation: 'Your Kindle saved a notice in place of the text.',
  },
  editedByReader: {
    kind: 'skipped',
    names: ['entry you have edited here', 'entries you have edited here'],
    explanation: 'Your version stays as it is.',
  },
  deletedByReader: {
    kind: 'skipped',
    names: ['entry you deleted', 'entries you deleted'],
    explanation: 'Notes and quotes that you delete do not come back.',
  },
  duplicateRow: {
    kind: 'skipped',
    names: ['repeated book', 'repeated books'],
    explanation: 'The book is imported once, with the tags and notes of every row.',
  },
  articleClips: {
    kind: 'skipped',
    names: ['clipped article', 'clipped articles'],
    explanation: 'Whole newspaper and magazine articles are not imported.',
  },
  bookmarks: {
    kind: 'skipped',
    names: ['bookmark', 'bookmarks'],
    explanation: 'A bookmark has no text to keep.',
  },
  superseded: {
    kind: 'skipped',
    names: ['earlier version of a highlight or note', 'earlier versions of highlights or notes'],
    explanation: 'Your Kindle saves a copy each time you resize or edit one. The latest is kept.',
  },
  empty: {
    kind: 'skipped',
    names: ['empty entry', 'empty entries'],
    explanation: 'Your Kindle saved no text, as happens when a picture is highlighted.',
  },
  repeated: {
    kind: 'skipped',
    names: ['exact repeat', 'exact repeats'],
    explanation: 'The same text at the same place is imported once.',
  },
  alreadyInLibrary: {
    kind: 'skipped',
    names: ['entry you already have', 'entries you already have'],
    explanation: 'These notes and quotes are in your library.',
  },
} satisfies Record<string, IssueDescription>;

export type IssueReason = keyof typeof ISSUE_DESCRIPTIONS;

export interface ImportIssue {
  reason: IssueReason;
  /** Counted from 1, in the file's rowUnit. */
  rowNumber: number;
  /** The book's title, or the start of a row that has none. */
  subject: string;
  /** The value or text that is affected. */
  detail?: string;
}

export function filterIssues(issues: readonly ImportIssue[], kind: IssueKind): ImportIssue[] {
  return issues.filter(({ reason }) => ISSUE_DESCRIPTIONS[reason].kind === kind);
}

/** Returns the reasons that occur, in the order of ISSUE_DESCRIPTIONS, each sorted by row. */
export function groupIssues(issues: readonly ImportIssue[]): [IssueReason, ImportIssue[]][] {
  const reasons = Object.keys(ISSUE_DESCRIPTIONS);
  const sortedIssues = [...issues].sort((first, second) => first.rowNumber - second.rowNumber);
  return [...groupByKey(sortedIssues, ({ reason }) => reason)].sort(
    ([first], [second]) => reasons.indexOf(first) - reasons.indexOf(second),
  );
}
