import { findEdition } from '@/database/bookIndex';
import type { BookMeta, LookupResult } from '@/domain/bookMeta';
import { LOOKUP_TIMEOUT_MS, type LookupTier } from '@/services/LookupServices';
import type { Services } from '@/services/Services';
import type { SqlReader } from '@/services/SqlDatabase';

import { runWithTimeout } from './runWithTimeout';

export type TierServices = Pick<Services, 'bookIndex' | 'lookupProviders' | 'networkMonitor'>;

function createIndexTier(bookIndex: SqlReader): LookupTier {
  return {
    async lookupIsbn(isbn13) {
      const edition = await findEdition(bookIndex, isbn13);
      return edition && { ...edition, coverUrl: null };
    },
  };
}

export function queryTier(tier: LookupTier, isbn13: string): Promise<BookMeta | null> {
  return runWithTimeout(LOOKUP_TIMEOUT_MS, (signal) => tier.lookupIsbn(isbn13, signal));
}

/** Asks the tiers in order, and stops at the first result with a title. It never rejects. */
export async function lookupIsbn(services: TierServices, isbn13: string): Promise<LookupResult> {
  const providers = services.networkMonitor.isOnline() ? services.lookupProviders : [];
  const tiers = [createIndexTier(services.bookIndex), ...providers];
  let hasFailure = providers.length < services.lookupProviders.length;

  for (const [tierIndex, tier] of tiers.entries()) {
    try {
      const meta = await queryTier(tier, isbn13);
      if (meta?.title) return { kind: 'found', meta, tierIndex };
    } catch {
      hasFailure = true;
    }
  }
  return { kind: hasFailure ? 'failed' : 'notFound' };
}
