import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { BackendApp } from './createApp';

const REQUEST_TIMEOUT_MS = 10_000;
const SHUTDOWN_TIMEOUT_MS = 5_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, and waits up to SHUTDOWN_TIMEOUT_MS for requests in progress. */
  close(): Promise<void>;
}

/** Serves `app`. Port 0 selects a free port; an undefined host selects every interface. */
export async function startServer(
  app: BackendApp,
  { host, port }: { host?: string; port: number },
): Promise<RunningServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
