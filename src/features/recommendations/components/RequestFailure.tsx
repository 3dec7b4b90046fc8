import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import type { IllustrationName } from '@/components/feedback/Illustration';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { RecommendationFailure } from '@/services/RecommendationClient';

interface Explanation {
  illustration: IllustrationName;
  title: string;
  message: string;
}

const EXPLANATIONS: Record<RecommendationFailure, Explanation> = {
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

interface RequestFailureProps {
  failure: RecommendationFailure;
  /** The retry button. */
  children: ReactNode;
}

export function RequestFailure({ failure, children }: RequestFailureProps): ReactElement {
  const explanation = EXPLANATIONS[failure];
  useAnnouncement(explanation.title);

  return (
    <EmptyState isCompact {...explanation}>
      {children}
    </EmptyState>
  );
}
