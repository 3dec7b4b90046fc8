import type { UseQueryResult } from '@tanstack/react-query';

import {
  countPassages,
  type PassageCounts,
  type PassageFilter,
} from '@/database/passageRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function usePassageCounts(filter: PassageFilter): UseQueryResult<PassageCounts> {
  return useDatabaseQuery(
    ['passageCounts', filter],
    (database) => countPassages(database, filter),
    { keepsPreviousData: true },
  );
}
