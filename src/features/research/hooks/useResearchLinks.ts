import type { UseQueryResult } from '@tanstack/react-query';

import { listResearchLinks } from '@/database/researchLinkRepository';
import type { ResearchLink } from '@/domain/records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useResearchLinks(): UseQueryResult<ResearchLink[]> {
  return useDatabaseQuery(['researchLinks'], listResearchLinks);
}
