import { isWebUrl } from './linkTemplate';

/** Software that many libraries run, each at its own address. */
export interface CatalogSystem {
  id: string;
  name: string;
  /** Text that a reader can recognise in the URL of a search. */
  urlMarker: string;
  exampleAddress: string;
  /** Returns null when `url` lacks a part that the template needs. */
  createTemplate: (url: URL) => string | null;
}

const KEYWORDS = '{title}%20{author}';
const SCHEME_PATTERN = /^[a-z]+:\/\//i;
const ENTERPRISE_PROFILE_PATTERN = /^\/client\/(?:[a-z]{2}_[A-Z]{2}\/)?[^/]+/;
const PRIMO_INTERFACE_PATTERN = /^\/(?:discovery|primo-explore|nde)(?=\/|$)/;
const PRIMO_PARAMETERS = ['tab', 'search_scope', 'vid'];
const VUFIND_PAGE_PATTERN = /\/(?:Search\/.*|Record\/.*)?$/;

function createPrimoTemplate({ origin, pathname, searchParams }: URL): string | null {
  if (!searchParams.get('vid')) return null;

  const interfacePath = PRIMO_INTERFACE_PATTERN.exec(pathname)?.[0] ?? '/discovery';
  const query = interfacePath === '/nde' ? KEYWORDS : `any,contains,${KEYWORDS}`;
  const parameters = PRIMO_PARAMETERS.flatMap((name) => {
    const value = searchParams.get(name);
    return value ? [`${name}=${encodeURIComponent(value)}`] : [];
  });
  return `${origin}${interfacePath}/search?query=${query}&${parameters.join('&')}`;
}

function createEnterpriseTemplate({ origin, pathname }: URL): string {
  const profilePath = ENTERPRISE_PROFILE_PATTERN.exec(pathname)?.[0] ?? '/client/en_US/default';
  return `${origin}${profilePath}/search/results?qu=${KEYWORDS}`;
}

function createVuFindTemplate({ origin, pathname }: URL): string {
  const basePath = pathname.replace(VUFIND_PAGE_PATTERN, '');
  return `${origin}${basePath}/Search/Results?lookfor=${KEYWORDS}&type=AllFields`;
}

export const CATALOG_SYSTEMS: readonly CatalogSystem[] = [
  {
    id: 'aspen',
    name: 'Aspen Discovery',
    urlMarker: '/Union/Search',
    exampleAddress: 'catalog.yourlibrary.org',
    createTemplate: ({ origin }) =>
      `${origin}/Union/Search?view=list&lookfor=${KEYWORDS}&searchIndex=Keyword&searchSource=local`,
  },
  {
    id: 'biblioCommons',
    name: 'BiblioCommons',
    urlMarker: 'bibliocommons.com',
    exampleAddress: 'yourlibrary.bibliocommons.com',
    createTemplate: ({ origin }) => `${origin}/v2/search?query=${KEYWORDS}&searchType=smart`,
  },
  {
    id: 'koha',
    name: 'Koha',
    urlMarker: '/cgi-bin/koha',
    exampleAddress: 'catalogue.yourlibrary.org',
    createTemplate: ({ origin }) => `${origin}/cgi-bin/koha/opac-search.pl?q=${KEYWORDS}`,
  },
  {
    id: 'primo',
    name: 'Primo',
    urlMarker: 'vid=',
    exampleAddress: 'yourlibrary.edu/discovery/search?vid=…',
    createTemplate: createPrimoTemplate,
  },
  {
    id: 'enterprise',
    name: 'SirsiDynix Enterprise',
    urlMarker: '/client/',
    exampleAddress: 'yourlibrary.org/client/en_GB/default',
    createTemplate: createEnterpriseTemplate,
  },
  {
    id: 'vuFind',
    name: 'VuFind',
    urlMarker: '/Search/Results',
    exampleAddress: 'yourlibrary.org/vufind',
    createTemplate: createVuFindTemplate,
  },
];

/** `address` is the catalogue's host or the URL of any page in it. Returns null when it is incomplete. */
export function createCatalogTemplate(system: CatalogSystem, address: string): string | null {
  const absoluteAddress = SCHEME_PATTERN.test(address) ? address : `https://${address}`;
  if (!isWebUrl(absoluteAddress)) return null;

  const url = new URL(absoluteAddress);
  return url.hostname.includes('.') ? system.createTemplate(url) : null;
}
