import { useMemo, type ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { formatList } from '@/domain/formatting';
import type { ImportCounts, ImportSourceType } from '@/domain/importJob';

import type { ReadyPreview } from '../../hooks/useImportPreview';
import { ISSUE_DESCRIPTIONS, type ImportIssue } from '../../importIssues';
import { describeIgnoredColumns, listAdditions, summarizeIssues } from '../../importMessages';

/** What the counts card leaves unsaid, or "" when there is nothing. */
function summarizePlan(
  source: ImportSourceType,
  counts: ImportCounts,
  issues: ImportIssue[],
): string {
  const notes = source === 'clippings' ? counts.notes : 0;
  const otherAdditions = formatList(listAdditions({ notes, updated: counts.updated }));
  const skipped = summarizeIssues(issues, 'skipped');
  const adjusted = summarizeIssues(issues, 'adjusted');
  return [
    listAdditions(counts).length === 0 && 'There is nothing new in this file.',
    otherAdditions && `Also ${otherAdditions}.`,
    skipped && `We’ll skip ${skipped}.`,
    adjusted && `Includes ${adjusted}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function PreviewNotices({
  preview: { file, counts, issues },
}: {
  preview: ReadyPreview;
}): ReactElement {
  const summary = useMemo(
    () => summarizePlan(file.source, counts, issues),
    [file.source, counts, issues],
  );
  const hasEncodingIssue = issues.some(({ reason }) => reason === 'unreadableCharacters');
  return (
    <>
      {summary !== '' && <Notice message={summary} />}
      {counts.errors > 0 && (
        <Notice tone="error" message={`${summarizeIssues(issues, 'error')} cannot be imported.`} />
      )}
      {hasEncodingIssue && (
        <Notice tone="error" message={ISSUE_DESCRIPTIONS.unreadableCharacters.explanation} />
      )}
      {file.ignoredColumns.length > 0 && (
        <Notice tone="error" message={describeIgnoredColumns(file.ignoredColumns)} />
      )}
    </>
  );
}
