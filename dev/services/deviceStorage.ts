import type { KeyValueStore } from '@/services/KeyValueStore';

import { RELEASE_ALL, STORAGE_CHANNEL_NAME } from './sqlWorkerProtocol';

/** Each value of ?device= is a separate phone, with its own database, files and settings. */
export const DEVICE_NAME = `device-${new URLSearchParams(location.search).get('device') ?? '1'}`;

export function createDeviceKeyValueStore(): KeyValueStore {
  return {
    getItem: (key) => localStorage.getItem(`${DEVICE_NAME}/${key}`),
    setItem: (key, value) => localStorage.setItem(`${DEVICE_NAME}/${key}`, value),
    removeItem: (key) => localStorage.removeItem(`${DEVICE_NAME}/${key}`),
  };
}

export function loadInstallId(keyValueStore: KeyValueStore): string {
  const installId = keyValueStore.getItem('installId') ?? crypto.randomUUID();
  keyValueStore.setItem('installId', installId);
  return installId;
}

/** Opens a directory in the origin private file system. */
export async function openStorageDirectory(name: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

/** Removes everything that the preview has stored, for every device. */
export async function clearDeviceStorage(): Promise<void> {
  new BroadcastChannel(STORAGE_CHANNEL_NAME).postMessage(RELEASE_ALL);
  const root = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(root.keys())) {
    await navigator.locks.request(name, () => root.removeEntry(name, { recursive: true }));
  }
  localStorage.clear();
}
