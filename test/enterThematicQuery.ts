import { fillField, pressTab } from './renderApp';

/** Opens the Search tab, selects Thematic and types `query`. */
export async function enterThematicQuery(query: string) {
  await pressTab('Search');
  await pressTab('Thematic');
  await fillField('Search books, notes and quotes', query);
}
