import { isSameValue } from '@/domain/changedFields';
import { groupByKey } from '@/domain/collections';
import { processBatches } from '@/domain/longTask';
import type { RecordContent } from '@/domain/records';
import type { WriteOrigin } from '@/domain/versions';

import type { Transaction } from './Database';
import { getRecords } from './readRecords';
import { saveRecords } from './writeRecords';

const BATCH_SIZE = 200;

/** `after` is a shallow copy of `before`, so an unchanged field has the same reference in both. */
export interface RecordChange {
  before: RecordContent;
  after: RecordContent;
  origin: WriteOrigin;
}

type Fields = Record<string, unknown>;

export function createReaderChange<Content extends RecordContent>(
  before: Content,
  fields: Partial<Content>,
): RecordChange {
  return { before, after: { ...before, ...fields }, origin: 'reader' };
}

/** Calls `getContents` with batches that share a record type, and saves what it returns. */
async function saveInBatches(
  transaction: Transaction,
  changes: readonly RecordChange[],
  getContents: (batch: RecordChange[], type: RecordContent['type']) => Promise<RecordContent[]>,
): Promise<void> {
  for (const [origin, changesOfOrigin] of groupByKey(changes, (change) => change.origin)) {
    for (const [type, changesOfType] of groupByKey(changesOfOrigin, ({ after }) => after.type)) {
      const saveBatch = async (batch: RecordChange[]): Promise<void> =>
        saveRecords(transaction, await getContents(batch, type), origin);
      await processBatches(changesOfType, {}, saveBatch, BATCH_SIZE);
    }
  }
}

export function applyChanges(
  transaction: Transaction,
  changes: readonly RecordChange[],
): Promise<void> {
  return saveInBatches(transaction, changes, async (batch) => batch.map(({ after }) => after));
}

function listRevertedFields(current: Fields, before: Fields, after: Fields): Fields {
  const names = Object.keys(after).filter(
    (name) => before[name] !== after[name] && isSameValue(current[name], after[name]),
  );
  return Object.fromEntries(names.map((name) => [name, before[name]]));
}

/** Undoes applyChanges. A field that has been written again since keeps its newer value. */
export function revertChanges(
  transaction: Transaction,
  changes: readonly RecordChange[],
): Promise<void> {
  return saveInBatches(transaction, changes, async (batch, type) => {
    const records = await getRecords(
      transaction,
      type,
      batch.map(({ after }) => after.id),
    );
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return batch.flatMap(({ before, after }) => {
      const current = recordsById.get(after.id);
      return current && !current.purged
        ? [{ ...current, ...listRevertedFields(current, before, after) }]
        : [];
    });
  });
}
