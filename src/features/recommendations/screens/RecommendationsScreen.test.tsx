import { act, screen } from '@testing-library/react-native';

import { findDuplicateInLibrary } from '@/database/bookRepository';
import { getRecord } from '@/database/readRecords';
import type { Book } from '@/domain/records';
import type { RecommendationResult } from '@/services/RecommendationClient';
import { buildBook } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';

const MOBY_DICK = {
  isbn13: '9780142437247',
  title: 'Moby-Dick',
  authors: ['Herman Melville'],
  year: 1851,
};
const EMMA = { isbn13: '9780141439587', title: 'Emma', authors: ['Jane Austen'], year: 1815 };
const TAGGED_BOOKS = [{ tags: ['sailing'] }, { tags: ['sailing'] }, { themes: ['loss'] }];

async function openTab(
  books: Partial<Book>[] = TAGGED_BOOKS,
  result: RecommendationResult = { kind: 'success', books: [MOBY_DICK, EMMA] },
) {
  const { services, database } = await renderApp({ records: books.map((book) => buildBook(book)) });
  const { fetchRecommendations } = services.recommendationClient;
  fetchRecommendations.mockResolvedValue(result);
  await pressTab('Recommendations');
  return { database, fetchRecommendations, networkMonitor: services.networkMonitor };
}

describe('portrait', () => {
  it('shows each top label with its book count', async () => {
    await openTab();

    expect(await screen.findByLabelText('sailing, 2 books')).toBeOnTheScreen();
  });

  it('shows the descriptors without sending them', async () => {
    const { fetchRecommendations } = await openTab();

    await screen.findByText('The sea');

    expect(fetchRecommendations).not.toHaveBeenCalled();
  });

  it('omits an excluded descriptor from the request', async () => {
    const { fetchRecommendations } = await openTab();
    await pressButton('Adjust what is sent');
    await pressControl('checkbox', 'Grief');
    await pressButton('Done');

    await pressButton('Get recommendations');

    expect(fetchRecommendations).toHaveBeenCalledWith({ descriptors: [{ key: 'sea', weight: 1 }] });
  });

  it('disables the request when every descriptor is excluded', async () => {
    await openTab();
    await pressButton('Adjust what is sent');
    await pressControl('checkbox', 'Grief');
    await pressControl('checkbox', 'The sea');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Get recommendations' })).toBeDisabled();
  });
});

describe('tagging prompt', () => {
  it('asks for more tags when fewer than 3 books have one', async () => {
    await openTab(TAGGED_BOOKS.slice(1));

    expect(await screen.findByText('2 of 3 books tagged')).toBeOnTheScreen();
  });

  it('asks for other tags when none maps to a descriptor', async () => {
    await openTab([{ tags: ['to-read'] }, { tags: ['kindle'] }, { tags: ['2023'] }]);

    expect(await screen.findByText('Say what your books are about')).toBeOnTheScreen();
  });

  it('shows the portrait once a third book is tagged', async () => {
    await openTab([...TAGGED_BOOKS.slice(1), { title: 'Untagged' }]);

    await pressButton('Untagged, Imogen Harte');
    await pressControl('checkbox', 'history');
    await pressButton('Done');

    expect(await screen.findByLabelText('history, 1 book')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  it('removes a book of which the library has another edition', async () => {
    await openTab([...TAGGED_BOOKS, { ...EMMA, isbn13: '9780000009135' }]);

    await pressButton('Get recommendations');
    await screen.findByText('Herman Melville · 1851');

    expect(screen.queryByText('Jane Austen · 1815')).toBeNull();
  });

  it('reports no new suggestions when the library has every book', async () => {
    await openTab([...TAGGED_BOOKS, EMMA, MOBY_DICK]);

    await pressButton('Get recommendations');

    expect(await screen.findByText('No new suggestions')).toBeOnTheScreen();
  });

  it('saves an added book with status want and source recommendation', async () => {
    const { database } = await openTab();
    await pressButton('Get recommendations');

    await pressButton('Add to want-to-read: Emma');
    await screen.findByText('Added');

    const summary = await findDuplicateInLibrary(database, EMMA);
    expect(await getRecord(database, 'book', summary!.id)).toMatchObject({
      ...EMMA,
      status: 'want',
      source: 'recommendation',
    });
  });
});

describe('request states', () => {
  it('shows a skeleton while the request is pending', async () => {
    const { fetchRecommendations } = await openTab();
    fetchRecommendations.mockReturnValue(new Promise(() => {}));

    await pressButton('Get recommendations');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    ['unreachable', 'Recommendations need a connection'],
    ['timeout', 'That took too long'],
    ['serverError', 'The service is having trouble'],
    ['rateLimited', 'Too many requests just now'],
    ['refused', 'The request was declined'],
  ] as const)('explains the failure %s', async (kind, expectedTitle) => {
    await openTab(TAGGED_BOOKS, { kind });

    await pressButton('Get recommendations');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('lists the suggestions after a successful retry', async () => {
    const { fetchRecommendations } = await openTab();
    fetchRecommendations.mockResolvedValueOnce({ kind: 'timeout' });
    await pressButton('Get recommendations');

    await pressButton('Try again');

    expect(await screen.findByText('Jane Austen · 1815')).toBeOnTheScreen();
  });

  it('shows the connection message while offline', async () => {
    const { networkMonitor } = await openTab();

    act(() => networkMonitor.setOnline(false));

    expect(await screen.findByText('Recommendations need a connection')).toBeOnTheScreen();
  });

  it('replaces a failure with the connection message on going offline', async () => {
    const { networkMonitor } = await openTab(TAGGED_BOOKS, { kind: 'timeout' });
    await pressButton('Get recommendations');
    await screen.findByText('That took too long');

    await act(async () => networkMonitor.setOnline(false));

    expect(screen.queryByText('That took too long')).not.toBeOnTheScreen();
  });

  it('does not resend a failed request on reconnect', async () => {
    const { fetchRecommendations, networkMonitor } = await openTab(TAGGED_BOOKS, {
      kind: 'unreachable',
    });
    await pressButton('Get recommendations');

    await act(async () => networkMonitor.setOnline(false));
    await act(async () => networkMonitor.setOnline(true));

    expect(fetchRecommendations).toHaveBeenCalledTimes(1);
  });

  it('explains that no server address is configured', async () => {
    const services = createTestServices();
    Object.assign(services, { recommendationClient: null });
    await renderApp({ records: TAGGED_BOOKS.map((book) => buildBook(book)), services });

    await pressTab('Recommendations');

    expect(await screen.findByText('Recommendations are not available')).toBeOnTheScreen();
  });
});
