import { addEventListener, clearInitialURL } from 'expo-linking';

import { createExpoLinks } from './expoLinks';

const mockRemove = jest.fn();

jest.mock('expo-linking', () => ({
  getLinkingURL: () => 'endleaf://share#launch',
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: mockRemove })),
}));

beforeEach(() => jest.clearAllMocks());

it('returns the URL that launched the app', () => {
  expect(createExpoLinks(null).takeInitialUrl()).toBe('endleaf://share#launch');
});

it('clears the launch URL when it is taken', () => {
  createExpoLinks(null).takeInitialUrl();
  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

it('passes an incoming URL to the listener', () => {
  const listener = jest.fn();
  createExpoLinks(null).subscribe(listener);
  jest.mocked(addEventListener).mock.lastCall?.[1]({ url: 'endleaf://share#later' });
  expect(listener).toHaveBeenCalledWith('endleaf://share#later');
});

it('removes the subscription on unsubscribe', () => {
  const unsubscribe = createExpoLinks(null).subscribe(jest.fn());
  unsubscribe();
  expect(mockRemove).toHaveBeenCalledTimes(1);
});
