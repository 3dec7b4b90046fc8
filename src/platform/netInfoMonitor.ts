import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/services/NetworkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // NetInfo's reachability check requests a third-party URL; the app makes no request of its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  // An unknown state counts as online, so that a request is tried rather than refused.
  let isOnline = true;

  NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener());
  });

  // iOS does not deliver a change that happened while the app was suspended.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
