import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Row } from '@/components/layout/Stack';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/themes/tokens';

import { DeletedEntryCard } from '../components/DeletedEntryCard';
import { DeletedEntrySheet } from '../components/DeletedEntrySheet';
import { formatRecordKey, type DeletedEntry } from '../deleted/deletedEntries';
import { describeEntry } from '../deleted/describeEntry';
import { useRecentlyDeleted } from '../hooks/useRecentlyDeleted';

const PREVIEW_LINE_COUNT = 3;

function formatEntryLabel(entry: DeletedEntry): string {
  const { text, details, noun, reason } = describeEntry(entry);
  return [text, details, noun, reason].filter(Boolean).join(', ');
}

export function RecentlyDeletedScreen(): ReactElement {
  const navigation = useAppNavigation();
  const model = useRecentlyDeleted();
  const { entries, selectedEntry } = model;

  const listHeader = (
    <Row gap="lg" style={styles.listHeader}>
      <Text variant="caption" color="onSurfaceVariant" style={styles.explanation}>
        Kept until you delete them
      </Text>
      <Button
        variant="text"
        label="Delete all"
        isBusy={model.confirmPurge.isRunning}
        onPress={model.requestPurgeAll.run}
      />
    </Row>
  );

  return (
    <Screen title="Recently deleted" isScrollable={entries.items.length === 0}>
      {entries.items.length === 0 ? (
        <QueryFallback query={entries}>
          <EmptyState
            illustration="page"
            title="Nothing deleted"
            message="Deleted books, notes and quotes wait here in case you want them."
          >
            <Button variant="outlined" label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        </QueryFallback>
      ) : (
        <ScreenList
          data={entries.items}
          keyExtractor={({ record }) => formatRecordKey(record)}
          getItemType={({ record }) => record.type}
          onEndReached={entries.loadNextPage}
          ListHeaderComponent={listHeader}
          renderItem={({ item }) => (
            <Touchable label={formatEntryLabel(item)} onPress={() => model.selectEntry(item)}>
              <DeletedEntryCard entry={item} numberOfLines={PREVIEW_LINE_COUNT} />
            </Touchable>
          )}
        />
      )}
      {selectedEntry && (
        <DeletedEntrySheet
          entry={selectedEntry}
          isOpen={model.entrySheet.isOpen}
          onClose={model.entrySheet.close}
          onRestore={model.restore.run}
          onPurge={model.requestPurge}
        />
      )}
      <ConfirmDialog
        icon={Delete02Icon}
        title="Delete forever?"
        message={model.purgeMessage}
        confirmLabel="Delete"
        onConfirm={model.confirmPurge.run}
        isOpen={model.purgeDialog.isOpen}
        onClose={model.purgeDialog.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: SPACING.xs },
  explanation: { flex: 1, paddingVertical: SPACING.sm },
});
