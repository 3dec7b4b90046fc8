import { RECOMMENDATION_TIMEOUT_MS } from '@/services/RecommendationClient';

import { createHttpRecommendationClient } from './httpRecommendationClient';

const BOOK = {
  isbn13: '9780142437247',
  title: 'Moby-Dick',
  authors: ['Herman Melville'],
  year: 1851,
};
const fetchMock = jest.fn();

function mockReply(status: number, body: string): void {
  fetchMock.mockResolvedValue({ status, text: async () => body });
}

function sendRequest(baseUrl = 'https://books.example') {
  return createHttpRecommendationClient(baseUrl).fetchRecommendations({
    descriptors: [{ key: 'sea', weight: 1 }],
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset();
});

describe('createHttpRecommendationClient', () => {
  it('returns the books of a valid reply', async () => {
    mockReply(200, JSON.stringify({ books: [BOOK] }));

    expect(await sendRequest()).toEqual({ kind: 'success', books: [BOOK] });
  });

  it('appends the route to a baseUrl with a trailing slash', async () => {
    mockReply(200, '{"books":[]}');

    await sendRequest('https://books.example/api/');

    expect(fetchMock.mock.calls[0][0]).toBe('https://books.example/api/recommendations');
  });

  it.each([
    [503, '', 'serverError'],
    [200, '<html>Sign in</html>', 'serverError'],
    [200, '{"books":[{"title":"No ISBN"}]}', 'serverError'],
    [429, '', 'rateLimited'],
    [400, '', 'refused'],
    [403, '', 'refused'],
  ])('maps status %i with body "%s" to %s', async (status, body, kind) => {
    mockReply(status, body);

    expect(await sendRequest()).toEqual({ kind });
  });

  it('returns unreachable when the connection fails', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    expect(await sendRequest()).toEqual({ kind: 'unreachable' });
  });

  it('aborts the request after RECOMMENDATION_TIMEOUT_MS', async () => {
    fetchMock.mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const result = sendRequest();

    jest.advanceTimersByTime(RECOMMENDATION_TIMEOUT_MS);

    expect(await result).toEqual({ kind: 'timeout' });
  });
});
