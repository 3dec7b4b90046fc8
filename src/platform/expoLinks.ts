import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { Links } from '@/services/Links';

export function createExpoLinks(baseUrl: string | null): Links {
  return {
    baseUrl,
    takeInitialUrl() {
      const url = getLinkingURL();
      clearInitialURL();
      return url;
    },
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
