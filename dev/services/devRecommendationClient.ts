import { createStore } from 'zustand';

import { createHttpRecommendationClient } from '@/platform/httpRecommendationClient';
import type { RecommendationClient } from '@/services/RecommendationClient';

/** Option text by path segment on the server of startRecommendationServers. */
export const RECOMMENDATION_MODES = {
  backend: 'Real backend',
  fixed: 'Fake: fixed list',
  delay: 'Fake: delay',
  timeout: 'Fake: timeout',
  fail: 'Fake: fail (503)',
  refuse: 'Fake: refuse (403)',
};

export const recommendationModeStore = createStore<{ mode: keyof typeof RECOMMENDATION_MODES }>(
  () => ({ mode: 'backend' }),
);

/** The app's own HTTP adapter, pointed at the server that the dev panel selects. */
export const devRecommendationClient: RecommendationClient = {
  fetchRecommendations(request) {
    const { mode } = recommendationModeStore.getState();
    const baseUrl = `${process.env.EXPO_PUBLIC_DEV_RECOMMENDATIONS_URL}/${mode}`;
    return createHttpRecommendationClient(baseUrl).fetchRecommendations(request);
  },
};
