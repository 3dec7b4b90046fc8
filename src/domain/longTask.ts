import { yieldToEventLoop } from './scheduling';

const DEFAULT_BATCH_SIZE = 250;
const MAX_BLOCKING_MS = 30;

/** Lets the caller of a long operation follow it and cancel it. */
export interface LongTask {
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress?: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was aborted through its signal');
  }
}

export function throwIfCancelled({ signal }: LongTask): void {
  if (signal?.aborted) throw new TaskCancelledError();
}

/** Returns a task whose progress covers `start` to `end` of the progress of `task`. */
export function createSubtask(task: LongTask, start: number, end: number): LongTask {
  return {
    signal: task.signal,
    onProgress: (fraction) => task.onProgress?.(start * (1 - fraction) + end * fraction),
  };
}

/** Passes `items` to `handleBatch` in order, and lets rendering and input run in between. */
export async function processBatches<Item>(
  items: readonly Item[],
  task: LongTask,
  handleBatch: (batch: Item[]) => Promise<void> | void,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  let lastYieldTime = Date.now();
  for (let start = 0; start < items.length; start += batchSize) {
    throwIfCancelled(task);
    await handleBatch(items.slice(start, start + batchSize));
    task.onProgress?.(Math.min(1, (start + batchSize) / items.length));
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      lastYieldTime = Date.now();
    }
  }
}

export function processItems<Item>(
  items: readonly Item[],
  task: LongTask,
  handleItem: (item: Item) => void,
): Promise<void> {
  return processBatches(items, task, (batch) => batch.forEach((item) => handleItem(item)));
}

/** For slow items, such as files: reports progress and can yield after each one. */
export function processSlowItems<Item>(
  items: readonly Item[],
  task: LongTask,
  handleItem: (item: Item) => Promise<void>,
): Promise<void> {
  async function handleBatch(batch: Item[]): Promise<void> {
    for (const item of batch) await handleItem(item);
  }
  return processBatches(items, task, handleBatch, 1);
}

/** Concatenates what `mapBatch` returns for each batch of `items`. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  task: LongTask,
  mapBatch: (batch: Item[]) => Promise<Result[]> | Result[],
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> {
  const results: Result[][] = [];
  async function handleBatch(batch: Item[]): Promise<void> {
    results.push(await mapBatch(batch));
  }
  await processBatches(items, task, handleBatch, batchSize);
  return results.flat();
}
