import type { ReactElement } from 'react';

import { AnnotationCard } from '@/components/annotations/AnnotationCard';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ScreenList } from '@/components/layout/ScreenList';
import { listPassages, type PassageFilter } from '@/database/passageRepository';
import type { AnnotationWithBook } from '@/domain/records';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { usePassageCounts } from '../../hooks/usePassageCounts';
import { useScrollReset } from '../../hooks/useScrollReset';
import { describeCounts } from '../../passageCollections';
import { formatPassageSource } from '../../searchResults';
import { ListSummary } from '../ListSummary';

interface PassageListProps {
  filter: PassageFilter;
  emptyState: ReactElement | null;
}

export function PassageList({ filter, emptyState }: PassageListProps): ReactElement {
  const navigation = useAppNavigation();
  const listRef = useScrollReset<AnnotationWithBook>(JSON.stringify(filter));
  const passages = usePagedQuery(['passages', filter], (database, page) =>
    listPassages(database, filter, page),
  );
  const { data: counts } = usePassageCounts(filter);
  const { type } = filter;

  return (
    <ScreenList
      ref={listRef}
      data={passages.items}
      keyExtractor={(passage) => passage.annotation.id}
      renderItem={({ item: passage }) => (
        <AnnotationCard
          annotation={passage.annotation}
          caption={formatPassageSource(passage)}
          onPress={() =>
            navigation.navigate('AnnotationDetail', { type, annotationId: passage.annotation.id })
          }
        />
      )}
      onEndReached={passages.loadNextPage}
      ListHeaderComponent={
        counts && counts.passageCount > 0 ? (
          <ListSummary text={describeCounts(type, counts)} />
        ) : null
      }
      ListEmptyComponent={<QueryFallback query={passages}>{emptyState}</QueryFallback>}
    />
  );
}
