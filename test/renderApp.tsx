import {
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions, type Role } from 'react-native';

import { App } from '@/App';
import type { RecordContent } from '@/domain/records';
import { openAppDatabase } from '@/features/startup/openAppDatabase';

import { createTestServices, type TestServices } from './createTestServices';
import { seedRecords } from './fakes/inMemoryDatabase';

// Screens wait for real SQLite, which is slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// React Native's Jest preset reports a font scale of 2.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// The whole app runs on real timers, so its background work updates state outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

interface RenderOptions {
  records?: RecordContent[];
  services?: TestServices;
}

/** Starts the whole app on the Library tab, with `records` in its database. */
export async function renderApp({
  records = [],
  services = createTestServices(),
}: RenderOptions = {}) {
  const database = await openAppDatabase(services);
  await seedRecords(database, records);
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Library', includeHiddenElements: true });
  return { services, database };
}

/** Kills the app and starts it again with only what it had stored. */
export function restartApp(services: TestServices) {
  screen.unmount();
  return renderApp({ services: { ...services, keyValueStore: { ...services.keyValueStore } } });
}

/** Waits for an enabled control, then presses it. `name` matches its label or its text. */
export async function pressControl(role: Role, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressTab(name: string | RegExp) {
  return pressControl('tab', name);
}

/** Replaces the text of the input that has `label`. */
export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitUntilGone(text: string | RegExp) {
  // Asserting on the count spares Jest from printing an element tree on every failed attempt.
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
