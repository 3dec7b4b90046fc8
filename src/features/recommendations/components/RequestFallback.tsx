import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SkeletonCards } from '@/components/feedback/Skeleton';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { RequestStatus } from '../hooks/useRecommendations';

const NO_SUGGESTION_TITLE = 'No new suggestions';

interface RequestFallbackProps {
  status: RequestStatus;
  onAdjust: () => void;
}

/** What to show while there is no suggestion to list. */
export function RequestFallback({ status, onAdjust }: RequestFallbackProps): ReactElement | null {
  useAnnouncement(status === 'success' ? NO_SUGGESTION_TITLE : null);

  if (status === 'loading') return <SkeletonCards count={6} />;
  if (status !== 'success') return null;
  return (
    <EmptyState
      isCompact
      illustration="shelf"
      title={NO_SUGGESTION_TITLE}
      message="The books that suit this portrait are already in your library. Leave out a descriptor to look elsewhere."
    >
      <Button variant="outlined" label="Adjust descriptors" onPress={onAdjust} />
    </EmptyState>
  );
}
