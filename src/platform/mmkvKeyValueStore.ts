import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '@/services/KeyValueStore';

export function createMmkvKeyValueStore(): KeyValueStore {
  const storage = createMMKV({ id: 'endleaf' });
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => {
      storage.remove(key);
    },
  };
}
