import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useBookDetail, type BookDetail } from '@/features/library/hooks/useBookDetail';
import { useFirstValue } from '@/hooks/useFirstValue';
import type { ScreenProps } from '@/navigation/routes';

import { MergeCandidate } from '../components/MergeCandidate';
import { useBookMerge } from '../hooks/useBookMerge';

function MergeForm({ first, second }: { first: BookDetail; second: BookDetail }): ReactElement {
  const [survivor, setSurvivor] = useState(first);
  const duplicate = survivor === first ? second : first;
  const { draftType, isRunning, mergeBooks } = useBookMerge(survivor.book.id, duplicate.book.id);
  const footer = (
    <>
      {draftType && (
        <Notice
          tone="error"
          message={`The other book has a draft ${draftType}. Save or discard it before merging.`}
        />
      )}
      <Button label="Merge" disabled={draftType !== null} isBusy={isRunning} onPress={mergeBooks} />
    </>
  );

  return (
    <Screen kind="form" title="Merge two books" footer={footer}>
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
