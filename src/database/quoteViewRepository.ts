import type { AnnotationWithBook, Quote } from '@/domain/records';

import { attachBooks } from './annotationRepository';
import type { Transaction } from './Database';
import { createPassageCondition } from './passageRepository';
import { selectRecords } from './readRecords';

const SAMPLE_SIZE = 50;

export function recordQuoteView(transaction: Transaction, quoteId: string): Promise<void> {
  return transaction.run('REPLACE INTO quoteViews SELECT rowId, ? FROM quotes WHERE id = ?', [
    transaction.getNow(),
    quoteId,
  ]);
}

interface LeastRecentlyViewedOptions {
  /** Quotes saved before this time and never viewed come first, in random order. */
  createdBefore: number;
  /** Returned only when there is no other quote. */
  currentQuoteId: string | null;
}

/** Saving a quote after `createdBefore` counts as viewing it. Null when there are no quotes. */
export async function findLeastRecentlyViewedQuote(
  transaction: Transaction,
  { createdBefore, currentQuoteId }: LeastRecentlyViewedOptions,
): Promise<AnnotationWithBook<Quote> | null> {
  const { sql, parameters } = createPassageCondition({ type: 'quote' });
  // A random sample nearly always has an old, unviewed quote, and COALESCE then skips the scan.
  const quotes = await selectRecords(
    transaction,
    'quote',
    `WHERE rowId = COALESCE(
       (SELECT rowId FROM quotes
        WHERE rowId IN (SELECT 1 + abs(random() % (SELECT MAX(rowId) FROM quotes))
                        FROM quotes LIMIT ${SAMPLE_SIZE})
          AND ${sql} AND +createdAt < ? AND rowId NOT IN (SELECT quoteRowId FROM quoteViews)
        ORDER BY random() LIMIT 1),
       (SELECT rowId FROM quotes LEFT JOIN quoteViews ON quoteRowId = rowId
        WHERE ${sql}
        ORDER BY rowId IS (SELECT rowId FROM quotes WHERE id = ?),
          COALESCE(viewedAt, IIF(createdAt < ?, 0, createdAt)), random()
        LIMIT 1))`,
    [...parameters, createdBefore, ...parameters, currentQuoteId, createdBefore],
  );
  const [quote] = await attachBooks(transaction, quotes);
  return quote ?? null;
}
