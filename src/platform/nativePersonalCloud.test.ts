import { Platform } from 'react-native';

import { computeContentHash } from '@/domain/contentHash';

import { createNativePersonalCloud } from './nativePersonalCloud';

jest.mock('react-native-cloud-storage');
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
}));

it.each([
  ['ios', 'icloud'],
  ['android', 'autoBackup'],
] as const)('on %s defaults to the storage kind %s', (platform, expectedKind) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativePersonalCloud().defaultStorage.kind).toBe(expectedKind);
});

it('hashes content as computeContentHash does', async () => {
  const bytes = Uint8Array.of(1, 2, 3);

  expect(await createNativePersonalCloud().hashContent(bytes)).toBe(computeContentHash(bytes));
});
