import { screen, waitFor } from '@testing-library/react-native';

import { buildBook } from '@test/builders';
import { generateLibrary } from '@test/generatedLibrary';
import { pressButton, pressControl, pressTab, renderApp, restartApp } from '@test/renderApp';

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

it('offers to show all books when the filters match none', async () => {
  await renderApp({ records });
  await pressTab('Want to read, 0 books');

  await pressButton('Show all books');

  await expectTitles(['Zenith', 'Anchor']);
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
