import type { ReactElement } from 'react';

import { RejectedFileState } from '@/components/feedback/RejectedFileState';
import { PickedFileCard } from '@/components/layout/PickedFileCard';
import { Screen } from '@/components/layout/Screen';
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
  return (
    <Screen title="Restore">
      <PickedFileCard document={document} onChangeFile={onChangeFile} />
      <RejectedFileState title={title} message={message} onChangeFile={onChangeFile} />
    </Screen>
  );
}
