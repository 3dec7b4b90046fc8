import { yieldToEventLoop } from '@/domain/scheduling';

const BATCH_SIZE = 250;
const MAX_BLOCKING_MS = 30;

/** Lets the caller of a long step follow it and cancel it. */
export interface ImportTask {
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress?: (fraction: number) => void;
}

export class ImportCancelledError extends Error {
  constructor() {
    super('The import task was aborted through its signal');
  }
}

export function throwIfCancelled({ signal }: ImportTask): void {
  if (signal?.aborted) throw new ImportCancelledError();
}

/** Passes `items` to `handleBatch` in order, and lets rendering and input run in between. */
export async function processBatches<Item>(
  items: readonly Item[],
  task: ImportTask,
  handleBatch: (batch: Item[]) => Promise<void> | void,
): Promise<void> {
  let lastYieldTime = Date.now();
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    throwIfCancelled(task);
    await handleBatch(items.slice(start, start + BATCH_SIZE));
    task.onProgress?.(Math.min(1, (start + BATCH_SIZE) / items.length));
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      lastYieldTime = Date.now();
    }
  }
}

export function processItems<Item>(
  items: readonly Item[],
  task: ImportTask,
  handleItem: (item: Item) => void,
): Promise<void> {
  return processBatches(items, task, (batch) => batch.forEach((item) => handleItem(item)));
}

/** Concatenates what `mapBatch` returns for each batch of `items`. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  task: ImportTask,
  mapBatch: (batch: Item[]) => Promise<Result[]> | Result[],
): Promise<Result[]> {
  const results: Result[][] = [];
  await processBatches(items, task, async (batch) => {
    results.push(await mapBatch(batch));
  });
  return results.flat();
}
