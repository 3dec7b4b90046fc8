import { createRateLimiter, RATE_LIMIT_WINDOW_SECONDS } from './createRateLimiter';

// Fake timers replace only the global functions.
jest.mock('node:timers/promises', () => ({
  setTimeout: (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs)),
}));
jest.useFakeTimers();

describe('createRateLimiter', () => {
  it('admits maxRequestCount requests of a client', () => {
    const admitRequest = createRateLimiter(2);

    expect(['a', 'a', 'a'].map(admitRequest)).toEqual([true, true, false]);
  });

  it('admits the client again in the next window', async () => {
    const admitRequest = createRateLimiter(1);
    admitRequest('a');

    await jest.advanceTimersByTimeAsync(RATE_LIMIT_WINDOW_SECONDS * 1000);

    expect(admitRequest('a')).toBe(true);
  });
});
