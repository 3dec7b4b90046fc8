import { DESCRIPTOR_KEYS } from '@/domain/recommendations/descriptors';
import { buildCatalogBook } from '@test/buildCatalogBook';
import { fetchOverNodeHttp } from '@test/fetchOverNodeHttp';

import { createApp, type AppOptions } from './createApp';
import { MAX_BODY_BYTES } from './readJsonBody';
import { startServer, type RunningServer } from './startServer';

const BOOK = buildCatalogBook({ sea: 1 });
const VALID_BODY = '{"descriptors":[{"key":"sea","weight":1}]}';

let server: RunningServer;

async function startBackend(options: Partial<AppOptions> = {}): Promise<void> {
  const app = createApp([BOOK], { rateLimitPerMinute: 100, trustedProxyCount: 0, ...options });
  server = await startServer(app, { host: '127.0.0.1', port: 0 });
}

function postBody(body: string, headers: Record<string, string> = {}) {
  const url = `http://127.0.0.1:${server.port}/recommendations`;
  return fetchOverNodeHttp(url, { method: 'POST', headers, body });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

describe('routes', () => {
  beforeEach(() => startBackend());

  it('answers GET /health with 200', async () => {
    const response = await fetchOverNodeHttp(`http://127.0.0.1:${server.port}/health`);

    expect(response.status).toBe(200);
  });

  it('replies with only the ISBN, title, authors and year of each book', async () => {
    const response = await postBody(VALID_BODY);

    const { isbn13, title, authors, year } = BOOK;
    expect(JSON.parse(await response.text())).toEqual({
      books: [{ isbn13, title, authors, year }],
    });
  });

  it.each([
    ['an unknown key', '{"descriptors":[{"key":"my diary","weight":1}]}'],
    ['an extra field', '{"descriptors":[{"key":"sea","weight":1}],"tags":[]}'],
    ['an extra descriptor field', '{"descriptors":[{"key":"sea","weight":1,"tag":"a"}]}'],
    ['a zero weight', '{"descriptors":[{"key":"sea","weight":0}]}'],
    ['a negative weight', '{"descriptors":[{"key":"sea","weight":-1}]}'],
    ['an infinite weight', '{"descriptors":[{"key":"sea","weight":1e999}]}'],
    ['a string weight', '{"descriptors":[{"key":"sea","weight":"1"}]}'],
    ['no descriptor', '{"descriptors":[]}'],
    [
      '13 descriptors',
      JSON.stringify({
        descriptors: DESCRIPTOR_KEYS.slice(0, 13).map((key) => ({ key, weight: 1 })),
      }),
    ],
    ['malformed JSON', '{"descriptors":'],
    ['an empty body', ''],
  ])('answers %s with 400', async (_description, body) => {
    expect((await postBody(body)).status).toBe(400);
  });

  it.each(['{"descriptors":[{"key":"diary","weight":1}]}', '{"diary":1}', 'diary'])(
    'does not echo the rejected body %s',
    async (body) => {
      const response = await postBody(body);

      expect(await response.text()).not.toContain('diary');
    },
  );

  it('accepts a body of MAX_BODY_BYTES', async () => {
    expect((await postBody(VALID_BODY.padEnd(MAX_BODY_BYTES))).status).toBe(200);
  });

  it('answers a body over MAX_BODY_BYTES with 413', async () => {
    expect((await postBody(VALID_BODY.padEnd(MAX_BODY_BYTES + 1))).status).toBe(413);
  });

  it('applies MAX_BODY_BYTES to a chunked body', async () => {
    const response = await postBody(VALID_BODY.padEnd(MAX_BODY_BYTES + 1), {
      'Transfer-Encoding': 'chunked',
    });

    expect(response.status).toBe(413);
  });

  it('logs nothing for accepted or rejected requests', async () => {
    const writeLog = jest.fn();
    for (const level of ['log', 'info', 'warn', 'error'] as const) {
      jest.spyOn(console, level).mockImplementation(writeLog);
    }

    await postBody(VALID_BODY);
    await postBody('diary');

    expect(writeLog).not.toHaveBeenCalled();
  });
});

describe('rate limit', () => {
  it('answers a client over the limit with 429 and Retry-After', async () => {
    await startBackend({ rateLimitPerMinute: 1 });
    await postBody(VALID_BODY);

    expect(await postBody(VALID_BODY)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '60' },
    });
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    await startBackend({ rateLimitPerMinute: 1 });
    await postBody(VALID_BODY, { 'X-Forwarded-For': '192.0.2.1' });

    const response = await postBody(VALID_BODY, { 'X-Forwarded-For': '192.0.2.2' });

    expect(response.status).toBe(429);
  });

  it('counts by the address that the trusted proxy appended', async () => {
    await startBackend({ rateLimitPerMinute: 1, trustedProxyCount: 1 });
    await postBody(VALID_BODY, { 'X-Forwarded-For': '192.0.2.1' });

    const response = await postBody(VALID_BODY, { 'X-Forwarded-For': '192.0.2.1, 192.0.2.2' });

    expect(response.status).toBe(200);
  });
});
