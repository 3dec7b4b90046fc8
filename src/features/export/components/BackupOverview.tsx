import FolderOpenIcon from '@hugeicons/core-free-icons/FolderOpenIcon';
import Upload01Icon from '@hugeicons/core-free-icons/Upload01Icon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { countLibrary } from '@/database/exportRepository';
import { formatDate } from '@/domain/formatting';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { LibraryFigures } from './LibraryFigures';
import type { BackupCreation } from '../hooks/useBackupCreation';

const FIGURES_CARD_HEIGHT = 92;

interface BackupOverviewProps {
  creation: BackupCreation;
  onPickFile: () => void;
}

function CurrentLibraryFigures(): ReactElement {
  const query = useDatabaseQuery(['libraryCounts'], countLibrary);
  if (query.data) return <LibraryFigures counts={query.data} />;
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={FIGURES_CARD_HEIGHT} />
    </Skeleton>
  );
  return <QueryFallback query={query} skeleton={skeleton} />;
}

export function BackupOverview({ creation, onPickFile }: BackupOverviewProps): ReactElement {
  const { lastBackupAt, warning } = creation;
  return (
    <Screen title="Back up and restore">
      <Stack>
        <CurrentLibraryFigures />
        <Card>
          <Text role="heading" variant="heading">
            Keep a copy
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            One file with every book, note, quote and link, and the covers you chose. It has no
            password, so save it somewhere private.
          </Text>
          <Button label="Back up now" icon={Upload01Icon} onPress={creation.run} />
          {warning && <Notice tone="error" message={warning} />}
          {!warning && lastBackupAt !== null && (
            <Notice
              message={`Last made on ${formatDate(lastBackupAt)}. Make sure that you saved it outside this phone.`}
            />
          )}
        </Card>
        <Card>
          <Text role="heading" variant="heading">
            Restore from a backup
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            Merges a backup from any iPhone or Android phone into this notebook. You see what will
            change first.
          </Text>
          <Button
            variant="outlined"
            label="Choose a backup"
            icon={FolderOpenIcon}
            onPress={onPickFile}
          />
        </Card>
      </Stack>
    </Screen>
  );
}
