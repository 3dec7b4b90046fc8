import { listCachedCoverPaths } from '@/database/lookupRepository';
import { coverUrlSchema } from '@/domain/bookMeta';
import type { Services } from '@/services/Services';
import type { SqlReader } from '@/services/SqlDatabase';

import { queryTier } from './lookupIsbn';
import { runWithTimeout } from './runWithTimeout';

export const COVER_CACHE_DIRECTORY = 'cached-covers';
const DOWNLOAD_TIMEOUT_MS = 20_000;

const SIGNATURE_BYTE_COUNT = 12;
const IMAGE_SIGNATURES = { jpg: /^\xFF\xD8\xFF/, png: /^\x89PNG/, webp: /^RIFF[\s\S]{4}WEBP/ };

export type CoverServices = Pick<
  Services,
  'lookupProviders' | 'coverDownloader' | 'fileSystem' | 'createUuid'
>;

export interface CoverQuery {
  /** Tried first. */
  coverUrl: string | null;
  /** Null when no ISBN may be sent to the providers. */
  isbn13: string | null;
  /** The count of leading providers that have answered for isbn13 already. */
  skippedProviderCount?: number;
}

export interface CachedCover {
  kind: 'cached';
  url: string;
  path: string;
}

/** A later attempt may succeed after "failed", and not after "unavailable". */
export type CoverResult = CachedCover | { kind: 'unavailable' | 'failed' };

function findImageExtension(bytes: Uint8Array): string | undefined {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return Object.entries(IMAGE_SIGNATURES).find(([, pattern]) => pattern.test(signature))?.[0];
}

/** Resolves to the path of the file, which lasts until the next launch unless a book uses it. */
export async function writeCachedCover(
  services: CoverServices,
  bytes: Uint8Array,
  extension: string,
): Promise<string> {
  const path = `${COVER_CACHE_DIRECTORY}/${services.createUuid()}.${extension}`;
  await services.fileSystem.writeFile(path, bytes);
  return path;
}

async function cacheCover(services: CoverServices, url: unknown): Promise<CachedCover | null> {
  // A synced or restored record can hold any text as its coverUri.
  const { data: validUrl } = coverUrlSchema.safeParse(url);
  if (validUrl === undefined) return null;
  const bytes = await runWithTimeout(DOWNLOAD_TIMEOUT_MS, (signal) =>
    services.coverDownloader.downloadCover(validUrl, signal),
  );
  const extension = bytes && findImageExtension(bytes);
  if (!extension) return null;
  const path = await writeCachedCover(services, bytes, extension);
  return { kind: 'cached', url: validUrl, path };
}

/** Stores the first image that coverUrl or a provider gives. It never rejects. */
export async function fetchCover(
  services: CoverServices,
  { coverUrl, isbn13, skippedProviderCount = 0 }: CoverQuery,
): Promise<CoverResult> {
  const urlFinders = [async (): Promise<string | null | undefined> => coverUrl];
  if (isbn13 !== null) {
    for (const provider of services.lookupProviders.slice(skippedProviderCount)) {
      urlFinders.push(async () => (await queryTier(provider, isbn13))?.coverUrl);
    }
  }

  let hasFailure = false;
  for (const findUrl of urlFinders) {
    try {
      const cover = await cacheCover(services, await findUrl());
      if (cover) return cover;
    } catch {
      hasFailure = true;
    }
  }
  return { kind: hasFailure ? 'failed' : 'unavailable' };
}

/** Deletes the files that no book uses, such as the cover shown in a form that was discarded. */
export async function deleteUnusedCovers(
  reader: SqlReader,
  { fileSystem }: Pick<Services, 'fileSystem'>,
): Promise<void> {
  const storedPaths = await fileSystem.listFiles(COVER_CACHE_DIRECTORY);
  if (storedPaths.length === 0) return;
  const usedPaths = new Set(await listCachedCoverPaths(reader));
  for (const path of storedPaths) {
    if (!usedPaths.has(path)) await fileSystem.deleteFile(path);
  }
}
