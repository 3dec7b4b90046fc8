import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SearchField } from '@/components/fields/SearchField';
import { Icon } from '@/components/Icon';
import { CardListItem, getCardEdges } from '@/components/layout/CardListItem';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import type { LabelUsage } from '@/database/organizeRepository';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ScreenProps } from '@/navigation/routes';

import { describeLabelUsage, LabelMenu } from '../components/LabelMenu';
import { UpdateProgress } from '../components/UpdateProgress';
import { useLabelManager } from '../hooks/useLabelManager';

const KIND_OPTIONS = [
  { value: 'tag', label: 'Tags' },
  { value: 'theme', label: 'Themes' },
] as const;

export function LabelsScreen({ navigation }: ScreenProps<'Labels'>): ReactElement {
  const manager = useLabelManager();
  const { kind, labels, matchingLabels } = manager;
  const menu = useDisclosure();
  const [menuLabel, setMenuLabel] = useState<LabelUsage | null>(null);

  function openMenu(label: LabelUsage): void {
    setMenuLabel(label);
    menu.open();
  }

  const toolbar = (
    <>
      <SearchField
        label={`Find a ${kind}`}
        placeholder={`Find a ${kind}`}
        value={manager.searchText}
        onChangeText={manager.setSearchText}
      />
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={manager.setKind} />
    </>
  );

  return (
    <Screen
      title="Tags and themes"
      toolbar={toolbar}
      isScrollable={false}
      footer={manager.isSaving && <UpdateProgress subject={`your ${kind}s`} />}
    >
      <ScreenList
        data={matchingLabels}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={null}
        renderItem={({ item: label, index }) => (
          <CardListItem {...getCardEdges(index, matchingLabels.length)}>
            <ListRow
              title={label.name}
              caption={describeLabelUsage(label)}
              trailing={<Icon source={MoreHorizontalIcon} color="onSurfaceVariant" />}
              disabled={manager.isSaving}
              onPress={() => openMenu(label)}
            />
          </CardListItem>
        )}
        ListEmptyComponent={
          <QueryFallback query={manager.query}>
            {labels.length > 0 ? (
              <EmptyState
                illustration="search"
                title="No matches"
                message="Try another spelling."
              />
            ) : (
              <EmptyState
                illustration="shelf"
                title={`No ${kind}s yet`}
                message={`Edit a book, or select several, to add ${kind}s.`}
              >
                <Button
                  variant="outlined"
                  label="Go to your library"
                  onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
                />
              </EmptyState>
            )}
          </QueryFallback>
        }
      />
      {menuLabel && <LabelMenu label={menuLabel} manager={manager} menu={menu} />}
    </Screen>
  );
}
