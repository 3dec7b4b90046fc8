import type { RecommendationRequest } from '@/domain/recommendations/recommendationSchemas';
import type { RecommendationResult } from '@/services/RecommendationClient';

/** Suggests no book unless a test mocks the result. */
export function createFakeRecommendationClient() {
  return {
    fetchRecommendations: jest.fn(
      async (_request: RecommendationRequest): Promise<RecommendationResult> => ({
        kind: 'success',
        books: [],
      }),
    ),
  };
}
