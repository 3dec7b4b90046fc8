import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

interface FetchOptions {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

/** The part of `fetch` that tests need, over a real socket. Under Jest, Expo's `fetch` has none. */
export async function fetchOverNodeHttp(url: string, { body, ...options }: FetchOptions = {}) {
  const clientRequest = request(url, { ...options, agent: false }).end(body);
  const [response] = (await once(clientRequest, 'response')) as [IncomingMessage];
  const responseText = await text(response);
  return { status: response.statusCode, headers: response.headers, text: async () => responseText };
}
