import { Hono } from 'hono';

import { fetchOverNodeHttp } from '@test/fetchOverNodeHttp';

import type { BackendApp } from './createApp';
import { startServer } from './startServer';

const LOOPBACK_ADDRESS = { host: '127.0.0.1', port: 0 };

describe('startServer', () => {
  it('completes a request that is in progress at close', async () => {
    const app: BackendApp = new Hono();
    const server = await startServer(app, LOOPBACK_ADDRESS);
    let closePromise: Promise<void> | undefined;
    app.get('/', (context) => {
      closePromise = server.close();
      return context.text('completed');
    });

    const response = await fetchOverNodeHttp(`http://127.0.0.1:${server.port}/`);
    await closePromise;

    expect(await response.text()).toBe('completed');
  });

  it('rejects when the port is in use', async () => {
    const server = await startServer(new Hono(), LOOPBACK_ADDRESS);

    const secondStart = startServer(new Hono(), { ...LOOPBACK_ADDRESS, port: server.port });

    await expect(secondStart).rejects.toMatchObject({ code: 'EADDRINUSE' });
    await server.close();
  });
});
