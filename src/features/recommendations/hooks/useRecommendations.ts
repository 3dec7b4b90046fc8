import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { findEditionIds } from '@/database/recommendationRepository';
import type {
  RecommendedBook,
  WeightedDescriptor,
} from '@/domain/recommendations/recommendationSchemas';
import { useAction } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { RecommendationResult } from '@/services/RecommendationClient';
import { useServices } from '@/services/useServices';

export type RequestStatus = 'idle' | 'loading' | RecommendationResult['kind'];

export interface Suggestion {
  book: RecommendedBook;
  /** Set once the book has been added to the library. */
  addedBookId: string | null;
}

interface Recommendations {
  status: RequestStatus;
  suggestions: Suggestion[];
  requestRecommendations: (descriptors: WeightedDescriptor[]) => void;
}

/** Sends one request for each call of requestRecommendations; nothing is queued or retried. */
export function useRecommendations(): Recommendations {
  const { recommendationClient } = useServices();
  const database = useDatabase();
  const isFocused = useIsFocused();
  const [result, setResult] = useState<RecommendationResult | null>(null);

  async function removeOwnedBooks(books: RecommendedBook[]): Promise<RecommendedBook[]> {
    const editionIds = await findEditionIds(database, books);
    return books.filter((_, index) => editionIds[index] === null);
  }

  const request = useAction(async (descriptors: WeightedDescriptor[]) => {
    if (!recommendationClient) return;
    setResult(null);
    const reply = await recommendationClient.fetchRecommendations({ descriptors });
    setResult(
      reply.kind === 'success' ? { ...reply, books: await removeOwnedBooks(reply.books) } : reply,
    );
  }, 'Your library could not be read. Try again.');

  const books = result?.kind === 'success' ? result.books : [];
  const { data: addedBookIds } = useDatabaseQuery(
    ['addedSuggestions', books],
    (reader) => findEditionIds(reader, books),
    { enabled: isFocused && books.length > 0 },
  );

  return {
    status: request.isRunning ? 'loading' : (result?.kind ?? 'idle'),
    suggestions: books.map((book, index) => ({ book, addedBookId: addedBookIds?.[index] ?? null })),
    requestRecommendations: request.run,
  };
}
