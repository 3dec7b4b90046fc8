import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { PickedFileCard } from '@/components/layout/PickedFileCard';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { formatDate } from '@/domain/formatting';
import type { PickedDocument } from '@/services/DocumentPicker';

import { ChangeList, hasChanges } from './ChangeList';
import { LibraryFigures } from './LibraryFigures';
import { RevertOptions } from './RevertOptions';
import type { RestorePlan } from '../backup/planRestore';
import type { Backup } from '../backup/readBackup';
import { MERGE_ONLY, selectRecordsToRevert, type RestoreOptions } from '../backup/restoreBackup';
import { countRecordsByType } from '../exportMessages';

interface RestorePreviewProps {
  document: PickedDocument;
  backup: Backup;
  plan: RestorePlan;
  onChangeFile: () => void;
  onRestore: (backup: Backup, options: RestoreOptions) => void;
}

export function RestorePreview({
  document,
  backup,
  plan,
  onChangeFile,
  onRestore,
}: RestorePreviewProps): ReactElement {
  const [options, setOptions] = useState(MERGE_ONLY);
  const counts = useMemo(
    () => countRecordsByType(backup.records.filter((record) => !record.deleted)),
    [backup],
  );
  const changes = { ...plan, reverted: selectRecordsToRevert(plan, options) };

  return (
    <Screen
      title="Restore"
      footer={<Button label="Restore" onPress={() => onRestore(backup, options)} />}
    >
      <Stack>
        <PickedFileCard
          document={document}
          description={`Made on ${formatDate(backup.createdAt)}`}
          onChangeFile={onChangeFile}
        />
        <LibraryFigures counts={counts} />
      </Stack>
      <RevertOptions plan={plan} options={options} onChange={setOptions} />
      {hasChanges(changes) ? (
        <Section title="Restoring will">
          <ChangeList changes={changes} stage="planned" />
        </Section>
      ) : (
        <Notice message="Nothing in this backup is newer than your notebook." />
      )}
    </Screen>
  );
}
