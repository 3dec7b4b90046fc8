import { useEffect } from 'react';
import { AppState } from 'react-native';

import { requestMissingCovers } from '@/database/lookupRepository';
import { useDatabase } from '@/hooks/useDatabase';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/useServices';
import { usePersistedStore } from '@/stores/persistedStore';
import { showToast } from '@/stores/toasts';

import { useCoverCounts } from './useCoverCounts';
import { useLookupWorker } from './useLookupWorker';
import { coverSettingsStore } from '../coverSettingsStore';
import { deleteUnusedCovers } from '../lookup/coverCache';

/** New tasks run after each commit; failed ones again on reconnect and in the foreground. */
function useWorkerTriggers(): void {
  const database = useDatabase();
  const services = useServices();
  const worker = useLookupWorker();

  useEffect(() => {
    const reportError = (error: unknown): void => services.crashReporter.reportError(error);
    const retryTasks = (): void => void worker.retryTasks().catch(reportError);

    deleteUnusedCovers(database, services).catch(reportError);
    retryTasks();
    const unsubscribeFromNetwork = services.networkMonitor.subscribe(retryTasks);
    const unsubscribeFromDatabase = database.subscribe((topics) => {
      if (topics.has('library')) worker.runTasks().catch(reportError);
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') retryTasks();
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromDatabase();
      appStateSubscription.remove();
    };
  }, [database, services, worker]);
}

function useTitleRequests(): void {
  const navigation = useAppNavigation();
  const { store } = useLookupWorker();

  useEffect(
    () =>
      store.subscribe(({ untitledBook }, previousState) => {
        if (!untitledBook || untitledBook === previousState.untitledBook) return;
        // A screen above the tabs is not interrupted. Book detail asks for the title too.
        if (!navigation.isFocused()) return;
        showToast({
          tone: 'info',
          message: `No details found for ISBN ${untitledBook.isbn13}`,
          action: {
            label: 'Add title',
            onPress: () => navigation.navigate('BookForm', { bookId: untitledBook.id }),
          },
        });
      }),
    [navigation, store],
  );
}

function useStandingCoverConsent(): void {
  const database = useDatabase();
  const { crashReporter } = useServices();
  const [{ fetchesAllCovers }] = usePersistedStore(coverSettingsStore);
  const counts = useCoverCounts(null, fetchesAllCovers);

  useEffect(() => {
    if (!fetchesAllCovers || !counts?.unrequestedCount) return;
    database
      .runTransaction((transaction) => requestMissingCovers(transaction, null))
      .catch((error: unknown) => crashReporter.reportError(error));
  }, [fetchesAllCovers, counts, database, crashReporter]);
}

/** Completes pending books and caches covers. Call it once, from the screen that holds the tabs. */
export function useBackgroundLookups(): void {
  useWorkerTriggers();
  useTitleRequests();
  useStandingCoverConsent();
}
