import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { CardListItem, getCardEdges } from '@/components/layout/CardListItem';
import { PickedFileCard } from '@/components/layout/PickedFileCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { SPACING } from '@/themes/tokens';

import type { ImportRequest } from '../../commit/commitImport';
import type { FileSelection } from '../../hooks/useFileSelection';
import type { ReadyPreview } from '../../hooks/useImportPreview';
import { SOURCE_DESCRIPTIONS } from '../../importMessages';
import type { PreviewBook } from '../../importPreview';
import { CountsCard } from '../CountsCard';
import { createIssueItems, IssueListItem, type IssueItem } from '../IssueListItem';
import { DateOrderQuestion } from './DateOrderQuestion';
import { PreviewBookRow } from './PreviewBookRow';
import { PreviewNotices } from './PreviewNotices';

type PreviewItem = IssueItem | { type: 'book'; previewBook: PreviewBook };

interface PreviewStepProps {
  preview: ReadyPreview;
  selection: FileSelection;
  onChangeFile: () => void;
  onImport: (request: ImportRequest) => void;
}

export function PreviewStep({
  preview,
  selection,
  onChangeFile,
  onImport,
}: PreviewStepProps): ReactElement {
  const { file, counts, books, issues, request } = preview;
  const [isIssueListChosen, setIsIssueListChosen] = useState(false);
  const hasBothLists = books.length > 0 && issues.length > 0;
  const showsIssues = hasBothLists ? isIssueListChosen : issues.length > 0;
  const items = useMemo(
    (): PreviewItem[] =>
      showsIssues
        ? createIssueItems(issues)
        : books.map((previewBook) => ({ type: 'book', previewBook })),
    [showsIssues, issues, books],
  );

  const header = (
    <Stack style={styles.header}>
      <PickedFileCard
        document={selection.document}
        description={SOURCE_DESCRIPTIONS[file.source].name}
        onChangeFile={onChangeFile}
      />
      {file.source !== selection.selectedSource && (
        <Notice
          message={`This looks like ${SOURCE_DESCRIPTIONS[file.source].fileKind}, so we’ll read it as one.`}
        />
      )}
      {file.ambiguousDate !== null && (
        <DateOrderQuestion
          ambiguousDate={file.ambiguousDate}
          selectedOrder={preview.dateOrder}
          onSelectOrder={preview.setDateOrder}
        />
      )}
      <CountsCard counts={counts} source={file.source} />
      <PreviewNotices preview={preview} />
      <Section
        title={showsIssues ? 'Skipped or changed' : 'Books in this file'}
        action={
          hasBothLists && (
            <Button
              variant="text"
              label={showsIssues ? 'Show books' : 'Show details'}
              onPress={() => setIsIssueListChosen(!showsIssues)}
            />
          )
        }
      />
    </Stack>
  );

  return (
    <Screen
      title="Import"
      isScrollable={false}
      footer={
        <Button label="Import" disabled={!request} onPress={() => request && onImport(request)} />
      }
    >
      <ScreenList
        data={items}
        getItemType={(item) => item.type}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        renderItem={({ item, index }) =>
          item.type === 'book' ? (
            <CardListItem {...getCardEdges(index, items.length)}>
              <PreviewBookRow
                previewBook={item.previewBook}
                onToggleRestore={preview.toggleRestore}
              />
            </CardListItem>
          ) : (
            <IssueListItem item={item} rowUnit={file.rowUnit} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
