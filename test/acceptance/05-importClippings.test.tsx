import { screen } from '@testing-library/react-native';

import type { TestServices } from '../createTestServices';
import { readImportFixture } from '../importFiles';
import { listLiveRecords } from '../importPipeline';
import { chooseImportFile, openImportScreen } from '../importScreens';
import { pressButton, renderApp } from '../renderApp';

async function importClippings(services: TestServices) {
  await chooseImportFile(services, 'Kindle highlights', readImportFixture('clippings/basic.txt'));
  await pressButton('Import');
}

describe('a clippings file with 3 highlights for 2 books and 1 bookmark', () => {
  it('creates 2 books and 3 quotes', async () => {
    const { services, database } = await renderApp();
    await openImportScreen();

    await importClippings(services);

    expect(await screen.findByText('Added 2 books and 3 highlights.')).toBeVisible();
    expect(await listLiveRecords(database, 'book')).toHaveLength(2);
    expect(await listLiveRecords(database, 'quote')).toHaveLength(3);
  });

  it('adds nothing when it is imported again', async () => {
    const { services, database } = await renderApp();
    await openImportScreen();
    await importClippings(services);
    await pressButton('Import another file');

    await importClippings(services);

    expect(await screen.findByText('Nothing new to add')).toBeVisible();
    expect(await listLiveRecords(database, 'book')).toHaveLength(2);
    expect(await listLiveRecords(database, 'quote')).toHaveLength(3);
  });
});
