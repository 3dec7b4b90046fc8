import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { PayloadProblem } from '../link/payload';

const PROBLEM_STATES = {
  damaged: {
    illustration: 'inkBlot',
    title: 'This link is damaged',
    message:
      'Part of it may be missing. Copy the whole message and paste it into Search, or ask for it again.',
  },
  oversized: {
    illustration: 'inkBlot',
    title: 'This link is too long',
    message: 'It holds more than a shared book or quote can. Ask the sender to share it again.',
  },
  newerVersion: {
    illustration: 'link',
    title: 'Update Endleaf to open this link',
    message: 'It was made with a newer version. Open it again after updating.',
  },
} as const;

interface LinkProblemProps {
  problem: PayloadProblem;
  isCompact?: boolean;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function LinkProblem({ problem, ...stateProps }: LinkProblemProps): ReactElement {
  const state = PROBLEM_STATES[problem];
  useAnnouncement(state.title);
  return <EmptyState {...state} {...stateProps} />;
}
