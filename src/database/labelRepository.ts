import { createLabelKey, type LabelKind } from '@/domain/labels';
import type { SqlReader, SqlValue } from '@/services/SqlDatabase';

import type { IndexedType } from './recordIndexes';
import { TABLE_NAMES } from './recordRows';
import { JSON_LIST } from './sql';

export interface LabelCount {
  name: string;
  recordCount: number;
}

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Lists the labels on records of `recordTypes`, most used first. */
export function listLabels(
  reader: SqlReader,
  kind: LabelKind,
  recordTypes: readonly IndexedType[],
): Promise<LabelCount[]> {
  return reader.query<LabelCount>(
    `SELECT MIN(name) AS name, SUM(recordCount) AS recordCount FROM labelCounts
     WHERE kind = ? AND recordType IN ${JSON_LIST} GROUP BY key ORDER BY 2 DESC, key`,
    [kind, JSON.stringify(recordTypes)],
  );
}

/** A WHERE condition for the records of `type` that have the label `name`. */
export function createLabelCondition(
  type: IndexedType,
  kind: LabelKind,
  name: string,
): SqlCondition {
  return {
    sql: `EXISTS (SELECT 1 FROM labels WHERE recordType = ?
          AND recordRowId = ${TABLE_NAMES[type]}.rowId AND kind = ? AND key = ?)`,
    parameters: [type, kind, createLabelKey(name)],
  };
}
