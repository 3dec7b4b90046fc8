import BetterSqlite3 from 'better-sqlite3';

import type { Edition } from '@/database/bookIndex';
import { createLazySqlReader } from '@/platform/lazySqlReader';
import type { SqlReader } from '@/services/SqlDatabase';

import { createNodeSqlDatabase } from './nodeSqlDatabase';
import { readSeedEditions, writeBookIndex } from '../../scripts/data/writeBookIndex';

export function createInMemoryBookIndex(
  editions: readonly Edition[],
  metadata?: Record<string, string>,
): SqlReader {
  const connection = new BetterSqlite3(':memory:');
  writeBookIndex(connection, editions, metadata);
  return createNodeSqlDatabase(connection);
}

/** Tier 1 as `npm run data:build` writes it from the seed catalog, built at the first query. */
export const seedBookIndex = createLazySqlReader(async () =>
  createInMemoryBookIndex(readSeedEditions()),
);
