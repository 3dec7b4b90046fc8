import { parseConfig } from './parseConfig';

describe('parseConfig', () => {
  it('uses the defaults for unset and empty variables', () => {
    expect(parseConfig({ PORT: '', BOOK_DATA_DIRECTORY: '' })).toEqual({
      port: 8787,
      rateLimitPerMinute: 30,
      trustedProxyCount: 0,
    });
  });

  it('reads PORT as a number', () => {
    expect(parseConfig({ PORT: '3000' }).port).toBe(3000);
  });

  it('names an invalid variable', () => {
    expect(() => parseConfig({ RATE_LIMIT_PER_MINUTE: 'many' })).toThrow('RATE_LIMIT_PER_MINUTE');
  });
});
