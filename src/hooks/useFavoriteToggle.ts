import { editRecord } from '@/database/writeRecords';
import type { Quote } from '@/domain/records';
import { useServices } from '@/services/useServices';

import { useWriteAction } from './useWriteAction';

export function useFavoriteToggle(quote: Quote): () => void {
  const { haptics } = useServices();
  return useWriteAction(
    (transaction) => editRecord(transaction, 'quote', quote.id, { favorite: !quote.favorite }),
    () => haptics.signalSelection(),
  ).run;
}
