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
const selectedServerClient: RecommendationClient = {
  fetchRecommendations(request) {
    const { mode } = recommendationModeStore.getState();
    const baseUrl = `${process.env.EXPO_PUBLIC_DEV_RECOMMENDATIONS_URL}/${mode}`;
    return createHttpRecommendationClient(baseUrl).fetchRecommendations(request);
  },
};

/** `?recommendations=none` in the preview's URL simulates a build with no server address. */
export const devRecommendationClient: RecommendationClient | null =
  new URLSearchParams(location.search).get('recommendations') === 'none'
    ? null
    : selectedServerClient;
