import type {
  RecommendationRequest,
  RecommendedBook,
} from '@/domain/recommendations/recommendationSchemas';

export const RECOMMENDATION_TIMEOUT_MS = 10_000;

/** "serverError" is a 5xx or a malformed reply; "refused" is a 4xx other than 429. */
export type RecommendationFailure =
  'unreachable' | 'timeout' | 'serverError' | 'rateLimited' | 'refused';

export type RecommendationResult =
  { kind: 'success'; books: RecommendedBook[] } | { kind: RecommendationFailure };

export interface RecommendationClient {
  /** Makes one attempt, and resolves within RECOMMENDATION_TIMEOUT_MS. It never rejects. */
  fetchRecommendations(request: RecommendationRequest): Promise<RecommendationResult>;
}
