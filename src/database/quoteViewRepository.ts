import type { AnnotationWithBook, Quote } from '@/domain/records';

import { attachBooks } from './annotationRepository';
import type { Transaction } from './Database';
import { VISIBLE_PASSAGE_CONDITION } from './passageRepository';
import { selectRecords } from './readRecords';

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
  const quotes = await selectRecords(
    transaction,
    'quote',
    `WHERE rowId = (
       SELECT quotes.rowId FROM quotes LEFT JOIN quoteViews ON quoteRowId = quotes.rowId
       WHERE ${VISIBLE_PASSAGE_CONDITION}
       ORDER BY quotes.rowId IS (SELECT rowId FROM quotes WHERE id = ?),
         COALESCE(viewedAt, IIF(createdAt < ?, 0, createdAt)), random()
       LIMIT 1)`,
    [currentQuoteId, createdBefore],
  );
  const [quote] = await attachBooks(transaction, quotes);
  return quote ?? null;
}
