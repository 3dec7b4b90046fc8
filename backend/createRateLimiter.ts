import { setTimeout } from 'node:timers/promises';

export const RATE_LIMIT_WINDOW_SECONDS = 60;

/**
 * Returns a function that counts a request and reports whether `clientAddress` is within
 * `maxRequestCount` for the current fixed window. Every address is discarded when the window ends.
 */
export function createRateLimiter(maxRequestCount: number): (clientAddress: string) => boolean {
  const requestCounts = new Map<string, number>();

  async function clearAfterWindow(): Promise<void> {
    await setTimeout(RATE_LIMIT_WINDOW_SECONDS * 1000, undefined, { ref: false });
    requestCounts.clear();
  }

  return (clientAddress) => {
    if (requestCounts.size === 0) void clearAfterWindow();
    const requestCount = (requestCounts.get(clientAddress) ?? 0) + 1;
    requestCounts.set(clientAddress, requestCount);
    return requestCount <= maxRequestCount;
  };
}
