import { buildResearchLink } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';

import { listResearchLinks, reorderResearchLinks } from './researchLinkRepository';

async function createDatabaseWithThirdLink() {
  const database = await createSeededDatabase([
    buildResearchLink({ name: 'Town library', order: 2 }),
  ]);
  return { database, links: await listResearchLinks(database) };
}

it('puts links that are missing from orderedIds last', async () => {
  const { database, links } = await createDatabaseWithThirdLink();
  await database.runTransaction((transaction) =>
    reorderResearchLinks(transaction, [links[2].id, links[1].id]),
  );
  const names = (await listResearchLinks(database)).map((link) => link.name);
  expect(names).toEqual(['Town library', 'WorldCat', 'Open Library']);
});

it('keeps the version of a link whose order is unchanged', async () => {
  const { database, links } = await createDatabaseWithThirdLink();
  await database.runTransaction((transaction) =>
    reorderResearchLinks(transaction, [links[1].id, links[0].id, links[2].id]),
  );
  expect((await listResearchLinks(database))[2]).toEqual(links[2]);
});
