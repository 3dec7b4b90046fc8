import { recommendationReplySchema } from '@/domain/recommendations/recommendationSchemas';
import {
  RECOMMENDATION_TIMEOUT_MS,
  type RecommendationClient,
  type RecommendationResult,
} from '@/services/RecommendationClient';

function parseReply(status: number, body: string): RecommendationResult {
  if (status >= 500) return { kind: 'serverError' };
  if (status === 429) return { kind: 'rateLimited' };
  if (status >= 400) return { kind: 'refused' };
  try {
    return { kind: 'success', books: recommendationReplySchema.parse(JSON.parse(body)).books };
  } catch {
    return { kind: 'serverError' };
  }
}

export function createHttpRecommendationClient(baseUrl: string): RecommendationClient {
  const url = `${baseUrl.replace(/\/$/, '')}/recommendations`;

  return {
    async fetchRecommendations(request) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), RECOMMENDATION_TIMEOUT_MS);
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(request),
          // A cookie would let a server or proxy link one reader's requests.
          credentials: 'omit',
          signal: controller.signal,
        });
        return parseReply(response.status, await response.text());
      } catch {
        return { kind: controller.signal.aborted ? 'timeout' : 'unreachable' };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
