import { AppState } from 'react-native';

import type { Database } from '@/database/Database';
import type { NetworkMonitor } from '@/services/NetworkMonitor';

/** Gathers a burst of changes into one file, and keeps sync out of the way of the first screen. */
export const SYNC_DELAY_MS = 1500;
/** No storage announces another device's files, so an open app lists them at this interval. */
export const POLL_INTERVAL_MS = 30_000;

/** Calls `requestSync` whenever there may be something to exchange. Returns the stop function. */
export function startSyncSchedule(
  database: Database,
  networkMonitor: NetworkMonitor,
  requestSync: () => unknown,
): () => void {
  let delayTimer = setTimeout(requestSync, SYNC_DELAY_MS);
  const pollTimer = setInterval(() => {
    if (AppState.currentState !== 'background') requestSync();
  }, POLL_INTERVAL_MS);

  const unsubscribeFromDatabase = database.subscribe((topics) => {
    // Sync's own commits change only one of the two topics, except when they add a record.
    if (!topics.has('pendingChanges') || !topics.has('library')) return;
    clearTimeout(delayTimer);
    delayTimer = setTimeout(requestSync, SYNC_DELAY_MS);
  });
  const unsubscribeFromNetwork = networkMonitor.subscribe(() => {
    if (networkMonitor.isOnline()) requestSync();
  });
  // Timers stop in the background, so a change that is still delayed is sent on the way out.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') requestSync();
  });

  return () => {
    clearTimeout(delayTimer);
    clearInterval(pollTimer);
    unsubscribeFromDatabase();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
