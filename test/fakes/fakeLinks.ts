import type { Links } from '@/services/Links';

export interface FakeLinks extends Links {
  /** Delivers `url` to the running app, or keeps it as the launch URL if the app has not started. */
  openUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  let initialUrl: string | null = null;

  return {
    baseUrl: null,
    takeInitialUrl() {
      const url = initialUrl;
      initialUrl = null;
      return url;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl(url) {
      if (listeners.size === 0) initialUrl = url;
      for (const listener of listeners) listener(url);
    },
  };
}
