import { notificationAsync } from 'expo-haptics';

import { createExpoHaptics } from './expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

it.each([
  ['signalSuccess', 'success'],
  ['signalError', 'error'],
] as const)('plays %s as the "%s" notification', (method, expectedType) => {
  createExpoHaptics()[method]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
