import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardListItem, getCardEdges, type CardEdges } from '@/components/layout/CardListItem';
import { ListRow } from '@/components/layout/ListRow';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/themes/tokens';

import {
  groupIssues,
  ISSUE_DESCRIPTIONS,
  type ImportIssue,
  type IssueReason,
} from '../importIssues';
import { describeIssue, describeIssueCount } from '../importMessages';
import type { ParsedFile } from '../parse/ParsedFile';

export type IssueItem =
  | { type: 'heading'; reason: IssueReason; issueCount: number; isFirst: boolean }
  | { type: 'issue'; issue: ImportIssue; edges: CardEdges };

/** Flattens `issues` into a heading for each reason, followed by its rows. */
export function createIssueItems(issues: readonly ImportIssue[]): IssueItem[] {
  return groupIssues(issues).flatMap(([reason, group], groupIndex): IssueItem[] => [
    { type: 'heading', reason, issueCount: group.length, isFirst: groupIndex === 0 },
    ...group.map((issue, index): IssueItem => ({
      type: 'issue',
      issue,
      edges: getCardEdges(index, group.length),
    })),
  ]);
}

interface IssueListItemProps {
  item: IssueItem;
  rowUnit: ParsedFile['rowUnit'];
}

export function IssueListItem({ item, rowUnit }: IssueListItemProps): ReactElement {
  if (item.type === 'issue') {
    return (
      <CardListItem {...item.edges}>
        <ListRow
          title={item.issue.subject}
          caption={describeIssue(item.issue, rowUnit)}
          numberOfLines={2}
        />
      </CardListItem>
    );
  }
  return (
    <Stack gap="xs" style={[styles.heading, !item.isFirst && styles.laterHeading]}>
      <Text role="heading" variant="bodyStrong">
        {describeIssueCount(item.reason, item.issueCount)}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {ISSUE_DESCRIPTIONS[item.reason].explanation}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.md },
  laterHeading: { paddingTop: SPACING.xl },
});
