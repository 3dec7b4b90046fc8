import { Mutex } from 'async-mutex';

import type { SqlDatabase, SqlReader } from '@/services/SqlDatabase';

/** What a transaction changed. "library" covers records and everything shown with them. */
export type ChangeTopic = 'library' | 'pendingChanges' | 'sync';

type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

export interface DatabaseEnvironment {
  installId: string;
  /** BCP 47 tag that orders titles and authors. */
  locale: string;
  getNow: () => number;
  createUuid: () => string;
}

export interface Transaction extends SqlDatabase, DatabaseEnvironment {
  /** Tells subscribers about `topic` once the transaction has committed. */
  markChanged(topic: ChangeTopic): void;
}

export interface Database extends SqlReader {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must read through its
   * `transaction`: Database.query waits for the transaction to end, and would deadlock.
   */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: ChangeListener): () => void;
}

/** Serializes use of `connection`, so no caller sees or rolls back another's uncommitted write. */
export function createDatabase(
  connection: SqlDatabase,
  environment: DatabaseEnvironment,
): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();

  async function commitWork<Result>(work: () => Promise<Result>): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await work();
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on errors such as a full disk. ROLLBACK then fails, and that
      // failure must not replace `error`.
      await Promise.allSettled([connection.executeScript('ROLLBACK')]);
      throw error;
    }
  }

  return {
    query: (sql, parameters) => mutex.runExclusive(() => connection.query(sql, parameters)),

    async runTransaction(work) {
      const topics = new Set<ChangeTopic>();
      const transaction: Transaction = {
        ...connection,
        ...environment,
        markChanged: (topic) => topics.add(topic),
      };
      const result = await mutex.runExclusive(() => commitWork(() => work(transaction)));
      if (topics.size > 0) listeners.forEach((listener) => listener(topics));
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
