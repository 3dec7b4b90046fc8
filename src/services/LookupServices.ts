import type { BookMeta } from '@/domain/bookMeta';

import type { SqlReader } from './SqlDatabase';

export const LOOKUP_TIMEOUT_MS = 6000;

export interface LookupTier {
  /** Resolves to null when the tier does not know `isbn13`, and rejects when it cannot answer. */
  lookupIsbn(isbn13: string, signal: AbortSignal): Promise<BookMeta | null>;
}

export const MAX_COVER_BYTE_COUNT = 5_000_000;

export interface CoverDownloader {
  /**
   * Resolves to null when the server refuses `url` or the file exceeds MAX_COVER_BYTE_COUNT, and
   * rejects when a later attempt may succeed.
   */
  downloadCover(url: string, signal: AbortSignal): Promise<Uint8Array | null>;
}

export interface LookupServices {
  /** Tier 1: the bundled database of editions. */
  bookIndex: SqlReader;
  /** Tiers 2 and 3: one for each configured provider address. */
  lookupProviders: readonly LookupTier[];
  coverDownloader: CoverDownloader;
}
