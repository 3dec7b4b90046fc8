import type { UseQueryResult } from '@tanstack/react-query';

import { linkBooks } from '@/database/crossRefRepository';
import { formatBookTitle } from '@/domain/formatting';
import type { Annotation } from '@/domain/records';
import type { Action } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useWriteAction } from '@/hooks/useWriteAction';
import { showToast } from '@/stores/toasts';

import { useThematicEngine, useThematicStatus } from './useThematicEngine';
import { findRelatedPassages, type RelatedPassage } from '../findRelatedPassages';
import { formatLinkComment } from '../formatLinkComment';

interface RelatedPassagesState {
  query: UseQueryResult<RelatedPassage[]>;
  linkPassage: Action<[passage: RelatedPassage]>;
}

export function useRelatedPassages(source: Annotation): RelatedPassagesState {
  const engine = useThematicEngine();
  const indexRevision = useThematicStatus('indexRevision');
  const query = useDatabaseQuery(
    ['relatedPassages', source.id, source.bookId, indexRevision],
    () => findRelatedPassages(engine, source),
    { keepsPreviousData: true },
  );

  const linkPassage = useWriteAction(
    async (transaction, { annotation, book }: RelatedPassage) => {
      const comment = formatLinkComment(source.text, annotation.text);
      await linkBooks(transaction, { fromBookId: source.bookId, toBookId: book.id, comment });
      return book;
    },
    (book) => showToast({ message: `Linked to ${formatBookTitle(book)}` }),
  );

  return { query, linkPassage };
}
