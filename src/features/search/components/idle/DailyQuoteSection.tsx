import ShuffleIcon from '@hugeicons/core-free-icons/ShuffleIcon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SkeletonCards } from '@/components/feedback/Skeleton';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';

import { DailyQuoteSlip } from './DailyQuoteSlip';
import { RelatedPassagesExpander } from './RelatedPassagesExpander';
import { useDailyQuote } from '../../hooks/useDailyQuote';
import { usePassageCounts } from '../../hooks/usePassageCounts';
import { PASSAGE_COLLECTIONS } from '../../passageCollections';

export function DailyQuoteSection(): ReactElement {
  const { query, showAnotherQuote } = useDailyQuote();
  const quoteCount = usePassageCounts(PASSAGE_COLLECTIONS.quotes.filter).data?.passageCount ?? 0;

  return (
    <Section
      title="From your notebook"
      action={
        quoteCount > 1 && (
          <Button
            variant="text"
            icon={ShuffleIcon}
            label="Another"
            accessibilityLabel="Another quote"
            onPress={showAnotherQuote}
          />
        )
      }
    >
      {query.data ? (
        <>
          <DailyQuoteSlip {...query.data} />
          <RelatedPassagesExpander quote={query.data.annotation} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonCards count={1} />}>
          <Card>
            <EmptyState
              isCompact
              illustration="quote"
              title="A quote a day"
              message="The quotes you save will return here, one each day."
            />
          </Card>
        </QueryFallback>
      )}
    </Section>
  );
}
