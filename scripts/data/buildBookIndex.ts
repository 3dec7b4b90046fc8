import BetterSqlite3 from 'better-sqlite3';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CREDIT_KEY } from '@/database/bookIndex';

import { EDITIONS_CREDIT, EDITIONS_FILE_NAME, readEditions } from './readEditions';
import { readSeedEditions, writeBookIndex } from './writeBookIndex';
import { SEED_CATALOG_PATH } from '../../backend/readSeedCatalog';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** The code that determines the content of the index. */
const SOURCE_PATHS = [
  'backend/readSeedCatalog.ts',
  'scripts/data/readEditions.ts',
  'scripts/data/writeBookIndex.ts',
  'src/database/bookIndex.ts',
  'src/domain/authors.ts',
  'src/domain/duplicates.ts',
  'src/domain/recommendations/workKeys.ts',
  'src/domain/searchText.ts',
  'src/domain/text.ts',
].map((sourcePath) => path.join(ROOT_DIRECTORY, sourcePath));

interface BuildOptions {
  outputPath?: string;
  /** A directory that holds editions.csv. When empty, the index has only the seed catalog. */
  bookDataDirectory?: string;
}

function hashFiles(filePaths: readonly string[]): string {
  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Writes the tier 1 asset unless its inputs are unchanged. Returns whether it wrote the file. */
export function buildBookIndex({
  outputPath = path.join(ROOT_DIRECTORY, 'assets/generated/book-index.db'),
  bookDataDirectory = process.env.BOOK_DATA_DIRECTORY,
}: BuildOptions = {}): boolean {
  const editionPaths = bookDataDirectory ? [path.join(bookDataDirectory, EDITIONS_FILE_NAME)] : [];
  const inputHash = hashFiles([...SOURCE_PATHS, SEED_CATALOG_PATH, ...editionPaths]);
  const hashPath = `${outputPath}.sha256`;
  const isCurrent =
    existsSync(outputPath) && existsSync(hashPath) && readFileSync(hashPath, 'utf8') === inputHash;
  if (isCurrent) return false;

  const connection = new BetterSqlite3(':memory:');
  writeBookIndex(
    connection,
    [...readSeedEditions(), ...editionPaths.flatMap(readEditions)],
    bookDataDirectory ? { [CREDIT_KEY]: EDITIONS_CREDIT } : {},
  );

  // A running bundler must never read a partial file.
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, connection.serialize());
  renameSync(temporaryPath, outputPath);
  writeFileSync(hashPath, inputHash);
  connection.close();
  return true;
}
