import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SkeletonCards } from '@/components/feedback/Skeleton';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import type { Annotation } from '@/domain/records';

import { IndexingProgress } from './IndexingProgress';
import { RelatedPassageCard } from './RelatedPassageCard';
import { useRelatedPassages } from '../hooks/useRelatedPassages';
import { useIsThematicAvailable, useThematicStatus } from '../hooks/useThematicEngine';

interface RelatedPassagesProps {
  annotation: Annotation;
  /** A section appears only once it has passages. Inline has no heading and shows every state. */
  variant?: 'section' | 'inline';
}

/** The closest notes and quotes from other books, each with a button that links the two books. */
export function RelatedPassages({
  annotation,
  variant = 'section',
}: RelatedPassagesProps): ReactElement | null {
  const isAvailable = useIsThematicAvailable();
  // The key stops one annotation's passages from staying on screen while the next one's load.
  return isAvailable ? (
    <RelatedPassageList key={annotation.id} annotation={annotation} variant={variant} />
  ) : null;
}

function RelatedPassageList({ annotation, variant }: RelatedPassagesProps): ReactElement | null {
  const { query, linkPassage } = useRelatedPassages(annotation);
  const isIndexing = useThematicStatus('progress') !== null;
  const passages = query.data ?? [];

  if (passages.length === 0) {
    if (variant === 'section') return null;
    if (isIndexing) return <IndexingProgress />;
    return (
      <QueryFallback query={query} skeleton={<SkeletonCards count={1} />}>
        <Notice message="Nothing in your other books is close to this yet." />
      </QueryFallback>
    );
  }

  const cards = (
    <Stack gap="md">
      {passages.map((passage) => (
        <RelatedPassageCard
          key={passage.annotation.id}
          passage={passage}
          onLink={() => linkPassage.run(passage)}
        />
      ))}
    </Stack>
  );
  return variant === 'section' ? <Section title="Related passages">{cards}</Section> : cards;
}
