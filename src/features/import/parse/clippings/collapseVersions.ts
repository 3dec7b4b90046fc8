import { processItems, type LongTask } from '@/domain/longTask';

import type { ImportIssue, IssueReason } from '../../importIssues';
import type { ParsedAnnotation, ParsedBook } from '../ParsedFile';
import { formatPosition } from './position';
import { createVersionIndex } from './versions';

function isExactRepeat(first: ParsedAnnotation, second: ParsedAnnotation): boolean {
  return (
    first.text === second.text && formatPosition(first.position) === formatPosition(second.position)
  );
}

/** Keeps the last version of each highlight and note, and appends the others to `issues`. */
export async function collapseVersions(
  book: ParsedBook,
  issues: ImportIssue[],
  task: LongTask,
): Promise<ParsedBook> {
  const index = createVersionIndex<ParsedAnnotation>();
  const keptAnnotations = new Set<ParsedAnnotation>();

  function reportIssue(reason: IssueReason, { rowNumber, text }: ParsedAnnotation): void {
    issues.push({ reason, rowNumber, subject: book.details.title, detail: text });
  }

  await processItems(book.annotations, task, (annotation) => {
    const versions = index.findVersions(annotation).filter((item) => keptAnnotations.has(item));
    if (versions.some((version) => isExactRepeat(version, annotation))) {
      return reportIssue('repeated', annotation);
    }
    for (const version of versions) {
      reportIssue('superseded', version);
      keptAnnotations.delete(version);
      annotation.earlierVersions = annotation.earlierVersions.concat(
        version.earlierVersions.splice(0),
        version,
      );
    }
    keptAnnotations.add(annotation);
    index.addItem(annotation);
  });
  return { ...book, annotations: [...keptAnnotations] };
}
