import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';

interface NoMatchesStateProps {
  message?: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

/** Compact, so that it fits above the open keyboard. */
export function NoMatchesState({
  message = 'Check the spelling, or try fewer words.',
  children,
}: NoMatchesStateProps): ReactElement {
  return (
    <EmptyState isCompact illustration="search" title="No matches" message={message}>
      {children}
    </EmptyState>
  );
}
