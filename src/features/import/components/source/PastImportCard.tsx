import Undo02Icon from '@hugeicons/core-free-icons/Undo02Icon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { formatCount, formatDate, formatList, joinDetails } from '@/domain/formatting';
import type { ImportJob } from '@/domain/importJob';
import { SPACING } from '@/themes/tokens';

import { listAdditions, SOURCE_DESCRIPTIONS } from '../../importMessages';

interface PastImportCardProps {
  job: ImportJob;
  runningJobId: string | null;
  onUndo: () => void;
}

export function PastImportCard({ job, runningJobId, onUndo }: PastImportCardProps): ReactElement {
  const additions = formatList(listAdditions(job));
  const omissions = joinDetails([
    job.duplicates > 0 && formatCount(job.duplicates, 'duplicate'),
    job.errors > 0 && formatCount(job.errors, 'unreadable entry', 'unreadable entries'),
  ]);
  return (
    <Card>
      <View accessible>
        <Text variant="bodyMedium" numberOfLines={2}>
          {job.fileName}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails([SOURCE_DESCRIPTIONS[job.sourceType].name, formatDate(job.at)])}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {`Added ${additions || 'nothing'}`}
        </Text>
        {omissions !== '' && (
          <Text variant="caption" color="onSurfaceVariant">
            {omissions}
          </Text>
        )}
      </View>
      {job.undoneAt !== null && (
        <Notice icon={Undo02Icon} message={`Undone on ${formatDate(job.undoneAt)}`} />
      )}
      {job.undoneAt === null && additions !== '' && (
        <Button
          variant="text"
          icon={Undo02Icon}
          label="Undo import"
          accessibilityLabel={`Undo import of ${job.fileName}`}
          isBusy={runningJobId === job.id}
          disabled={runningJobId !== null}
          onPress={onUndo}
          style={styles.undoButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  undoButton: { alignSelf: 'flex-start', marginVertical: -SPACING.md },
});
