import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LookupResult } from '@/domain/bookMeta';
import { useServices } from '@/services/useServices';

import { fetchCover, type CoverQuery, type CoverResult } from '../lookup/coverCache';
import { lookupIsbn } from '../lookup/lookupIsbn';

export interface RetryableLookup<Result> {
  state: Result | { kind: 'idle' | 'loading' };
  retry: () => void;
}

/** A failed query runs again on reconnect. */
function useRetryableLookup<Result extends LookupResult | CoverResult>({
  data,
  isFetching,
  refetch,
}: UseQueryResult<Result>): RetryableLookup<Result> {
  const { networkMonitor } = useServices();
  const hasFailed = data?.kind === 'failed';

  useEffect(() => {
    if (!hasFailed) return undefined;
    return networkMonitor.subscribe(() => void refetch());
  }, [hasFailed, networkMonitor, refetch]);

  return {
    state: isFetching ? { kind: 'loading' } : (data ?? { kind: 'idle' }),
    retry: () => void refetch(),
  };
}

/** Idle while `isbn13` is null. `knownResult` is the result for `isbn13`, when the caller has it. */
export function useIsbnLookup(
  isbn13: string | null,
  knownResult: LookupResult | undefined,
): RetryableLookup<LookupResult> {
  const services = useServices();
  return useRetryableLookup(
    useQuery({
      queryKey: ['isbnLookup', isbn13],
      queryFn: isbn13 === null ? skipToken : () => lookupIsbn(services, isbn13),
      initialData: knownResult,
    }),
  );
}

/** Idle while `query` is null, and in a build without a provider. */
export function useCoverLookup(query: CoverQuery | null): RetryableLookup<CoverResult> {
  const services = useServices();
  return useRetryableLookup(
    useQuery({
      queryKey: ['coverLookup', query],
      queryFn:
        query === null || services.lookupProviders.length === 0
          ? skipToken
          : async (): Promise<CoverResult> =>
              services.networkMonitor.isOnline() ? fetchCover(services, query) : { kind: 'failed' },
    }),
  );
}
