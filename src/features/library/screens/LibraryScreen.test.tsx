import { screen, waitFor } from '@testing-library/react-native';

import { storeRecords } from '@/database/writeRecords';
import { buildBook } from '@test/builders';
import { generateLibrary } from '@test/generatedLibrary';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
} from '@test/renderApp';

const BOOK_LABEL_PATTERN = /, (Want to read|Reading|Read|Abandoned)$/;

const records = [
  buildBook({ title: 'Zenith', status: 'reading', tags: ['poetry'], createdAt: 2 }),
  buildBook({ title: 'Anchor', status: 'read', themes: ['exile'], createdAt: 1 }),
];

async function expectTitles(expectedTitles: string[]) {
  await waitFor(() => {
    const labels = screen
      .queryAllByLabelText(BOOK_LABEL_PATTERN)
      .map((button) => button.props.accessibilityLabel);
    expect(labels.map((label) => label.split(',')[0])).toEqual(expectedTitles);
  });
}

it('lists the newest book first', async () => {
  await renderApp({ records });

  await expectTitles(['Zenith', 'Anchor']);
});

it('sorts by title', async () => {
  await renderApp({ records });

  await pressButton('Sort and filter');
  await pressControl('radio', 'Title');
  await pressButton('Done');

  await expectTitles(['Anchor', 'Zenith']);
});

it('filters by status', async () => {
  await renderApp({ records });

  await pressTab('Read, 1 book');

  await expectTitles(['Anchor']);
});

it.each([
  ['poetry, tag', 'Zenith'],
  ['exile, theme', 'Anchor'],
])('filters by the chip "%s"', async (chipLabel, expectedTitle) => {
  await renderApp({ records });

  await pressControl('checkbox', chipLabel);

  await expectTitles([expectedTitle]);
});

it('counts only the books with the selected tag in the status tabs', async () => {
  await renderApp({ records });

  await pressControl('checkbox', 'poetry, tag');

  expect(await screen.findByRole('tab', { name: 'All, 1 book' })).toBeOnTheScreen();
});

it('offers to show all books when the filters match none', async () => {
  await renderApp({ records });
  await pressTab('Want to read, 0 books');

  await pressButton('Show all books');

  await expectTitles(['Zenith', 'Anchor']);
});

describe('while the Reading filter is selected', () => {
  async function addBook(statusName: string) {
    await renderApp({ records });
    await pressTab('Reading, 1 book');
    await pressButton('Add to your library');
    await pressButton(/^Manual/);
    await fillField('Title (required)', 'Meadow');
    await pressControl('radio', statusName);
    await pressButton('Save');
    await screen.findByText('No notes yet');
    await pressButton('Back');
  }

  it('clears the filter when it would hide an added book', async () => {
    await addBook('Want to read');

    await expectTitles(['Meadow', 'Zenith', 'Anchor']);
  });

  it('keeps the filter when an added book passes it', async () => {
    await addBook('Reading');

    await expectTitles(['Meadow', 'Zenith']);
  });

  it('keeps the filter when another device adds a book', async () => {
    const { database } = await renderApp({ records });
    await pressTab('Reading, 1 book');

    await database.runTransaction((transaction) =>
      storeRecords(transaction, [buildBook({ updatedBy: 'other-device' })], { isPending: false }),
    );

    await screen.findByLabelText('All, 3 books');
    await expectTitles(['Zenith']);
  });
});

it('remembers the list layout after a restart', async () => {
  const { services } = await renderApp({ records });
  await pressButton('Show as list');

  await restartApp(services);

  expect(await screen.findByRole('button', { name: 'Show as grid' })).toBeOnTheScreen();
});

it('mounts only a few screens of a large library', async () => {
  await renderApp({ records: generateLibrary({ bookCount: 1000, annotationCount: 0 }).books });

  expect((await screen.findAllByLabelText(BOOK_LABEL_PATTERN)).length).toBeLessThan(100);
});
