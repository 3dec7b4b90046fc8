import { screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

import { createHttpRecommendationClient } from '@/platform/httpRecommendationClient';
import { buildBook } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { fetchOverNodeHttp } from '@test/fetchOverNodeHttp';
import { pressButton, pressTab, renderApp } from '@test/renderApp';

import { createApp } from '../../backend/createApp';
import { parseConfig } from '../../backend/parseConfig';
import { readSeedCatalog } from '../../backend/readSeedCatalog';
import { startServer } from '../../backend/startServer';

const HOST = '127.0.0.1';

/** Starts the real backend behind a TCP proxy that records every byte that the app sends. */
async function startRecordedBackend() {
  const backend = await startServer(createApp(readSeedCatalog(), parseConfig({})), {
    host: HOST,
    port: 0,
  });
  const chunks: Buffer[] = [];
  const proxy = createServer((socket) => {
    socket.on('data', (chunk) => chunks.push(chunk));
    socket.pipe(connect(backend.port, HOST)).pipe(socket);
  });
  await once(proxy.listen(0, HOST), 'listening');

  return {
    address: `${HOST}:${(proxy.address() as AddressInfo).port}`,
    getRecordedText: () => Buffer.concat(chunks).toString(),
    close: () => Promise.all([once(proxy.close(), 'close'), backend.close()]),
  };
}

let backend: Awaited<ReturnType<typeof startRecordedBackend>>;

beforeAll(async () => {
  backend = await startRecordedBackend();
  Object.assign(globalThis, { fetch: fetchOverNodeHttp });
});

afterAll(() => backend.close());

it('sends only descriptor keys and weights, and no tag text', async () => {
  const client = createHttpRecommendationClient(`http://${backend.address}`);
  const services = createTestServices();
  services.recommendationClient.fetchRecommendations.mockImplementation(
    client.fetchRecommendations,
  );
  const records = [
    buildBook({ tags: ['Sci-Fi', 'borrowed from Priya'], themes: ['books about my divorce'] }),
    buildBook({ tags: ['Sci-Fi'] }),
    buildBook({ tags: ['to-read'] }),
  ];
  await renderApp({ records, services });

  await pressTab('Recommendations');
  await pressButton('Get recommendations');
  await screen.findAllByText('Add to want-to-read');

  expect(backend.getRecordedText().split('\r\n')).toEqual([
    'POST /recommendations HTTP/1.1',
    'Content-Type: application/json',
    `Host: ${backend.address}`,
    'Connection: close',
    'Content-Length: 86',
    '',
    '{"descriptors":[{"key":"science-fiction","weight":1},{"key":"marriage","weight":0.5}]}',
  ]);
});
