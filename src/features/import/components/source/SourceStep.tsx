import Undo02Icon from '@hugeicons/core-free-icons/Undo02Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { listImportJobs } from '@/database/importRepository';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { SPACING } from '@/themes/tokens';

import { PastImportCard } from './PastImportCard';
import { SourceList, type SourceListProps } from './SourceList';
import { useUndoImport } from '../../hooks/useUndoImport';

export function SourceStep({ onSelectSource }: SourceListProps): ReactElement {
  const jobs = usePagedQuery(['importJobs'], listImportJobs);
  const { dialog, requestUndo, confirmUndo, runningJobId } = useUndoImport();

  return (
    <Screen title="Import" isScrollable={false}>
      <ScreenList
        data={jobs.items}
        keyExtractor={(job) => job.id}
        renderItem={({ item: job }) => (
          <PastImportCard job={job} runningJobId={runningJobId} onUndo={() => requestUndo(job)} />
        )}
        onEndReached={jobs.loadNextPage}
        ListEmptyComponent={<QueryFallback query={jobs} skeleton={null} />}
        ListHeaderComponent={
          <Stack gap="xl" style={styles.header}>
            <SourceList onSelectSource={onSelectSource} />
            {jobs.items.length > 0 && <Section title="Past imports" />}
          </Stack>
        }
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        icon={Undo02Icon}
        title="Undo this import?"
        message="What it added is removed. Anything you have since edited or annotated stays."
        confirmLabel="Undo import"
        onConfirm={confirmUndo}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
