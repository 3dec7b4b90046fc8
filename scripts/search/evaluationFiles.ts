import { readFileSync } from 'node:fs';
import { z } from 'zod';

const documentIdSchema = z.union([z.number(), z.string()]);

const documentSchema = z.object({ id: documentIdSchema, text: z.string() });

const querySchema = z.object({
  query: z.string(),
  relevantIds: z.array(documentIdSchema),
  /** Documents that are left out of this query's ranking and counts. */
  excludedIds: z.array(documentIdSchema).default([]),
});

export type DocumentId = z.infer<typeof documentIdSchema>;
export type EvaluationDocument = z.infer<typeof documentSchema>;
export type EvaluationQuery = z.infer<typeof querySchema>;

function readList<Item>(filePath: string, itemSchema: z.ZodType<Item>): Item[] {
  const list = z
    .array(itemSchema)
    .min(1)
    .safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (list.success) return list.data;
  const firstIssue = z.prettifyError({ issues: list.error.issues.slice(0, 1) });
  throw new Error(`${filePath} is not a valid evaluation file:\n${firstIssue}`);
}

export function readDocuments(filePath: string): EvaluationDocument[] {
  return readList(filePath, documentSchema);
}

export function readQueries(filePath: string): EvaluationQuery[] {
  return readList(filePath, querySchema);
}
