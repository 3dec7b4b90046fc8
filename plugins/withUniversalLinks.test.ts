import withUniversalLinks from './withUniversalLinks';

const CONFIG = { name: 'Endleaf', slug: 'endleaf' };

function applyPlugin(baseUrl: string) {
  process.env.EXPO_PUBLIC_SHARE_BASE_URL = baseUrl;
  return withUniversalLinks(CONFIG);
}

it('changes nothing without a base URL', () => {
  expect(applyPlugin('')).toEqual(CONFIG);
});

it('associates the host on iOS', () => {
  expect(applyPlugin('https://links.example').ios?.associatedDomains).toEqual([
    'applinks:links.example',
  ]);
});

it('registers only the share path on Android', () => {
  expect(applyPlugin('https://links.example/app/').android?.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ scheme: 'https', host: 'links.example', path: '/app/share' }] },
  ]);
});

it('refuses an http base URL', () => {
  expect(() => applyPlugin('http://links.example')).toThrow('must be an https URL');
});
