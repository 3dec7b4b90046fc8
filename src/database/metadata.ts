import type { SqlReader } from '@/services/SqlDatabase';

import type { Transaction } from './Database';

/** Reads a value that describes this database and never syncs. */
export async function readMetadata(reader: SqlReader, key: string): Promise<string | null> {
  const [row] = await reader.query<{ value: string }>('SELECT value FROM metadata WHERE key = ?', [
    key,
  ]);
  return row?.value ?? null;
}

export function writeMetadata(transaction: Transaction, key: string, value: string): Promise<void> {
  return transaction.run('REPLACE INTO metadata (key, value) VALUES (?, ?)', [key, value]);
}
