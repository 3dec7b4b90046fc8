import { MAX_COVER_BYTE_COUNT } from '@/services/LookupServices';

import { createHttpCoverDownloader, createHttpLookupTier } from './httpLookup';

const { signal } = new AbortController();
const fetchMock = jest.fn();

function mockReply(status: number, body = '', headers: Record<string, string> = {}) {
  fetchMock.mockResolvedValue({
    status,
    ok: status === 200,
    headers: new Map(Object.entries(headers)),
    json: async () => JSON.parse(body),
    arrayBuffer: async () => Uint8Array.from(Buffer.from(body)).buffer,
  });
}

function lookupIsbn() {
  return createHttpLookupTier('https://provider.example/isbn').lookupIsbn('9780000000002', signal);
}

function downloadCover() {
  return createHttpCoverDownloader().downloadCover('https://provider.example/cover', signal);
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset();
});

describe('createHttpLookupTier', () => {
  it('sends only the ISBN, in a request that can be aborted', async () => {
    mockReply(404);

    await lookupIsbn();

    expect(fetchMock).toHaveBeenCalledWith('https://provider.example/isbn/9780000000002', {
      headers: { Accept: 'application/json' },
      credentials: 'omit',
      signal,
    });
  });

  it('returns the book of a valid reply', async () => {
    mockReply(200, '{"title":"Salt","authors":["I. Harte"]}');

    expect(await lookupIsbn()).toMatchObject({ title: 'Salt', authors: ['I. Harte'], year: null });
  });

  it('returns null for status 404', async () => {
    mockReply(404);

    expect(await lookupIsbn()).toBeNull();
  });

  it.each([
    [503, ''],
    [403, '{"title":"Forbidden"}'],
    [200, '<html>Sign in</html>'],
    [200, '{"title":'],
    [200, '{"title":7}'],
    [200, 'null'],
  ])('rejects status %i with body %s', async (status, body) => {
    mockReply(status, body);

    await expect(lookupIsbn()).rejects.toThrow();
  });
});

describe('createHttpCoverDownloader', () => {
  it('returns the bytes of the reply', async () => {
    mockReply(200, 'AB');

    expect(await downloadCover()).toEqual(Uint8Array.of(65, 66));
  });

  it('returns null for status 404', async () => {
    mockReply(404);

    expect(await downloadCover()).toBeNull();
  });

  it('returns null for a file above MAX_COVER_BYTE_COUNT', async () => {
    mockReply(200, '', { 'Content-Length': String(MAX_COVER_BYTE_COUNT + 1) });

    expect(await downloadCover()).toBeNull();
  });

  it.each([429, 503])('rejects status %i, so that the download is retried', async (status) => {
    mockReply(status);

    await expect(downloadCover()).rejects.toThrow(`status ${status}`);
  });
});
