import { parentPort, workerData } from 'node:worker_threads';

import { createSeededRandom } from '@test/seededRandom';

import { splitIntoRows } from './matrix';
import { sampleBatch } from './sampleBatch';
import { trainBatch } from './trainBatch';
import type { TrainingData } from './trainingData';

export interface TrainingJob {
  workerIndex: number;
  batchCount: number;
  data: TrainingData;
  table: Float32Array;
  squaredGradientSums: Float32Array;
}

const INITIAL_LEARNING_RATE = 1.3;
const PROGRESS_REPORT_COUNT = 20;

function runJob({ workerIndex, batchCount, data, table, squaredGradientSums }: TrainingJob): void {
  const random = createSeededRandom(workerIndex);
  const parameters = { tokenVectors: splitIntoRows(table), squaredGradientSums };
  const reportInterval = Math.ceil(batchCount / PROGRESS_REPORT_COUNT);
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    const progress = batchIndex / batchCount;
    trainBatch(parameters, sampleBatch(data, random), INITIAL_LEARNING_RATE * (1 - progress));
    if (workerIndex === 0 && batchIndex % reportInterval === 0) parentPort?.postMessage(progress);
  }
}

runJob(workerData);
