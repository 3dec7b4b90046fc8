import { Directory, Paths } from 'expo-file-system';

import { clearCacheDirectory } from './cacheDirectory';

beforeEach(() => new Directory(Paths.cache, 'picked').create({ idempotent: true }));

it('deletes the directory', () => {
  expect(clearCacheDirectory('picked').exists).toBe(false);
});

it('warns instead of throwing when the deletion fails', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('EBUSY');
  });

  clearCacheDirectory('picked');

  expect(warn).toHaveBeenCalledTimes(1);
});
