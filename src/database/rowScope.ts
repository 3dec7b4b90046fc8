import type { RecordType } from '@/domain/records';

import type { SqlCondition } from './labelRepository';
import { TABLE_NAMES } from './recordRows';

/** "IN (…)" or "NOT IN (…)", to follow any column that holds the rowId of a record. */
export type RowScope = SqlCondition;

/** The records of `type` that satisfy `condition`. */
export function createRowScope(type: RecordType, condition: SqlCondition): RowScope {
  return {
    sql: `IN (SELECT rowId FROM ${TABLE_NAMES[type]} WHERE ${condition.sql})`,
    parameters: condition.parameters,
  };
}
