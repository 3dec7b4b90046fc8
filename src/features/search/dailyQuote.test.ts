import { addDays } from 'date-fns/addDays';

import { deleteBooks } from '@/database/bookDeletion';
import { recordQuoteView } from '@/database/quoteViewRepository';
import type { Quote } from '@/domain/records';
import { buildBook, buildQuote } from '@test/builders';
import { createInMemoryDatabase, seedRecords } from '@test/fakes/inMemoryDatabase';

import { ensureDailyQuote, replaceDailyQuote } from './dailyQuote';

const START_TIME = new Date(2026, 5, 1, 9).getTime();
const book = buildBook();

function buildOldQuote() {
  return buildQuote({ bookId: book.id, createdAt: addDays(START_TIME, -400).getTime() });
}

async function createNotebook(quotes: Quote[]) {
  let now = START_TIME;
  const database = await createInMemoryDatabase({ getNow: () => now });
  await seedRecords(database, [book, ...quotes]);

  async function readQuoteId(dayIndex = 0) {
    now = addDays(START_TIME, dayIndex).getTime();
    return (await database.runTransaction(ensureDailyQuote))?.annotation.id ?? null;
  }

  async function readQuoteIds(dayCount: number) {
    const ids = [];
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1)
      ids.push(await readQuoteId(dayIndex));
    return ids;
  }

  return { database, readQuoteId, readQuoteIds };
}

describe('ensureDailyQuote', () => {
  it('returns null without quotes', async () => {
    const { readQuoteId } = await createNotebook([]);
    expect(await readQuoteId()).toBeNull();
  });

  it('returns the same quote for the whole day', async () => {
    const { readQuoteId } = await createNotebook(Array.from({ length: 8 }, buildOldQuote));
    const firstId = await readQuoteId();
    expect(await readQuoteId()).toBe(firstId);
  });

  it('shows every quote before it repeats one', async () => {
    const { readQuoteIds } = await createNotebook(Array.from({ length: 8 }, buildOldQuote));
    expect(new Set(await readQuoteIds(8)).size).toBe(8);
  });

  it('repeats the least recently shown quote first', async () => {
    const { readQuoteIds } = await createNotebook(Array.from({ length: 4 }, buildOldQuote));
    const ids = await readQuoteIds(8);
    expect(ids.slice(4)).toEqual(ids.slice(0, 4));
  });

  it('prefers an older quote to those saved recently', async () => {
    const oldQuote = buildOldQuote();
    const recentQuotes = Array.from({ length: 20 }, () =>
      buildQuote({ bookId: book.id, createdAt: START_TIME }),
    );
    const { readQuoteId } = await createNotebook([...recentQuotes, oldQuote]);
    expect(await readQuoteId()).toBe(oldQuote.id);
  });

  it('prefers a quote that the reader has not opened', async () => {
    const [openedQuote, unopenedQuote] = [buildOldQuote(), buildOldQuote()];
    const { database, readQuoteId } = await createNotebook([openedQuote, unopenedQuote]);
    await database.runTransaction((transaction) => recordQuoteView(transaction, openedQuote.id));
    expect(await readQuoteId()).toBe(unopenedQuote.id);
  });

  it('skips quotes whose book has not arrived', async () => {
    const quote = buildOldQuote();
    const hiddenQuotes = Array.from({ length: 20 }, () => ({
      ...buildOldQuote(),
      bookId: 'absent',
    }));
    const { readQuoteId } = await createNotebook([...hiddenQuotes, quote]);
    expect(await readQuoteId()).toBe(quote.id);
  });

  it('drops the quote once it is deleted', async () => {
    const { database, readQuoteId } = await createNotebook([buildOldQuote()]);
    await readQuoteId();
    await database.runTransaction((transaction) => deleteBooks(transaction, [book.id]));
    expect(await readQuoteId()).toBeNull();
  });
});

describe('replaceDailyQuote', () => {
  it('changes the quote for the rest of the day', async () => {
    const { database, readQuoteId } = await createNotebook([buildOldQuote(), buildOldQuote()]);
    const firstId = await readQuoteId();
    await database.runTransaction(replaceDailyQuote);
    expect(await readQuoteId()).not.toBe(firstId);
  });
});
