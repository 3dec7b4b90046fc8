import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { formatCount, formatList } from '@/domain/formatting';
import { FetchCoversCard } from '@/features/scanner/components/FetchCoversCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/themes/tokens';

import type { ImportResult } from '../commit/commitImport';
import { listAdditions } from '../importMessages';
import { CountsCard } from './CountsCard';
import { createIssueItems, IssueListItem } from './IssueListItem';
import type { ParsedFile } from '../parse/ParsedFile';

interface ResultStepProps {
  result: ImportResult;
  rowUnit: ParsedFile['rowUnit'];
  onImportAnother: () => void;
}

export function ResultStep({
  result: { job, errors },
  rowUnit,
  onImportAnother,
}: ResultStepProps): ReactElement {
  const navigation = useAppNavigation();
  const items = useMemo(() => createIssueItems(errors), [errors]);
  const additions = formatList(listAdditions(job));
  const title = additions ? 'Import finished' : 'Nothing new to add';
  const outcome = additions ? `Added ${additions}.` : 'Your library is unchanged.';
  const errorCount = formatCount(errors.length, 'entry', 'entries');
  const message = errors.length > 0 ? `${outcome} ${errorCount} could not be read.` : outcome;
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen
      title="Import"
      kind="form"
      isScrollable={false}
      footer={
        <Button label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Library' })} />
      }
    >
      <ScreenList
        data={items}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <IssueListItem item={item} rowUnit={rowUnit} />}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <EmptyState
              isCompact={errors.length > 0}
              illustration="fullShelf"
              title={title}
              message={message}
            />
            <CountsCard counts={job} source={job.sourceType} />
            <FetchCoversCard importJobId={job.id} />
            {errors.length > 0 && <Section title="Could not be imported" />}
          </Stack>
        }
        ListFooterComponent={
          <Button
            variant="text"
            label="Import another file"
            onPress={onImportAnother}
            style={styles.footer}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { marginTop: SPACING.sm },
});
