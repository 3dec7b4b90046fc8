import type { AppDriver } from './AppDriver';

/** Opens the preview with `library`, and types `query` in the Search tab's Thematic mode. */
export async function enterThematicQuery(app: AppDriver, library: string, query: string) {
  await app.openPreview({ library });
  await app.pressTab('Search');
  await app.pressTab('Thematic');
  await app.fillField('Search books, notes and quotes', query);
}
