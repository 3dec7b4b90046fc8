import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/Database';
import { countQueuedTexts } from '@/database/embeddingQueue';
import { yieldToEventLoop } from '@/domain/scheduling';
import type { CrashReporter } from '@/services/CrashReporter';
import type { EmbeddingModel } from '@/services/EmbeddingModel';

import { embedQueuedBatch } from './embedQueuedBatch';
import { createLibraryIndex, type LibraryIndex } from './libraryIndex';

export type ThematicAvailability = 'available' | 'unsupported' | 'failed';

export interface ThematicStatus {
  availability: ThematicAvailability;
  /** Null unless records are waiting for their embeddings. */
  progress: { embeddedCount: number; totalCount: number } | null;
  /** Increases when indexing may have changed the results on screen. */
  indexRevision: number;
}

export interface ThematicEngine {
  database: Database;
  /** Runs the device's model, and records a failure in `status`. */
  model: EmbeddingModel;
  status: StoreApi<ThematicStatus>;
  /** Embeds every queued record in batches. It reports a failure instead of rejecting. */
  indexQueuedRecords(): Promise<void>;
  /** Indexes now and after each write, until the returned function is called. */
  startIndexing(): () => void;
  /** Makes the model available again after a failure, and resumes indexing. */
  retryModel(): void;
  /** Returns the index, which includes the latest saves even while an import is being embedded. */
  loadIndex(): Promise<LibraryIndex>;
}

export const EMBEDDING_BATCH_SIZE = 250;
/** A search first embeds this many of the latest saves. */
const RECENT_SAVE_COUNT = 25;
/** During a long run, results on screen are refreshed after this many batches. */
const BATCHES_PER_REVISION = 20;

export function createThematicEngine(
  database: Database,
  deviceModel: EmbeddingModel,
  crashReporter: CrashReporter,
): ThematicEngine {
  const status = createStore<ThematicStatus>(() => ({
    availability: deviceModel.isSupported ? 'available' : 'unsupported',
    progress: null,
    indexRevision: 0,
  }));
  const model: EmbeddingModel = {
    isSupported: deviceModel.isSupported,
    run: (tokenIds, outputName) =>
      deviceModel.run(tokenIds, outputName).catch((error: unknown) => {
        status.setState({ availability: 'failed' });
        throw error;
      }),
  };
  const index = createLibraryIndex(database);
  // Keeps a batch from running beside another batch, or while the index loads.
  const batchMutex = new Mutex();
  const runMutex = new Mutex();
  let isStopped = false;
  let embeddedCount = 0;

  function canIndex(): boolean {
    return !isStopped && status.getState().availability === 'available';
  }

  function increaseRevision(): void {
    status.setState(({ indexRevision }) => ({ indexRevision: indexRevision + 1 }));
  }

  async function embedBatch(limit: number): Promise<void> {
    const recordCount = await embedQueuedBatch(database, model, limit);
    embeddedCount += recordCount;
  }

  async function embedAllBatches(): Promise<void> {
    for (let batchNumber = 1; canIndex(); batchNumber++) {
      await batchMutex.runExclusive(() => embedBatch(EMBEDDING_BATCH_SIZE));
      const queuedCount = await countQueuedTexts(database);
      if (queuedCount === 0) break;
      status.setState({ progress: { embeddedCount, totalCount: embeddedCount + queuedCount } });
      if (batchNumber % BATCHES_PER_REVISION === 0) increaseRevision();
      await yieldToEventLoop();
    }
    if (embeddedCount > 0) increaseRevision();
  }

  function indexQueuedRecords(): Promise<void> {
    return runMutex.runExclusive(async () => {
      await embedAllBatches().catch((error: unknown) => crashReporter.reportError(error));
      embeddedCount = 0;
      status.setState({ progress: null });
    });
  }

  return {
    database,
    model,
    status,
    indexQueuedRecords,

    startIndexing() {
      isStopped = false;
      void indexQueuedRecords();
      const unsubscribe = database.subscribe((topics) => {
        if (topics.has('library')) void indexQueuedRecords();
      });
      return () => {
        isStopped = true;
        unsubscribe();
      };
    },

    retryModel() {
      status.setState({ availability: 'available' });
      void indexQueuedRecords();
    },

    loadIndex: () =>
      batchMutex.runExclusive(async () => {
        await embedBatch(RECENT_SAVE_COUNT);
        await index.loadChanges();
        return index;
      }),
  };
}
