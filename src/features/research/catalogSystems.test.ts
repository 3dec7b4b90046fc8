import fc from 'fast-check';

import { CATALOG_SYSTEMS, createCatalogTemplate } from './catalogSystems';
import { findTemplateError } from './linkTemplate';

const SYSTEMS_BY_ID = Object.fromEntries(CATALOG_SYSTEMS.map((system) => [system.id, system]));

it.each([
  [
    'aspen',
    'town.example',
    'https://town.example/Union/Search?view=list&lookfor={title}%20{author}&searchIndex=Keyword&searchSource=local',
  ],
  [
    'biblioCommons',
    'https://town.example/v2/search?query=salt',
    'https://town.example/v2/search?query={title}%20{author}&searchType=smart',
  ],
  [
    'koha',
    'http://town.example:8080/cgi-bin/koha/opac-main.pl',
    'http://town.example:8080/cgi-bin/koha/opac-search.pl?q={title}%20{author}',
  ],
  [
    'primo',
    'town.example/discovery/search?query=any,contains,salt&vid=44T:V1&tab=All&search_scope=Main&offset=10',
    'https://town.example/discovery/search?query=any,contains,{title}%20{author}&tab=All&search_scope=Main&vid=44T%3AV1',
  ],
  [
    'primo',
    'town.example/primo-explore/search?vid=TOWN',
    'https://town.example/primo-explore/search?query=any,contains,{title}%20{author}&vid=TOWN',
  ],
  [
    'primo',
    'town.example/nde/home?vid=TOWN',
    'https://town.example/nde/search?query={title}%20{author}&vid=TOWN',
  ],
  [
    'enterprise',
    'town.example',
    'https://town.example/client/en_US/default/search/results?qu={title}%20{author}',
  ],
  [
    'enterprise',
    'town.example/client/en_GB/town/search/results?qu=salt',
    'https://town.example/client/en_GB/town/search/results?qu={title}%20{author}',
  ],
  [
    'vuFind',
    'town.example',
    'https://town.example/Search/Results?lookfor={title}%20{author}&type=AllFields',
  ],
  [
    'vuFind',
    'town.example/vufind/Search/Results?lookfor=salt',
    'https://town.example/vufind/Search/Results?lookfor={title}%20{author}&type=AllFields',
  ],
])('builds the %s template from %s', (systemId, address, expectedTemplate) => {
  expect(createCatalogTemplate(SYSTEMS_BY_ID[systemId], address)).toBe(expectedTemplate);
});

it.each(['', 'town', 'Town library', 'ftp://town.example'])(
  'returns null for the address %j',
  (address) => {
    expect(createCatalogTemplate(SYSTEMS_BY_ID.koha, address)).toBeNull();
  },
);

it('returns null for a Primo address without vid', () => {
  expect(createCatalogTemplate(SYSTEMS_BY_ID.primo, 'town.example/discovery/search')).toBeNull();
});

it('builds a valid template from any page URL', () => {
  fc.assert(
    fc.property(fc.constantFrom(...CATALOG_SYSTEMS), fc.webPath(), (system, pagePath) => {
      const template = createCatalogTemplate(system, `https://town.example${pagePath}?vid=TOWN`);
      expect(findTemplateError(template ?? '')).toBeNull();
    }),
  );
});
