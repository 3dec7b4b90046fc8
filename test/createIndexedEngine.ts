import type { RecordContent } from '@/domain/records';
import {
  createThematicEngine,
  type ThematicEngine,
} from '@/features/search/thematic/thematicEngine';

import { createSeededDatabase } from './fakes/inMemoryDatabase';
import { nodeEmbeddingModel } from './fakes/nodeEmbeddingModel';

/** Stores `records` and embeds them with the real model. An indexing failure is thrown. */
export async function createIndexedEngine(
  records: readonly RecordContent[],
): Promise<ThematicEngine> {
  const engine = createThematicEngine(await createSeededDatabase(records), nodeEmbeddingModel, {
    reportError(error) {
      throw error;
    },
  });
  await engine.indexQueuedRecords();
  return engine;
}
