import { readConfiguration } from './configuration';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_LOOKUP_TIER_3_URL;
});

it('has no address when no variable is set', () => {
  expect(readConfiguration()).toEqual({
    lookupUrls: [],
    recommendationsUrl: null,
    shareBaseUrl: null,
    sentryDsn: null,
  });
});

it('treats an empty variable as unset', () => {
  process.env.EXPO_PUBLIC_LOOKUP_TIER_3_URL = '';

  expect(readConfiguration().lookupUrls).toEqual([]);
});

it('removes a trailing slash', () => {
  process.env.EXPO_PUBLIC_LOOKUP_TIER_3_URL = 'https://books.example/isbn/';

  expect(readConfiguration().lookupUrls).toEqual(['https://books.example/isbn']);
});

it('names a variable that is not a URL', () => {
  process.env.EXPO_PUBLIC_LOOKUP_TIER_3_URL = 'books';

  expect(readConfiguration).toThrow('EXPO_PUBLIC_LOOKUP_TIER_3_URL');
});
