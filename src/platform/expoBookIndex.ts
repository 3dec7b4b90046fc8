import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import type { SqlReader } from '@/services/SqlDatabase';

import { openExpoSqlDatabase } from './expoSqlDatabase';
import { createLazySqlReader } from './lazySqlReader';
import bookIndexAssetId from '../../assets/generated/book-index.db';

const FILE_NAME = 'book-index.db';

export function createExpoBookIndex(): SqlReader {
  return createLazySqlReader(async () => {
    const { localUri } = await Asset.fromModule(bookIndexAssetId).downloadAsync();
    if (localUri === null) throw new Error(`Asset ${FILE_NAME} has no localUri`);
    // expo-sqlite needs a writable directory. The cache stays out of backups, and overwriting
    // replaces the index of an earlier release.
    await new File(localUri).copy(new File(Paths.cache, FILE_NAME), { overwrite: true });
    const connection = await openExpoSqlDatabase(FILE_NAME, Paths.cache.uri);
    await connection.executeScript('PRAGMA query_only = ON');
    return connection;
  });
}
