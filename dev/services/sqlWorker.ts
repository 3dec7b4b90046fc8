import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import {
  RELEASE_ALL,
  STORAGE_CHANNEL_NAME,
  type SqlWorkerReply,
  type SqlWorkerRequest,
} from './sqlWorkerProtocol';

const SQLITE_MODULE_URL = '/vendor/sqlite/sqlite3.mjs';

// Exclusive locking lets the write-ahead log work without shared memory.
const STORAGE_SETTINGS = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = NORMAL';

let database: Database | null = null;

async function loadSqlite(): Promise<Sqlite3Static> {
  const module: { default: typeof initializeSqlite } = await import(SQLITE_MODULE_URL);
  return module.default();
}

/** Resolves to the function that releases the lock. */
function acquireLock(name: string): Promise<() => void> {
  return new Promise((resolveAcquired) => {
    void navigator.locks.request(
      name,
      () => new Promise<void>((release) => resolveAcquired(release)),
    );
  });
}

/** Only one tab can hold a database's files, so the newest tab takes them over. */
async function openStoredDatabase(directoryName: string): Promise<Database> {
  const channel = new BroadcastChannel(STORAGE_CHANNEL_NAME);
  channel.postMessage(directoryName);
  const releaseLock = await acquireLock(directoryName);
  const sqlite = await loadSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: directoryName });
  const storedDatabase = new pool.OpfsSAHPoolDb('/endleaf.db').exec(STORAGE_SETTINGS);

  channel.addEventListener('message', ({ data }) => {
    if (data !== directoryName && data !== RELEASE_ALL) return;
    storedDatabase.close();
    pool.pauseVfs();
    releaseLock();
    postMessage('released');
    close();
  });
  return storedDatabase;
}

async function openDatabaseFromBytes(bytes: Uint8Array): Promise<Database> {
  const sqlite = await loadSqlite();
  sqlite.capi.sqlite3_js_posix_create_file('/asset.db', bytes);
  return new sqlite.oo1.DB('/asset.db', 'r');
}

async function handleRequest(request: SqlWorkerRequest): Promise<unknown[]> {
  if (request.kind !== 'execute') {
    database = await (request.kind === 'openStored'
      ? openStoredDatabase(request.directoryName)
      : openDatabaseFromBytes(request.bytes));
    return [];
  }
  if (!database) throw new Error('The worker received "execute" before a database was opened');
  const bind = request.parameters.length > 0 ? request.parameters : undefined;
  return database.exec({ sql: request.sql, bind, rowMode: 'object', returnValue: 'resultRows' });
}

addEventListener('message', ({ data, ports: [replyPort] }: MessageEvent<SqlWorkerRequest>) => {
  const sendReply = (reply: SqlWorkerReply): void => replyPort?.postMessage(reply);
  handleRequest(data).then(
    (rows) => sendReply({ rows }),
    (error) => sendReply({ errorMessage: String(error) }),
  );
});
