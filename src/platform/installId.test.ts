import { Paths } from 'expo-file-system';

import { loadInstallId } from './installId';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

it('returns the same id on the next launch', () => {
  const firstId = loadInstallId();

  expect(loadInstallId()).toBe(firstId);
});

it('returns a new id on a phone that was restored without the cache directory', () => {
  const originalId = loadInstallId();

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(loadInstallId()).not.toBe(originalId);
});
