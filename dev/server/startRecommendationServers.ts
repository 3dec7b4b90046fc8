import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { fakeRecommendationApp } from './fakeRecommendationApp';
import { createApp, type BackendApp } from '../../backend/createApp';
import { loadCatalog } from '../../backend/loadCatalog';
import { parseConfig } from '../../backend/parseConfig';
import { startServer } from '../../backend/startServer';

const HOST = '127.0.0.1';

/** Serves the backend under /backend, beside the fake, on a free port. Returns their base URL. */
export async function startRecommendationServers(): Promise<string> {
  const config = parseConfig(process.env);
  const app: BackendApp = new Hono();
  // Only the browser preview needs CORS.
  app.use(cors());
  app.route('/backend', createApp(loadCatalog(config.bookDataDirectory), config));
  app.route('/', fakeRecommendationApp);

  const { port } = await startServer(app, { host: HOST, port: 0 });
  return `http://${HOST}:${port}`;
}
