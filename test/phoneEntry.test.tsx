import { render, screen } from '@testing-library/react-native';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';

import { fillField, pressButton } from './renderApp';

// jest-expo mocks the native half of Expo's modules. These need behaviour, or are not Expo's.
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => null,
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const connection = jest.requireActual('./fakes/inMemoryDatabase').createInMemoryConnection();
    return {
      getAllAsync: connection.query,
      runAsync: connection.run,
      execAsync: connection.executeScript,
    };
  },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@infinitered/react-native-mlkit-text-recognition', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-cloud-storage', () => ({
  CloudStorage: jest.fn(() => ({ isCloudAvailable: async () => false })),
  CloudStorageErrorCode: {},
  CloudStorageProvider: {},
  CloudStorageScope: {},
}));
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('../assets/generated/book-index.db', () => 1, { virtual: true });
jest.mock('../assets/model/embedding.tflite', () => 2);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const logError = jest.spyOn(console, 'error');
const sendRequest = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));

beforeAll(() => void jest.requireActual('../index'));

async function launchApp() {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await screen.findByText('No books yet');
}

it('holds the splash screen until the first screen is ready', async () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  hide.mockClear();

  await launchApp();

  expect(hide).toHaveBeenCalledTimes(1);
});

it('reaches the empty Library without an error', async () => {
  await launchApp();

  expect(logError.mock.calls).toEqual([]);
});

it('sends no request at launch', async () => {
  await launchApp();

  expect(sendRequest).toHaveBeenCalledTimes(0);
});

it('saves a book through the native adapters', async () => {
  await launchApp();
  await pressButton('Add manually');
  await fillField('Title (required)', 'V');

  await pressButton('Save');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});
