import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetInfoMonitor } from './netInfoMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected });
}

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const monitor = createNetInfoMonitor();

  emitState(isConnected);

  expect(monitor.isOnline()).toBe(expected);
});

it('notifies a subscriber only when the state changes', () => {
  const listener = jest.fn();
  createNetInfoMonitor().subscribe(listener);

  [true, false, false].forEach(emitState);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('disables the reachability request', () => {
  createNetInfoMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it('reads the state again when the app returns from the background', () => {
  createNetInfoMonitor();
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  ['background', 'active'].forEach(notifyAppState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
