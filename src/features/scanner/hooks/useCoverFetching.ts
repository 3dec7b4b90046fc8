import { useState } from 'react';
import { useStore } from 'zustand';

import { cancelCoverRequests, requestMissingCovers } from '@/database/lookupRepository';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useWriteAction } from '@/hooks/useWriteAction';
import { usePersistedStore } from '@/stores/persistedStore';

import { useCoverCounts } from './useCoverCounts';
import { useLookupWorker } from './useLookupWorker';
import { coverSettingsStore } from '../coverSettingsStore';

export type CoverFetchingState =
  | { kind: 'idle' }
  | { kind: 'asking' | 'offline' | 'stalled'; bookCount: number }
  | { kind: 'fetching'; bookCount: number; progress: number }
  | { kind: 'finished'; unavailableCount: number };

export interface CoverFetching {
  state: CoverFetchingState;
  startFetching: () => void;
  stopFetching: () => void;
  retryFetching: () => void;
}

/** A null `importJobId` selects the whole library. */
export function useCoverFetching(importJobId: string | null): CoverFetching {
  const worker = useLookupWorker();
  const isStalled = useStore(worker.store, (state) => state.isStalled);
  const isOnline = useIsOnline();
  const [, setCoverSettings] = usePersistedStore(coverSettingsStore);
  const {
    unrequestedCount = 0,
    queuedCount = 0,
    unavailableCount = 0,
  } = useCoverCounts(importJobId) ?? {};
  const [maxQueuedCount, setMaxQueuedCount] = useState(0);
  if (queuedCount > maxQueuedCount) setMaxQueuedCount(queuedCount);

  const retryFetching = useAction(worker.retryTasks, 'The covers could not be saved. Try again.');
  const startFetching = useWriteAction(
    (transaction) => requestMissingCovers(transaction, importJobId),
    () => {
      setMaxQueuedCount(queuedCount + unrequestedCount);
      if (isStalled) retryFetching.run();
    },
  );
  const cancelRequests = useWriteAction(cancelCoverRequests);

  function getState(): CoverFetchingState {
    if (unrequestedCount > 0) return { kind: 'asking', bookCount: unrequestedCount };
    if (queuedCount === 0) {
      return maxQueuedCount > 0 ? { kind: 'finished', unavailableCount } : { kind: 'idle' };
    }
    if (!isOnline) return { kind: 'offline', bookCount: queuedCount };
    if (isStalled) return { kind: 'stalled', bookCount: queuedCount };
    return { kind: 'fetching', bookCount: queuedCount, progress: 1 - queuedCount / maxQueuedCount };
  }

  return {
    state: getState(),
    startFetching: startFetching.run,
    retryFetching: retryFetching.run,
    stopFetching() {
      setCoverSettings({ fetchesAllCovers: false });
      cancelRequests.run();
    },
  };
}
