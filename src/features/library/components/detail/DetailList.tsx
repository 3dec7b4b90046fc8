import type { ComponentProps, ReactElement } from 'react';

import { AnnotationCard } from '@/components/annotations/AnnotationCard';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ScreenList } from '@/components/layout/ScreenList';
import type { LinkedBook } from '@/database/crossRefRepository';
import type { Annotation } from '@/domain/records';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CrossRefCard } from './CrossRefCard';
import type { BookDetail, DetailTab } from '../../hooks/useBookDetail';

type DetailItem = Annotation | LinkedBook;

const EMPTY_STATES: Record<DetailTab, ComponentProps<typeof EmptyState>> = {
  note: {
    illustration: 'page',
    title: 'No notes yet',
    message: 'Write down what you want to remember about this book.',
  },
  quote: {
    illustration: 'quote',
    title: 'No quotes yet',
    message: 'Keep the passages you will want to find again.',
  },
  crossRef: {
    illustration: 'link',
    title: 'No cross-references yet',
    message: 'Link a book that answers, echoes or argues with this one.',
  },
};

interface DetailListProps {
  tab: DetailTab;
  annotations: PagedQuery<Annotation>;
  detail: BookDetail;
  header: ReactElement;
  onScroll: (offset: number) => void;
}

export function DetailList({
  tab,
  annotations,
  detail,
  header,
  onScroll,
}: DetailListProps): ReactElement {
  const navigation = useAppNavigation();

  function renderItem({ item }: { item: DetailItem }): ReactElement {
    if ('crossRef' in item) {
      return (
        <CrossRefCard
          link={item}
          onOpen={() => navigation.push('BookDetail', { bookId: item.book.id })}
          onEdit={() =>
            navigation.navigate('CrossRefEditor', {
              bookId: detail.book.id,
              otherBookId: item.book.id,
              crossRefId: item.crossRef.id,
            })
          }
        />
      );
    }
    return (
      <AnnotationCard
        annotation={item}
        onPress={() =>
          navigation.navigate('AnnotationDetail', { type: item.type, annotationId: item.id })
        }
      />
    );
  }

  return (
    <ScreenList<DetailItem>
      data={tab === 'crossRef' ? detail.linkedBooks : annotations.items}
      renderItem={renderItem}
      keyExtractor={(item) => ('crossRef' in item ? item.crossRef.id : item.id)}
      getItemType={(item) => ('crossRef' in item ? 'crossRef' : item.type)}
      onEndReached={annotations.loadNextPage}
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryFallback query={annotations}>
          <EmptyState isCompact {...EMPTY_STATES[tab]} />
        </QueryFallback>
      }
    />
  );
}
