import type { Database } from '@/database/Database';
import {
  adoptModelVersion,
  listQueuedTexts,
  storeEmbeddings,
  type EmbeddedText,
} from '@/database/embeddingQueue';
import { quantizeVector } from '@/domain/embedding/vectors';
import { yieldToEventLoop } from '@/domain/scheduling';
import type { EmbeddingModel } from '@/services/EmbeddingModel';
import { embedText } from '@/services/embedText';

import { MODEL_VERSION } from './calibration';

const TEXTS_PER_YIELD = 50;

/** Embeds up to `limit` of the most recently queued records, and returns their count. */
export async function embedQueuedBatch(
  database: Database,
  model: EmbeddingModel,
  limit: number,
): Promise<number> {
  const queuedTexts = await database.runTransaction(async (transaction) => {
    await adoptModelVersion(transaction, MODEL_VERSION);
    return listQueuedTexts(transaction, limit);
  });
  if (queuedTexts.length === 0) return 0;

  // The model runs outside any transaction, so it can neither delay a save nor make it fail.
  const embeddedTexts: EmbeddedText[] = [];
  for (const queuedText of queuedTexts) {
    const embedding = await embedText(model, queuedText.text);
    embeddedTexts.push({ ...queuedText, vector: embedding && quantizeVector(embedding) });
    if (embeddedTexts.length % TEXTS_PER_YIELD === 0) await yieldToEventLoop();
  }
  await database.runTransaction((transaction) => storeEmbeddings(transaction, embeddedTexts));
  return embeddedTexts.length;
}
