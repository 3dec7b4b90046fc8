import { createResearchLinkContent } from '@/domain/recordContent';
import type { ResearchLink } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import type { Transaction } from './Database';
import { selectRecords } from './readRecords';
import { createRecordKeys, saveRecords } from './writeRecords';

export type ResearchLinkFields = Pick<ResearchLink, 'name' | 'template'>;

/** Two devices can assign the same order, so createdAt and id break ties. */
export function listResearchLinks(reader: SqlReader): Promise<ResearchLink[]> {
  return selectRecords(reader, 'researchLink', 'WHERE deleted = 0 ORDER BY "order", createdAt, id');
}

/** Adds an enabled link at the end of the list. */
export async function addResearchLink(
  transaction: Transaction,
  { name, template }: ResearchLinkFields,
): Promise<void> {
  const links = await listResearchLinks(transaction);
  const order = (links.at(-1)?.order ?? -1) + 1;
  const content = createResearchLinkContent({
    ...createRecordKeys(transaction),
    name,
    template,
    order,
  });
  await saveRecords(transaction, [content], 'reader');
}

/** Links that are missing from `orderedIds` go last. A link whose order is unchanged is not written. */
export async function reorderResearchLinks(
  transaction: Transaction,
  orderedIds: readonly string[],
): Promise<void> {
  const links = await listResearchLinks(transaction);
  const allIds = [...new Set([...orderedIds, ...links.map((link) => link.id)])];
  const movedLinks = links.flatMap((link) => {
    const order = allIds.indexOf(link.id);
    return order === link.order ? [] : [{ ...link, order }];
  });
  await saveRecords(transaction, movedLinks, 'reader');
}
