import { Hono } from 'hono';

import { createFakeProviderApp } from '@test/fakes/fakeProviderApp';

import type { BackendApp } from '../../backend/createApp';
import { startServer } from '../../backend/startServer';

const HOST = '127.0.0.1';

/** Serves the fake ISBN provider on a free port. Returns its base URL. */
export async function startLookupProvider(): Promise<string> {
  const app: BackendApp = new Hono();
  app.route('/', createFakeProviderApp());
  const { port } = await startServer(app, { host: HOST, port: 0 });
  return `http://${HOST}:${port}`;
}
