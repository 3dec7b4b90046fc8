import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useBookDetail, type BookDetail } from '@/features/library/hooks/useBookDetail';
import { useFirstValue } from '@/hooks/useFirstValue';
import { useUndoableChanges } from '@/hooks/useUndoableChanges';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { MergeCandidate } from '../components/MergeCandidate';
import { planBookMerge } from '../mergeChanges';

function MergeForm({ first, second }: { first: BookDetail; second: BookDetail }): ReactElement {
  const [survivor, setSurvivor] = useState(first);
  const changeBooks = useUndoableChanges(useAppNavigation().goBack);

  function mergeBooks(): void {
    const duplicate = survivor === first ? second : first;
    changeBooks.run(
      (transaction) => planBookMerge(transaction, survivor.book.id, duplicate.book.id),
      'Books merged',
    );
  }

  return (
    <Screen
      kind="form"
      title="Merge two books"
      footer={<Button label="Merge" isBusy={changeBooks.isRunning} onPress={mergeBooks} />}
    >
      <Section title="Keep the details of">
        {[first, second].map((detail) => (
          <MergeCandidate
            key={detail.book.id}
            detail={detail}
            isSelected={detail === survivor}
            onSelect={() => setSurvivor(detail)}
          />
        ))}
      </Section>
      <Notice message="Every note, quote, cross-reference, tag and theme of both books is kept. Details missing from the one you choose are filled in from the other." />
    </Screen>
  );
}

export function MergeBooksScreen({ route }: ScreenProps<'MergeBooks'>): ReactElement {
  const firstQuery = useBookDetail(route.params.bookId);
  const secondQuery = useBookDetail(route.params.otherBookId);
  const first = useFirstValue(firstQuery.data);
  const second = useFirstValue(secondQuery.data);
  if (!first || !second)
    return <RecordFallbackScreen query={first ? secondQuery : firstQuery} recordName="book" />;
  return <MergeForm first={first} second={second} />;
}
