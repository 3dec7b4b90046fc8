import { computeContentHash } from '@/domain/contentHash';
import { createUserCoverPath } from '@/domain/coverPaths';
import { createCoverFileName } from '@/features/sync/engine/fileFormat';

import { buildBook } from '../builders';
import type { TestDevice } from './TestDevice';

export async function saveBookWithCover(device: TestDevice, byteCount = 100) {
  const bytes = new Uint8Array(byteCount).fill(7);
  const contentHash = computeContentHash(bytes);
  const path = createUserCoverPath(contentHash);
  const book = buildBook({ coverSource: 'user', coverUri: path });
  await device.fileSystem.writeFile(path, bytes);
  await device.saveRecords(book);
  return { book, bytes, path, fileName: createCoverFileName(contentHash) };
}
