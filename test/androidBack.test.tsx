import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildBook } from './builders';
import { readImportFixture } from './importFiles';
import { chooseImportFile, openImportScreen } from './importScreens';
import { fillField, pressButton, renderApp } from './renderApp';
import { scanPage } from './scanPage';

const backHandlers = new Set<() => boolean | null | undefined>();

jest.replaceProperty(Platform, 'OS', 'android');
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
});

/** Android calls the handlers from the newest to the oldest, until one returns true. */
function pressAndroidBack() {
  act(() => void [...backHandlers].reverse().some((handler) => handler()));
}

it('ends the selection of books', async () => {
  await renderApp({ records: [buildBook()] });
  await pressButton('Select books');
  await screen.findByText('0 selected');

  pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Select books' })).toBeOnTheScreen();
});

it('asks before it leaves a form with changes', async () => {
  await renderApp();
  await pressButton('Add manually');
  await fillField('Title (required)', 'Low Tide');

  pressAndroidBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns from an import preview to the list of sources', async () => {
  const { services } = await renderApp();
  await openImportScreen();
  await chooseImportFile(services, 'Kindle highlights', readImportFixture('clippings/basic.txt'));
  await screen.findByRole('button', { name: 'Change file' });

  pressAndroidBack();

  expect(await screen.findByRole('button', { name: /^Goodreads, / })).toBeOnTheScreen();
});

it('returns from the lines of a scanned page to the camera', async () => {
  await scanPage(['Salt keeps.']);

  pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
