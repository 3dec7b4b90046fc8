import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { attachBooks } from '@/database/annotationRepository';
import type { Transaction } from '@/database/Database';
import { readMetadata, writeMetadata } from '@/database/metadata';
import { findLeastRecentlyViewedQuote, recordQuoteView } from '@/database/quoteViewRepository';
import { getRecord } from '@/database/readRecords';
import type { AnnotationWithBook, Quote } from '@/domain/records';

const QUOTE_ID_KEY = 'dailyQuoteId';
const DATE_KEY = 'dailyQuoteDate';
/** A quote saved within this many days is still familiar, so older ones come first. */
const RECENT_DAY_COUNT = 30;

export type DailyQuote = AnnotationWithBook<Quote>;

export function formatLocalDate(timestamp: number): string {
  return format(timestamp, 'yyyy-MM-dd');
}

/** Makes the least recently viewed quote today's. Returns null when there are no quotes. */
export async function replaceDailyQuote(transaction: Transaction): Promise<DailyQuote | null> {
  const now = transaction.getNow();
  const quote = await findLeastRecentlyViewedQuote(transaction, {
    createdBefore: subDays(now, RECENT_DAY_COUNT).getTime(),
    currentQuoteId: await readMetadata(transaction, QUOTE_ID_KEY),
  });
  if (!quote) return null;
  await recordQuoteView(transaction, quote.annotation.id);
  await writeMetadata(transaction, QUOTE_ID_KEY, quote.annotation.id);
  await writeMetadata(transaction, DATE_KEY, formatLocalDate(now));
  return quote;
}

async function readStoredQuote(transaction: Transaction): Promise<DailyQuote | null> {
  const date = await readMetadata(transaction, DATE_KEY);
  const quoteId = await readMetadata(transaction, QUOTE_ID_KEY);
  if (quoteId === null || date !== formatLocalDate(transaction.getNow())) return null;
  const quote = await getRecord(transaction, 'quote', quoteId);
  if (!quote || quote.deleted) return null;
  const [dailyQuote] = await attachBooks(transaction, [quote]);
  return dailyQuote ?? null;
}

/** Returns today's quote, choosing one on the first call of a day or after it was deleted. */
export async function ensureDailyQuote(transaction: Transaction): Promise<DailyQuote | null> {
  return (await readStoredQuote(transaction)) ?? replaceDailyQuote(transaction);
}
