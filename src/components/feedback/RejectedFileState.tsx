import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { EmptyState } from './EmptyState';
import { Button } from '../controls/Button';

interface RejectedFileStateProps {
  title: string;
  message: string;
  onChangeFile: () => void;
}

export function RejectedFileState({
  title,
  message,
  onChangeFile,
}: RejectedFileStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState illustration="inkBlot" title={title} message={message}>
      <Button label="Choose another file" onPress={onChangeFile} />
    </EmptyState>
  );
}
