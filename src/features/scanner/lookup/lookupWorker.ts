import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/database/Database';
import {
  listCoverTasks,
  listDetailsTasks,
  type CoverTask,
  type DetailsTask,
} from '@/database/lookupRepository';

import { fetchCover, type CoverServices } from './coverCache';
import { lookupIsbn, type TierServices } from './lookupIsbn';
import { completeCoverTask, completeDetailsTask } from './lookupWrites';

export const CONCURRENT_TASK_COUNT = 4;
/** This many failures in a row mean that the providers are down; work stops until a retry. */
export const MAX_CONSECUTIVE_FAILURE_COUNT = 12;

export interface LookupWorkerState {
  /** True when work has ended with tasks that failed. */
  isStalled: boolean;
  /** The latest pending book that no tier knew and that has no title. */
  untitledBook: DetailsTask | null;
}

/** Completes pending books and caches covers in the background. */
export interface LookupWorker {
  store: StoreApi<LookupWorkerState>;
  /** Runs the queued tasks, except those that have failed since the last retryTasks. */
  runTasks: () => Promise<void>;
  retryTasks: () => Promise<void>;
}

export function createLookupWorker(
  database: Database,
  services: TierServices & CoverServices,
): LookupWorker {
  const store = createStore<LookupWorkerState>(() => ({ isStalled: false, untitledBook: null }));
  const mutex = new Mutex();
  let isRunQueued = false;
  let failedBookIds: string[] = [];
  let consecutiveFailureCount = 0;

  function recordOutcome(bookId: string, hasFailed: boolean): void {
    consecutiveFailureCount = hasFailed ? consecutiveFailureCount + 1 : 0;
    if (hasFailed) failedBookIds.push(bookId);
  }

  async function runDetailsTask(task: DetailsTask): Promise<void> {
    const result = await lookupIsbn(services, task.isbn13);
    recordOutcome(task.id, result.kind === 'failed');
    if (result.kind === 'failed') return;
    const needsTitle = await database.runTransaction((transaction) =>
      completeDetailsTask(transaction, task, result),
    );
    if (needsTitle) store.setState({ untitledBook: task });
  }

  async function runCoverTask(task: CoverTask): Promise<void> {
    const result = await fetchCover(services, {
      coverUrl: task.coverUri,
      isbn13: task.coverIsbn13,
    });
    recordOutcome(task.id, result.kind === 'failed');
    if (result.kind === 'failed') return;
    await database.runTransaction((transaction) =>
      completeCoverTask(transaction, task, result.kind === 'cached' ? result : null),
    );
  }

  /** Starts the next tasks. Details come before covers. */
  async function startBatch(): Promise<Promise<void>[]> {
    if (!services.networkMonitor.isOnline()) return [];
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return [];
    const detailsTasks = await listDetailsTasks(database, failedBookIds, CONCURRENT_TASK_COUNT);
    if (detailsTasks.length > 0) return detailsTasks.map(runDetailsTask);
    // A build without a provider makes no request, even for a cover URL from a backup.
    if (services.lookupProviders.length === 0) return [];
    return (await listCoverTasks(database, failedBookIds, CONCURRENT_TASK_COUNT)).map(runCoverTask);
  }

  async function runBatches(): Promise<void> {
    for (let batch = await startBatch(); batch.length > 0; batch = await startBatch()) {
      await Promise.all(batch);
    }
    store.setState({ isStalled: failedBookIds.length > 0 });
  }

  return {
    store,
    async runTasks() {
      if (isRunQueued) return;
      isRunQueued = true;
      await mutex.runExclusive(() => {
        isRunQueued = false;
        return runBatches();
      });
    },
    // Waiting for the mutex means that a request which a reconnect interrupted is retried too.
    retryTasks: () =>
      mutex.runExclusive(() => {
        failedBookIds = [];
        consecutiveFailureCount = 0;
        store.setState({ isStalled: false });
        return runBatches();
      }),
  };
}
