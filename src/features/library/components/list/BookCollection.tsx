import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ScreenList } from '@/components/layout/ScreenList';
import { splitIntoChunks } from '@/domain/collections';
import type { BookSummary } from '@/domain/records';
import { useScrollReset } from '@/features/search/hooks/useScrollReset';
import { useLayout } from '@/themes/layout';

import { BookCardRow } from './BookCardRow';
import { BookGridRow } from './BookGridRow';
import { CollectionSkeleton } from './CollectionSkeleton';
import { QuickFilters } from './QuickFilters';
import { useGridMetrics } from '../../hooks/useGridMetrics';
import type { Library } from '../../hooks/useLibrary';
import type { LibraryFacets } from '../../libraryFilters';
import { NO_FILTER } from '../../libraryViewStore';

interface BookCollectionProps {
  library: Library;
  facets: LibraryFacets;
}

export function BookCollection({ library, facets }: BookCollectionProps): ReactElement {
  const { books, filter, sort, isGrid } = library;
  const listRef = useScrollReset<BookSummary[]>(JSON.stringify([filter, sort]));
  const { columnCount } = useGridMetrics();
  const { isNarrow } = useLayout();
  const booksPerRow = isGrid ? columnCount : 1;
  const rows = useMemo(() => splitIntoChunks(books.items, booksPerRow), [books.items, booksPerRow]);
  const RowComponent = isGrid ? BookGridRow : BookCardRow;

  return (
    <ScreenList
      key={booksPerRow}
      ref={listRef}
      data={rows}
      renderItem={({ item }) => <RowComponent books={item} selection={library.selection} />}
      onEndReached={books.loadNextPage}
      ListHeaderComponent={<QuickFilters library={library} facets={facets} />}
      ListEmptyComponent={
        <QueryFallback query={books} skeleton={<CollectionSkeleton isGrid={isGrid} />}>
          <EmptyState
            isCompact={isNarrow}
            illustration="search"
            title="No books match"
            message="None of your books fits these filters."
          >
            <Button
              variant="outlined"
              label="Show all books"
              onPress={() => library.setFilter(NO_FILTER)}
            />
          </EmptyState>
        </QueryFallback>
      }
    />
  );
}
