import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { groupIssues, ISSUE_DESCRIPTIONS } from '@/features/import/importIssues';
import {
  describeAmbiguousDate,
  describeIgnoredColumns,
  describeIssue,
  describeIssueCount,
} from '@/features/import/importMessages';
import type { ImportFile } from '@/features/import/plan/importIds';
import type { ImportPlan } from '@/features/import/plan/ImportPlan';
import { planImport } from '@/features/import/plan/planImport';
import { readImportFile } from '@/features/import/readImportFile';
import type { SqlReader } from '@/services/SqlDatabase';

const USAGE = 'Usage: npm run --silent import:preview -- FILE';
const EMPTY_LIBRARY: SqlReader = { query: async () => [] };

function createReport({ source }: ImportFile, { counts, books, issues }: ImportPlan): object {
  const { added, duplicates, quotes, notes, errors } = counts;
  const skippedCounts = groupIssues(issues)
    .filter(([reason]) => ISSUE_DESCRIPTIONS[reason].kind !== 'adjusted')
    .map(([reason, group]) => [reason, group.length]);
  return {
    source,
    counts: { books: added, duplicates, quotes, notes, errors },
    skipped: Object.fromEntries(skippedCounts),
    books: books
      .flatMap(({ content }) => content ?? [])
      .map(({ title, authors, isbn13, status, rating, tags }) => ({
        title,
        authors,
        isbn13,
        status,
        rating,
        tags,
      })),
  };
}

/** The bad rows, changed values and questions that the app's preview would show. */
function listWarnings(file: ImportFile, { issues }: ImportPlan): string[] {
  const issueLines = groupIssues(issues)
    .filter(([reason]) => ISSUE_DESCRIPTIONS[reason].kind !== 'skipped')
    .flatMap(([reason, group]) => [
      `${describeIssueCount(reason, group.length)}. ${ISSUE_DESCRIPTIONS[reason].explanation}`,
      ...group.map((issue) => `  ${issue.subject}: ${describeIssue(issue, file.rowUnit)}`),
    ]);
  return [
    ...issueLines,
    ...(file.ambiguousDate ? [describeAmbiguousDate(file.ambiguousDate)] : []),
    ...(file.ignoredColumns.length > 0 ? [describeIgnoredColumns(file.ignoredColumns)] : []),
  ];
}

async function printPreview(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error(USAGE);
  // npm runs scripts in the project's root, and puts the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const file = await readImportFile({
    name: path.basename(absolutePath),
    byteCount: (await stat(absolutePath)).size,
    readBytes: () => readFile(absolutePath),
  });
  const plan = await planImport(EMPTY_LIBRARY, file);
  console.log(JSON.stringify(createReport(file, plan), null, 2));
  listWarnings(file, plan).forEach((warning) => console.error(warning));
}

printPreview(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
