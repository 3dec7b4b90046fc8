import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PickedFileCard } from '@/components/layout/PickedFileCard';
import { Screen } from '@/components/layout/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PickedDocument } from '@/services/DocumentPicker';

import type { RejectionReason } from '../backup/backupFormat';
import { REJECTION_MESSAGES } from '../exportMessages';

interface RestoreRejectionProps {
  document: PickedDocument;
  reason: RejectionReason;
  onChangeFile: () => void;
}

export function RestoreRejection({
  document,
  reason,
  onChangeFile,
}: RestoreRejectionProps): ReactElement {
  const { title, explanation } = REJECTION_MESSAGES[reason];
  const message = `${explanation} Your notebook has not changed.`;
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen title="Restore">
      <PickedFileCard document={document} onChangeFile={onChangeFile} />
      <EmptyState illustration="inkBlot" title={title} message={message}>
        <Button label="Choose another file" onPress={onChangeFile} />
      </EmptyState>
    </Screen>
  );
}
