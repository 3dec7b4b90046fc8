import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import { reorderResearchLinks } from '@/database/researchLinkRepository';
import type { ResearchLink } from '@/domain/records';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import { announceMessage } from '@/stores/announcements';

export type MoveLink = (fromIndex: number, toIndex: number) => void;

interface OptimisticOrder {
  /** The query result that `links` replaces. A newer result takes over again. */
  storedLinks: ResearchLink[];
  links: ResearchLink[];
}

/** Shows a new order before it is saved, so that a dropped row does not jump back. */
export function useLinkOrder(storedLinks: ResearchLink[]): {
  links: ResearchLink[];
  moveLink: MoveLink;
} {
  const database = useDatabase();
  const [optimisticOrder, setOptimisticOrder] = useState<OptimisticOrder | null>(null);
  const links = optimisticOrder?.storedLinks === storedLinks ? optimisticOrder.links : storedLinks;

  const moveLink = useAction(async (fromIndex: number, toIndex: number) => {
    const reorderedLinks = reorderItems(links, fromIndex, toIndex);
    const orderedIds = reorderedLinks.map((link) => link.id);
    setOptimisticOrder({ storedLinks, links: reorderedLinks });
    try {
      await database.runTransaction((transaction) => reorderResearchLinks(transaction, orderedIds));
    } catch (error) {
      setOptimisticOrder(null);
      throw error;
    }
    announceMessage(`Moved to position ${toIndex + 1} of ${links.length}`);
  });

  return { links, moveLink: moveLink.run };
}
