import type { SearchableType } from '@/database/searchRepository';
import { formatCount, formatList } from '@/domain/formatting';

import type { SearchGroup } from './searchResults';

/** Results shown of a group that has another below it. */
export const PREVIEW_RESULT_COUNT = 3;

export const GROUP_NAMES: Record<SearchableType, { title: string; singular: string }> = {
  book: { title: 'Books', singular: 'book' },
  crossRef: { title: 'Cross-references', singular: 'cross-reference' },
  note: { title: 'Notes', singular: 'note' },
  quote: { title: 'Quotes', singular: 'quote' },
};

export function formatGroupCount({ type, totalCount }: SearchGroup): string {
  return formatCount(totalCount, GROUP_NAMES[type].singular);
}

export function describeGroups(groups: readonly SearchGroup[]): string {
  return groups.length === 0 ? 'No matches' : `Found ${formatList(groups.map(formatGroupCount))}`;
}
