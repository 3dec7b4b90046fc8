import { createFakeLinks, type FakeLinks } from '@test/fakes/fakeLinks';

const LINK_PARAMETER = 'link';

/** Treats ?link= as the URL that launched the app, and removes it so that a reload is a plain start. */
export function createDevLinks(): FakeLinks {
  const links = createFakeLinks();
  const pageUrl = new URL(location.href);
  const link = pageUrl.searchParams.get(LINK_PARAMETER);
  if (link === null) return links;

  // The fragment of a link that is not percent-encoded becomes the fragment of the page.
  links.openUrl(link + pageUrl.hash);
  pageUrl.searchParams.delete(LINK_PARAMETER);
  pageUrl.hash = '';
  history.replaceState(null, '', pageUrl);
  return links;
}
