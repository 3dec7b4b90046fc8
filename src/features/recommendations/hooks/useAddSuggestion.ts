import type { Transaction } from '@/database/Database';
import { findEditionIds } from '@/database/recommendationRepository';
import { parseIsbn } from '@/domain/isbn';
import type { RecommendedBook } from '@/domain/recommendations/recommendationSchemas';
import { addBook } from '@/features/library/saveBookForm';
import type { Action } from '@/hooks/useAction';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useServices } from '@/services/useServices';
import { announceMessage } from '@/stores/announcements';

async function saveSuggestion(transaction: Transaction, book: RecommendedBook): Promise<void> {
  const [editionId] = await findEditionIds(transaction, [book]);
  if (editionId) return;
  await addBook(transaction, {
    ...parseIsbn(book.isbn13),
    title: book.title,
    authors: book.authors,
    year: book.year,
    status: 'want',
    source: 'recommendation',
  });
}

export function useAddSuggestion(): Action<[book: RecommendedBook]> {
  const { haptics } = useServices();
  return useWriteAction(saveSuggestion, () => {
    haptics.signalSuccess();
    announceMessage('Added to want-to-read');
  });
}
