import { act, screen, waitFor } from '@testing-library/react-native';

import { Overlay } from '@/components/overlays/Overlay';
import { TabBar } from '@/navigation/TabBar';
import { pressButton, renderApp } from '@test/renderApp';

import { findControlProblems } from './findControlProblems';
import { RECORDS, ROUTE_CASES } from './routeCases';

const OVERLAY_CASES = Object.entries(ROUTE_CASES).flatMap(([routeName, { overlays = [] }]) =>
  overlays.map((buttonNames) => ({ routeName, buttonNames, path: buttonNames.join(' > ') })),
);

function getTabNavigation() {
  return screen.UNSAFE_getByType(TabBar).props.navigation;
}

async function openRoute(routeName: string) {
  const { params, loadedText } = ROUTE_CASES[routeName];
  await renderApp({ records: RECORDS });
  act(() => getTabNavigation().navigate(routeName, params));
  await screen.findAllByText(loadedText);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
}

/** An overlay that is still closing does not count. */
function waitForOpenOverlay() {
  return waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Overlay).some(({ props }) => props.isOpen)).toBe(true),
  );
}

it('has an entry in ROUTE_CASES for every route of both navigators', async () => {
  await renderApp();
  const tabNames = getTabNavigation().getState().routeNames;
  const stackNames = getTabNavigation().getParent().getState().routeNames;

  expect(['Tabs', ...Object.keys(ROUTE_CASES)].sort()).toEqual([...tabNames, ...stackNames].sort());
});

it.each(Object.keys(ROUTE_CASES))('has only accessible controls on %s', async (routeName) => {
  await openRoute(routeName);

  expect(findControlProblems()).toEqual([]);
});

it.each(OVERLAY_CASES)(
  'has only accessible controls in the overlay at $routeName > $path',
  async ({ routeName, buttonNames }) => {
    await openRoute(routeName);

    for (const buttonName of buttonNames) await pressButton(buttonName);
    await waitForOpenOverlay();

    expect(findControlProblems()).toEqual([]);
  },
);
