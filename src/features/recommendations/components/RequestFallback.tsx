import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { IllustrationName } from '@/components/feedback/Illustration';
import { SkeletonCards } from '@/components/feedback/Skeleton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { RecommendationResult } from '@/services/RecommendationClient';

import type { RequestStatus } from '../hooks/useRecommendations';

interface Explanation {
  illustration: IllustrationName;
  title: string;
  message: string;
}

const EXPLANATIONS: Record<RecommendationResult['kind'], Explanation> = {
  success: {
    illustration: 'shelf',
    title: 'No new suggestions',
    message:
      'The books that suit this portrait are already in your library. Leave out a descriptor to look elsewhere.',
  },
  unreachable: {
    illustration: 'offline',
    title: 'Recommendations need a connection',
    message: 'The service could not be reached. Check your connection and try again.',
  },
  timeout: {
    illustration: 'offline',
    title: 'That took too long',
    message: 'No answer came, perhaps because the connection is slow. Try again in a moment.',
  },
  serverError: {
    illustration: 'inkBlot',
    title: 'The service is having trouble',
    message: 'Your library is not affected. Try again in a little while.',
  },
  rateLimited: {
    illustration: 'inkBlot',
    title: 'Too many requests just now',
    message: 'Wait a minute, then try again.',
  },
  refused: {
    illustration: 'inkBlot',
    title: 'The request was declined',
    message: 'If this keeps happening, check for an update to Endleaf.',
  },
};

interface RequestFallbackProps {
  status: RequestStatus;
  onAdjust: () => void;
}

/** What to show while there is no suggestion to list. */
export function RequestFallback({ status, onAdjust }: RequestFallbackProps): ReactElement | null {
  const explanation = status === 'idle' || status === 'loading' ? null : EXPLANATIONS[status];
  useAnnouncement(explanation?.title);

  if (status === 'loading') return <SkeletonCards count={6} />;
  if (explanation === null) return null;
  return (
    <EmptyState isCompact {...explanation}>
      {status === 'success' && (
        <Button variant="outlined" label="Adjust descriptors" onPress={onAdjust} />
      )}
    </EmptyState>
  );
}
