/** URLs that open the app. */
export interface Links {
  /** The https base of universal links, without a trailing slash; null when none is configured. */
  baseUrl: string | null;
  /** Returns the URL that launched the app and clears it, so that it opens only once. */
  takeInitialUrl(): string | null;
  /** Calls `listener` with each URL that arrives while the app runs. Returns an unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}
