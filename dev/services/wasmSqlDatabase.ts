import type { SqlDatabase, SqlValue } from '@/services/SqlDatabase';

import { showPreviewMessage } from '../previewMessage';
import { DEVICE_NAME } from './deviceStorage';
import type { SqlWorkerReply, SqlWorkerRequest } from './sqlWorkerProtocol';

function sendRequest(worker: Worker, request: SqlWorkerRequest): Promise<unknown[]> {
  return new Promise((resolve, reject) => {
    const { port1: replyPort, port2: workerPort } = new MessageChannel();
    replyPort.onmessage = ({ data }: MessageEvent<SqlWorkerReply>) => {
      replyPort.close();
      if ('rows' in data) resolve(data.rows);
      else reject(new Error(data.errorMessage));
    };
    worker.postMessage(request, [workerPort]);
  });
}

/**
 * Runs SQLite's WebAssembly build in a worker, because expo-sqlite's web build has no FTS5. Opens
 * this device's stored database, or a read-only copy of `bytes`.
 */
export async function openWasmSqlDatabase(bytes?: Uint8Array): Promise<SqlDatabase> {
  const worker = new Worker('/vendor/sqlWorker.js', { type: 'module' });
  worker.onmessage = () =>
    showPreviewMessage('Another tab has taken over this notebook. Reload to use it here.');
  await sendRequest(
    worker,
    bytes
      ? { kind: 'openBytes', bytes }
      : { kind: 'openStored', directoryName: `${DEVICE_NAME}-database` },
  );

  async function executeSql<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return (await sendRequest(worker, { kind: 'execute', sql, parameters })) as Row[];
  }

  async function runSql(sql: string, parameters?: SqlValue[]): Promise<void> {
    await executeSql(sql, parameters);
  }

  return { query: executeSql, run: runSql, executeScript: runSql };
}
