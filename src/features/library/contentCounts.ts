import { formatCount } from '@/domain/formatting';

import { DETAIL_TABS, type BookDetail, type DetailTab } from './hooks/useBookDetail';

const RECORD_NAMES: Record<DetailTab, string> = {
  note: 'note',
  quote: 'quote',
  crossRef: 'cross-reference',
};

/** Returns phrases such as "2 notes" for each kind of content that the book has. */
export function listContentCounts(counts: BookDetail['counts']): string[] {
  return DETAIL_TABS.filter((tab) => counts[tab] > 0).map((tab) =>
    formatCount(counts[tab], RECORD_NAMES[tab]),
  );
}
