import { useIsFocused } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import type { Database } from '@/database/Database';
import type { PageRange } from '@/database/sql';
import { yieldToEventLoop } from '@/domain/scheduling';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';

import { createQueryClient } from './queryClient';
import { DatabaseContext } from './useDatabase';
import { MAX_BACKGROUND_PAGE_COUNT, PAGE_SIZE, usePagedQuery } from './usePagedQuery';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

/** Renders an endless list in which each item is the number of commits before it was read. */
async function renderPagedQuery(pageCount: number) {
  const database = await createSeededDatabase([]);
  const queryClient = createQueryClient(database, { reportError: jest.fn() });
  let commitCount = 0;
  const readPage = jest.fn(async (_database: Database, { limit }: PageRange) =>
    Array<number>(limit).fill(commitCount),
  );
  jest.mocked(useIsFocused).mockReturnValue(true);
  const { result, rerender } = renderHook(() => usePagedQuery(['items'], readPage), {
    wrapper: ({ children }) => (
      <DatabaseContext value={database}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </DatabaseContext>
    ),
  });
  for (let loadedCount = 1; loadedCount <= pageCount; loadedCount += 1) {
    result.current.loadNextPage();
    await waitFor(() => expect(result.current.items).toHaveLength(loadedCount * PAGE_SIZE));
  }
  readPage.mockClear();

  function setFocused(isFocused: boolean) {
    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    rerender(undefined);
  }

  function commitChange() {
    commitCount += 1;
    return act(async () => {
      await database.runTransaction(async (transaction) => transaction.markChanged('library'));
      await yieldToEventLoop();
    });
  }

  return { result, readPage, setFocused, commitChange };
}

it('loads the next page, and reloads the first, when a commit interrupts the read', async () => {
  const { result, readPage, commitChange } = await renderPagedQuery(1);
  readPage.mockReturnValueOnce(new Promise(() => {}));
  result.current.loadNextPage();

  await commitChange();

  await waitFor(() => expect(result.current.items).toEqual(Array(2 * PAGE_SIZE).fill(1)));
});

it('reloads a short hidden list after a commit', async () => {
  const { result, setFocused, commitChange } = await renderPagedQuery(1);
  setFocused(false);

  await commitChange();

  await waitFor(() => expect(result.current.items[0]).toBe(1));
});

it('does not reload a long hidden list after a commit', async () => {
  const { readPage, setFocused, commitChange } = await renderPagedQuery(
    MAX_BACKGROUND_PAGE_COUNT + 1,
  );
  setFocused(false);

  await commitChange();

  expect(readPage).not.toHaveBeenCalled();
});

it('reloads a long list when it is shown again', async () => {
  const { result, setFocused, commitChange } = await renderPagedQuery(
    MAX_BACKGROUND_PAGE_COUNT + 1,
  );
  setFocused(false);
  await commitChange();

  setFocused(true);

  await waitFor(() => expect(result.current.items[0]).toBe(1));
});
