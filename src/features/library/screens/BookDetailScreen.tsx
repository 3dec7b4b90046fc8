import { useState, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { formatBookTitle } from '@/domain/formatting';
import type { ScreenProps } from '@/navigation/routes';

import { BookMenu } from '../components/detail/BookMenu';
import { CoverBackdrop } from '../components/detail/CoverBackdrop';
import { DetailFooter } from '../components/detail/DetailFooter';
import { DetailList } from '../components/detail/DetailList';
import { DetailOverview } from '../components/detail/DetailOverview';
import { useBookDetail, useDetailTabs, type BookDetail } from '../hooks/useBookDetail';

/** Past this scroll offset the book's title has left the screen, and the header shows it. */
const HEADER_TITLE_OFFSET = 90;

function BookDetailContent({ detail }: { detail: BookDetail }): ReactElement {
  const { tab, setTab, annotations } = useDetailTabs(detail);
  const scrollOffset = useSharedValue(0);
  const [isTitleInHeader, setIsTitleInHeader] = useState(false);

  function trackScrollOffset(offset: number): void {
    scrollOffset.set(offset);
    setIsTitleInHeader(offset > HEADER_TITLE_OFFSET);
  }

  return (
    <Screen
      title={isTitleInHeader ? formatBookTitle(detail.book) : ''}
      isScrollable={false}
      backdrop={<CoverBackdrop book={detail.book} scrollOffset={scrollOffset} />}
      actions={<BookMenu detail={detail} />}
      footer={<DetailFooter bookId={detail.book.id} tab={tab} />}
    >
      <DetailList
        tab={tab}
        annotations={annotations}
        detail={detail}
        header={<DetailOverview detail={detail} tab={tab} onChangeTab={setTab} />}
        onScroll={trackScrollOffset}
      />
    </Screen>
  );
}

export function BookDetailScreen({ route }: ScreenProps<'BookDetail'>): ReactElement {
  const query = useBookDetail(route.params.bookId);
  if (!query.data) return <RecordFallbackScreen query={query} recordName="book" />;
  return <BookDetailContent key={query.data.book.id} detail={query.data} />;
}
