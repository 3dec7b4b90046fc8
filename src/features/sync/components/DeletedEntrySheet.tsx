import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Notice } from '@/components/feedback/Notice';
import { Stack } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { useActionAfterClose } from '@/components/overlays/useActionAfterClose';

import { DeletedEntryCard } from './DeletedEntryCard';
import type { DeletedEntry } from '../deleted/deletedEntries';
import { describeEntry } from '../deleted/describeEntry';

interface DeletedEntrySheetProps {
  entry: DeletedEntry;
  isOpen: boolean;
  onClose: () => void;
  onRestore: (entry: DeletedEntry) => void;
  onPurge: (entry: DeletedEntry) => void;
}

/** Shows the whole text of an entry, so that the reader can decide what to do with it. */
export function DeletedEntrySheet({
  entry,
  isOpen,
  onClose,
  onRestore,
  onPurge,
}: DeletedEntrySheetProps): ReactElement {
  const { closeThenRun, runPendingAction } = useActionAfterClose(onClose);
  const { noun, restoreHint } = describeEntry(entry);
  const buttons = (
    <ButtonRow>
      <Button
        variant="destructive"
        label="Delete forever"
        onPress={() => closeThenRun(() => onPurge(entry))}
      />
      <Button label="Restore" onPress={() => closeThenRun(() => onRestore(entry))} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={noun}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runPendingAction}
      footer={buttons}
    >
      <Stack gap="md">
        <DeletedEntryCard entry={entry} />
        {restoreHint && <Notice message={restoreHint} />}
      </Stack>
    </Sheet>
  );
}
