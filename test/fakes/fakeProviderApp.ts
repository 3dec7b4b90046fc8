import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { setTimeout } from 'node:timers/promises';

import { LOOKUP_TIMEOUT_MS } from '@/services/LookupServices';

import { drawProviderCover } from './drawProviderCover';
import { findProviderBook, type ProviderName } from './fakeProviderCatalog';

const DELAY_MS = 3000;
const PROVIDER_NAMES: ProviderName[] = ['tier2', 'tier3'];

/** Tiers 2 and 3 over HTTP. A provider's address is /{providerName}/{mode}. */
export function createFakeProviderApp(): Hono {
  // Only the browser preview needs CORS.
  const app = new Hono().use(cors());

  for (const name of PROVIDER_NAMES) {
    app.get(`/${name}/:mode/:isbn13`, async (context) => {
      const { mode, isbn13 } = context.req.param();
      if (mode === 'fail') return context.json({ error: 'service unavailable' }, 503);
      if (mode === 'malformed') return context.html('<h1>Sign in to this network</h1>');
      if (mode === 'delay') await setTimeout(DELAY_MS);
      if (mode === 'timeout') await setTimeout(LOOKUP_TIMEOUT_MS + DELAY_MS);
      const book = findProviderBook(name, isbn13, new URL(context.req.url).origin);
      return book ? context.json(book) : context.notFound();
    });

    app.get(`/covers/${name}/:isbn13`, async (context) => {
      const book = findProviderBook(name, context.req.param('isbn13'), '');
      if (!book) return context.notFound();
      return context.body(await drawProviderCover(book), 200, { 'Content-Type': 'image/svg+xml' });
    });
  }
  return app;
}
