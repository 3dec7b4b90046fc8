import { createMmkvKeyValueStore } from './mmkvKeyValueStore';

// Under Jest, react-native-mmkv uses its own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));

it('returns a stored empty string', () => {
  const store = createMmkvKeyValueStore();

  store.setItem('key', '');

  expect(store.getItem('key')).toBe('');
});

it('returns null for a removed key', () => {
  const store = createMmkvKeyValueStore();
  store.setItem('key', 'value');

  store.removeItem('key');

  expect(store.getItem('key')).toBeNull();
});
