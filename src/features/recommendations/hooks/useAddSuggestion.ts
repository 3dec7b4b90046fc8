import { AccessibilityInfo } from 'react-native';

import type { Transaction } from '@/database/Database';
import { findEditionIds } from '@/database/recommendationRepository';
import { createRecordKeys, saveRecords } from '@/database/writeRecords';
import { parseIsbn } from '@/domain/isbn';
import type { RecommendedBook } from '@/domain/recommendations/recommendationSchemas';
import { createBookContent } from '@/domain/recordContent';
import type { Action } from '@/hooks/useAction';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useServices } from '@/services/useServices';

async function saveSuggestion(transaction: Transaction, book: RecommendedBook): Promise<void> {
  const [editionId] = await findEditionIds(transaction, [book]);
  if (editionId) return;
  const content = createBookContent({
    ...createRecordKeys(transaction),
    ...parseIsbn(book.isbn13),
    title: book.title,
    authors: book.authors,
    year: book.year,
    status: 'want',
    source: 'recommendation',
  });
  await saveRecords(transaction, [content], 'reader');
}

export function useAddSuggestion(): Action<[book: RecommendedBook]> {
  const { haptics } = useServices();
  return useWriteAction(saveSuggestion, () => {
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility('Added to want-to-read');
  });
}
