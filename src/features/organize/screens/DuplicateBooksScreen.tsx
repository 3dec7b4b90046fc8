import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BookRow } from '@/components/books/BookRow';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { formatAuthors, formatBookTitle, joinDetails } from '@/domain/formatting';
import type { ScreenProps } from '@/navigation/routes';

import { createPairKey, useLikelyPairs } from '../hooks/useLikelyPairs';
import type { BookPair } from '../likelyPairs';

export function DuplicateBooksScreen({ navigation }: ScreenProps<'DuplicateBooks'>): ReactElement {
  const { query, pairs, dismissPair } = useLikelyPairs();

  function renderPair({ item: pair }: { item: BookPair }): ReactElement {
    const [first, second] = pair;
    const title = formatBookTitle(first);
    return (
      <Card>
        <View>
          {pair.map((book, index) => (
            <BookRow
              key={index}
              book={book}
              caption={joinDetails([formatAuthors(book.authors), book.isbn13])}
            />
          ))}
        </View>
        <ButtonRow>
          <Button
            variant="outlined"
            label="Keep both"
            accessibilityLabel={`Keep both, ${title}`}
            onPress={() => dismissPair(pair)}
          />
          <Button
            label="Compare"
            accessibilityLabel={`Compare, ${title}`}
            onPress={() =>
              navigation.navigate('MergeBooks', { bookId: first.id, otherBookId: second.id })
            }
          />
        </ButtonRow>
      </Card>
    );
  }

  return (
    <Screen title="Duplicate books" isScrollable={false}>
      <ScreenList
        data={pairs}
        keyExtractor={createPairKey}
        renderItem={renderPair}
        ListEmptyComponent={
          <QueryFallback query={query}>
            <EmptyState
              illustration="fullShelf"
              title="No duplicates found"
              message="To merge any two books, select them in the Library."
            >
              <Button
                variant="outlined"
                label="Go to your library"
                onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
              />
            </EmptyState>
          </QueryFallback>
        }
      />
    </Screen>
  );
}
