import { randomUUID } from 'node:crypto';

import { setCachedCover } from '@/database/lookupRepository';
import { buildBook } from '@test/builders';
import { createFakeLookupServices } from '@test/fakes/fakeLookupServices';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';
import { createInMemoryFileSystem } from '@test/fakes/inMemoryStorage';
import { SAMPLE_CODES } from '@test/fakes/sampleCodes';

import {
  COVER_CACHE_DIRECTORY,
  deleteUnusedCovers,
  fetchCover,
  writeCachedCover,
} from './coverCache';

const URL_QUERY = { coverUrl: 'https://provider.example/cover', isbn13: null };

function createServices() {
  return {
    ...createFakeLookupServices(),
    fileSystem: createInMemoryFileSystem(),
    createUuid: () => randomUUID(),
  };
}

describe('fetchCover', () => {
  it.each([
    ['jpg', '\xFF\xD8\xFF\xE0'],
    ['png', '\x89PNG\r\n'],
    ['webp', 'RIFF\n\0\0\0WEBP'],
  ])('stores a %s image', async (extension, content) => {
    const services = createServices();
    services.coverDownloader.downloadCover.mockResolvedValue(Buffer.from(content, 'latin1'));

    await fetchCover(services, URL_QUERY);

    expect(await services.fileSystem.listFiles(COVER_CACHE_DIRECTORY)).toEqual([
      expect.stringContaining(`.${extension}`),
    ]);
  });

  it('returns unavailable for a download that is not an image', async () => {
    const services = createServices();
    services.coverDownloader.downloadCover.mockResolvedValue(Buffer.from('<html>'));

    expect(await fetchCover(services, URL_QUERY)).toEqual({ kind: 'unavailable' });
  });

  it('returns failed when the download fails', async () => {
    const services = createServices();
    services.coverDownloader.downloadCover.mockRejectedValue(new Error('status 503'));

    expect(await fetchCover(services, URL_QUERY)).toEqual({ kind: 'failed' });
  });

  it('does not download a coverUrl that is not an HTTP URL', async () => {
    const services = createServices();

    await fetchCover(services, { coverUrl: 'covers/photo.jpg', isbn13: null });

    expect(services.coverDownloader.downloadCover).not.toHaveBeenCalled();
  });

  it('asks only the providers after skippedProviderCount', async () => {
    const query = { coverUrl: null, isbn13: SAMPLE_CODES.tier1, skippedProviderCount: 1 };

    const result = await fetchCover(createServices(), query);

    expect(result).toMatchObject({ url: expect.stringContaining('/tier3/') });
  });
});

describe('deleteUnusedCovers', () => {
  it('keeps only the files that a book uses', async () => {
    const services = createServices();
    const book = buildBook();
    const database = await createSeededDatabase([book]);
    const usedPath = await writeCachedCover(services, Uint8Array.of(1), 'jpg');
    await writeCachedCover(services, Uint8Array.of(2), 'jpg');
    await database.runTransaction((transaction) => setCachedCover(transaction, book.id, usedPath));

    await deleteUnusedCovers(database, services);

    expect(await services.fileSystem.listFiles(COVER_CACHE_DIRECTORY)).toEqual([usedPath]);
  });
});
