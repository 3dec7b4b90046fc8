import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildBook } from '@test/builders';
import { pressButton, pressControl, renderApp, waitUntilGone } from '@test/renderApp';
import { scanPage } from '@test/scanPage';

const GESTURE_PATTERN = /\bonLongPress\b|\bGesture\.|\bPanResponder\b|Swipeable\b|\bonRefresh\b/;

function listGestureComponents() {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .filter((filePath) => GESTURE_PATTERN.test(readFileSync(path.join('src', filePath), 'utf8')))
    .map((filePath) => path.parse(filePath).name);
}

it('has a test below for every component that handles a gesture', () => {
  expect(listGestureComponents().sort()).toEqual([
    'BookButton',
    'LineList',
    'LinkCard',
    'LinkList',
    'Sheet',
  ]);
});

it('closes a Sheet without a drag', async () => {
  await renderApp({ records: [buildBook()] });
  await pressButton('Add to your library');

  await pressButton('Close sheet');

  await waitUntilGone('Add to your library');
});

it('selects a BookButton without a long press', async () => {
  await renderApp({ records: [buildBook()] });

  await pressButton('Select books');
  await pressControl('checkbox', /^The Salt Road/);

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

it('moves a LinkCard in the LinkList without a drag', async () => {
  await renderApp({ records: [buildBook()] });
  await pressButton(/^The Salt Road/);
  await pressButton('Edit research links');

  await pressButton('More actions for WorldCat');
  await pressButton('Move up');

  await waitFor(() =>
    expect(screen.getAllByRole('switch')[0]).toHaveAccessibleName('Show WorldCat'),
  );
});

it('selects a range of a LineList without a long press', async () => {
  await scanPage(['A harbour is a promise', 'that was made in stone', 'long before the ships.']);

  await pressControl('checkbox', /^A harbour/);
  await pressControl('checkbox', /^long before/);
  await pressButton('Select between');

  expect(
    await screen.findByRole('checkbox', { name: /^that was/, checked: true }),
  ).toBeOnTheScreen();
});
