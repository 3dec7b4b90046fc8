import { Hono } from 'hono';
import { setTimeout } from 'node:timers/promises';

import type { RecommendationReply } from '@/domain/recommendations/recommendationSchemas';
import { RECOMMENDATION_TIMEOUT_MS } from '@/services/RecommendationClient';

const DELAY_MS = 3000;

const FIXED_REPLY: RecommendationReply = {
  books: [
    {
      isbn13: '9780140620191',
      title: 'North and South',
      authors: ['Elizabeth Gaskell'],
      year: 1855,
    },
    { isbn13: '9780140449143', title: 'The Republic', authors: ['Plato'], year: -375 },
    { isbn13: '9780691096124', title: 'Walden', authors: ['Henry David Thoreau'], year: 1854 },
  ],
};

/** A stand-in for the backend. The first path segment selects its behaviour. */
export const fakeRecommendationApp = new Hono()
  .post('/fixed/recommendations', (context) => context.json(FIXED_REPLY))
  .post('/delay/recommendations', (context) => setTimeout(DELAY_MS, context.json(FIXED_REPLY)))
  .post('/timeout/recommendations', (context) =>
    setTimeout(RECOMMENDATION_TIMEOUT_MS + DELAY_MS, context.json(FIXED_REPLY)),
  )
  .post('/fail/recommendations', (context) => context.json({ error: 'service unavailable' }, 503))
  .post('/refuse/recommendations', (context) => context.json({ error: 'request refused' }, 403));
