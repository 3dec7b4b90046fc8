import { useState, type ReactElement } from 'react';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import type { BookSummary } from '@/domain/records';
import { useDisclosure } from '@/hooks/useDisclosure';

import { PortraitSkeleton } from '../components/PortraitCard';
import { QuickTagSheet } from '../components/QuickTagSheet';
import { SuggestionList } from '../components/SuggestionList';
import { TaggingPrompt } from '../components/TaggingPrompt';
import { usePortrait } from '../hooks/usePortrait';
import { isPortraitReady } from '../portrait/buildPortrait';

export function RecommendationsScreen(): ReactElement {
  const portraitQuery = usePortrait();
  const portrait = portraitQuery.data;
  const isReady = portrait !== undefined && isPortraitReady(portrait);

  // The sheet belongs to the screen, so that it stays open when a new tag completes the portrait.
  const tagSheet = useDisclosure();
  const [bookToTag, setBookToTag] = useState<BookSummary | null>(null);

  function openTagSheet(book: BookSummary): void {
    setBookToTag(book);
    tagSheet.open();
  }

  return (
    <>
      <Screen kind="tab" title="Recommendations" isScrollable={!isReady}>
        {!portrait && <QueryFallback query={portraitQuery} skeleton={<PortraitSkeleton />} />}
        {portrait && !isReady && (
          <TaggingPrompt
            labelledBookCount={portrait.labelledBookCount}
            onSelectBook={openTagSheet}
          />
        )}
        {isReady && <SuggestionList portrait={portrait} />}
      </Screen>
      {bookToTag && (
        <QuickTagSheet book={bookToTag} isOpen={tagSheet.isOpen} onClose={tagSheet.close} />
      )}
    </>
  );
}
