import { AppState } from 'react-native';

import { buildBook } from '@test/builders';
import { createFakeNetworkMonitor } from '@test/fakes/fakeNetworkMonitor';
import { createInMemoryDatabase, seedRecords } from '@test/fakes/inMemoryDatabase';

import { POLL_INTERVAL_MS, startSyncSchedule, SYNC_DELAY_MS } from './syncSchedule';

jest.useFakeTimers();

async function startSchedule() {
  const database = await createInMemoryDatabase();
  const networkMonitor = createFakeNetworkMonitor(false);
  const requestSync = jest.fn();
  const stopSchedule = startSyncSchedule(database, networkMonitor, requestSync);
  return { database, networkMonitor, requestSync, stopSchedule };
}

it('requests one sync for a burst of changes', async () => {
  const { database, requestSync } = await startSchedule();
  jest.advanceTimersByTime(SYNC_DELAY_MS);
  requestSync.mockClear();

  await seedRecords(database, [buildBook()]);
  await seedRecords(database, [buildBook()]);
  jest.advanceTimersByTime(SYNC_DELAY_MS);

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it.each(['active', 'background'] as const)(
  'requests a sync when the app becomes %s',
  async (state) => {
    const { requestSync } = await startSchedule();

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

    expect(requestSync).toHaveBeenCalledTimes(1);
  },
);

it('requests a sync on reconnect', async () => {
  const { networkMonitor, requestSync } = await startSchedule();

  networkMonitor.setOnline(true);

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it('requests a sync after launch and at each POLL_INTERVAL_MS', async () => {
  const { requestSync } = await startSchedule();

  jest.advanceTimersByTime(2 * POLL_INTERVAL_MS);

  expect(requestSync).toHaveBeenCalledTimes(3);
});

it('requests nothing once stopped', async () => {
  const { requestSync, stopSchedule } = await startSchedule();

  stopSchedule();
  jest.advanceTimersByTime(POLL_INTERVAL_MS);

  expect(requestSync).not.toHaveBeenCalled();
});
