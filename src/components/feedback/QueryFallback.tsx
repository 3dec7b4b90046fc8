import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

interface QueryFallbackProps {
  query: {
    isPending: boolean;
    isPlaceholderData: boolean;
    isError: boolean;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  /** Shown once the query has succeeded; usually the empty state. */
  children?: ReactNode;
}

/** What to show while a query has nothing to list. */
export function QueryFallback({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryFallbackProps): ReactNode {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return query.isPending || query.isPlaceholderData ? skeleton : children;
}
