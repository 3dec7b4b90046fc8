import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { EmptyState } from './EmptyState';
import { Button } from '../controls/Button';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'This could not be loaded',
  message = 'Nothing in your notebook has changed.',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState illustration="inkBlot" title={title} message={message}>
      <Button label="Try again" icon={RefreshIcon} onPress={onRetry} />
    </EmptyState>
  );
}
