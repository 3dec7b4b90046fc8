import { createRateLimiter, RATE_LIMIT_WINDOW_SECONDS } from './createRateLimiter';

// Fake timers replace only the global functions.
jest.mock('node:timers', () => globalThis);
jest.useFakeTimers();

describe('createRateLimiter', () => {
  it('admits maxRequestCount requests of a client', () => {
    const admitRequest = createRateLimiter(2);

    expect(['a', 'a', 'a'].map(admitRequest)).toEqual([true, true, false]);
  });

  it('admits the client again in the next window', () => {
    const admitRequest = createRateLimiter(1);
    admitRequest('a');

    jest.advanceTimersByTime(RATE_LIMIT_WINDOW_SECONDS * 1000);

    expect(admitRequest('a')).toBe(true);
  });
});
