import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildBook } from '@test/builders';
import { readImportFixture } from '@test/importFiles';
import { chooseImportFile, openImportScreen } from '@test/importScreens';
import { fillField, pressButton, renderApp } from '@test/renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

function expectAnnouncement(pattern: RegExp) {
  return waitFor(() =>
    expect(announce).toHaveBeenCalledWith(expect.stringMatching(pattern), { queue: true }),
  );
}

beforeEach(() => announce.mockClear());

it('announces the error of a field', async () => {
  await renderApp();
  await pressButton('Add manually');

  await pressButton('Save');

  await expectAnnouncement(/^Enter a title/);
});

it('announces a failed save', async () => {
  const { database } = await renderApp();
  await pressButton('Add manually');
  await fillField('Title (required)', 'Low Tide');
  jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Save');

  await expectAnnouncement(/could not be saved/);
});

it('announces a deletion', async () => {
  await renderApp({ records: [buildBook()] });

  for (const name of [/^The Salt Road/, 'More actions', 'Delete book', 'Delete']) {
    await pressButton(name);
  }

  await expectAnnouncement(/^Book deleted/);
});

it('announces the result of an import', async () => {
  const { services } = await renderApp();
  await openImportScreen();
  await chooseImportFile(services, 'Kindle highlights', readImportFixture('clippings/basic.txt'));

  await pressButton('Import');

  await expectAnnouncement(/Added 2 books and 3 highlights/);
});
