import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/services/NetworkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(isOnline = true): FakeNetworkMonitor {
  const store = createStore<boolean>(() => isOnline);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: store.setState };
}
