import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { EMBEDDING_LENGTH } from '@/domain/embedding/modelShape';
import { normalizeVector } from '@/domain/embedding/vectors';
import type { SeededRandom } from '@test/seededRandom';

import { splitIntoRows } from './matrix';
import { BATCH_SIZE } from './sampleBatch';
import type { TrainingData } from './trainingData';
import type { TrainingJob } from './trainingWorker';

export interface TrainingOptions {
  pairCount: number;
  threadCount: number;
}

const INITIAL_SQUARED_GRADIENT_SUM = 1e-3;

function createSharedArray(length: number): Float32Array {
  return new Float32Array(new SharedArrayBuffer(length * Float32Array.BYTES_PER_ELEMENT));
}

function runWorker(job: TrainingJob): Promise<unknown> {
  const worker = new Worker(path.join(__dirname, 'trainingWorker.ts'), {
    workerData: job,
    execArgv: ['--require', 'tsx/cjs'],
  });
  worker.on('message', (progress: number) =>
    console.log(`Training: ${Math.round(progress * 100)}%`),
  );
  return new Promise((resolve, reject) => worker.on('exit', resolve).on('error', reject));
}

/**
 * Returns the vectors of all tokens as one table. The threads update it without locks, so two
 * runs are bit-identical only when `threadCount` is 1.
 */
export async function trainTokenVectors(
  data: TrainingData,
  { pairCount, threadCount }: TrainingOptions,
  random: SeededRandom,
): Promise<Float32Array> {
  const tokenCount = data.frequencies.length;
  const table = createSharedArray(tokenCount * EMBEDDING_LENGTH);
  table.set(table.map(() => random.nextFloat() - 0.5));
  splitIntoRows(table).forEach(normalizeVector);
  const squaredGradientSums = createSharedArray(tokenCount).fill(INITIAL_SQUARED_GRADIENT_SUM);

  const batchCount = Math.ceil(pairCount / BATCH_SIZE / threadCount);
  await Promise.all(
    Array.from({ length: threadCount }, (_, workerIndex) =>
      runWorker({ workerIndex, batchCount, data, table, squaredGradientSums }),
    ),
  );
  return table;
}
