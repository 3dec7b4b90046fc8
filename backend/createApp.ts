import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { IncomingMessage } from 'node:http';

import {
  MAX_DESCRIPTOR_COUNT,
  recommendationRequestSchema,
} from '@/domain/recommendations/recommendationSchemas';

import { buildCatalogIndex } from './buildCatalogIndex';
import type { CatalogBook } from './CatalogBook';
import { createRateLimiter, RATE_LIMIT_WINDOW_SECONDS } from './createRateLimiter';
import { rankBooks } from './rankBooks';
import { readJsonBody } from './readJsonBody';

// Zod's own messages quote the input, so every schema violation gets this one.
const INVALID_REQUEST_MESSAGE = `body must be {descriptors:[{key,weight}]} with 1 to ${MAX_DESCRIPTOR_COUNT} listed keys, positive finite weights and no other field`;

export type BackendApp = Hono<{ Bindings: HttpBindings }>;

export interface AppOptions {
  rateLimitPerMinute: number;
  trustedProxyCount: number;
}

/** Each trusted proxy appends its peer to X-Forwarded-For; earlier entries are client input. */
function getClientAddress(request: IncomingMessage, trustedProxyCount: number): string {
  const peerAddress = request.socket.remoteAddress ?? '';
  if (trustedProxyCount === 0) return peerAddress;
  const forwardedAddresses = String(request.headers['x-forwarded-for'] ?? '').split(',');
  return forwardedAddresses.at(-trustedProxyCount)?.trim() || peerAddress;
}

export function createApp(catalog: readonly CatalogBook[], options: AppOptions): BackendApp {
  const index = buildCatalogIndex(catalog);
  const admitRequest = createRateLimiter(options.rateLimitPerMinute);
  const app: BackendApp = new Hono();

  app.get('/health', (context) => context.json({ status: 'ok' }));

  app.post('/recommendations', async (context) => {
    const { incoming } = context.env;
    if (!admitRequest(getClientAddress(incoming, options.trustedProxyCount))) {
      context.header('Retry-After', String(RATE_LIMIT_WINDOW_SECONDS));
      return context.json({ error: 'rate limit exceeded' }, 429);
    }

    const request = recommendationRequestSchema.safeParse(await readJsonBody(incoming));
    if (!request.success) return context.json({ error: INVALID_REQUEST_MESSAGE }, 400);

    const entries = rankBooks(index, request.data.descriptors).map(({ replyJson }) => replyJson);
    return new Response(`{"books":[${entries.join(',')}]}`, {
      headers: { 'Content-Type': 'application/json' },
    });
  });

  app.notFound((context) => context.json({ error: 'route not found' }, 404));

  app.onError((error, context) => {
    if (error instanceof HTTPException) return context.json({ error: error.message }, error.status);
    console.error(error.stack);
    return context.json({ error: 'internal server error' }, 500);
  });

  return app;
}
