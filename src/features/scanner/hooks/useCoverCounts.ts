import { countMissingCovers, type CoverCounts } from '@/database/lookupRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/services/useServices';

/** Undefined while loading, and in a build without a provider, which cannot fetch covers. */
export function useCoverCounts(
  importJobId: string | null,
  isEnabled = true,
): CoverCounts | undefined {
  const hasProvider = useServices().lookupProviders.length > 0;
  return useDatabaseQuery(
    ['coverCounts', importJobId],
    (database) => countMissingCovers(database, importJobId),
    { enabled: isEnabled && hasProvider },
  ).data;
}
