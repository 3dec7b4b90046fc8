import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ChangeList, hasChanges } from './ChangeList';
import { DuplicateBooksCard } from './DuplicateBooksCard';
import type { RestoreResult } from '../backup/restoreBackup';

const RESTORED_TEXT = { title: 'Backup restored', message: 'It is now part of your notebook.' };
const UNCHANGED_TEXT = { title: 'Nothing new to restore', message: 'Your library is unchanged.' };

export function RestoreSummary({ result }: { result: RestoreResult }): ReactElement {
  const navigation = useAppNavigation();
  const { title, message } =
    hasChanges(result) || result.coverCount > 0 ? RESTORED_TEXT : UNCHANGED_TEXT;
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen
      title="Restore"
      kind="form"
      footer={
        <Button label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Library' })} />
      }
    >
      <Stack>
        <EmptyState
          isCompact={hasChanges(result)}
          illustration="fullShelf"
          title={title}
          message={message}
        />
        {hasChanges(result) && <ChangeList changes={result} stage="done" />}
        <DuplicateBooksCard addedRecords={result.added} />
      </Stack>
    </Screen>
  );
}
