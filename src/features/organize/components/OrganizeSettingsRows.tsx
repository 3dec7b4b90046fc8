import GitMergeIcon from '@hugeicons/core-free-icons/GitMergeIcon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function LabelsSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Tag01Icon}
      title="Tags and themes"
      caption="Rename, merge or remove"
      onPress={() => navigation.navigate('Labels')}
    />
  );
}

export function DuplicateBooksSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={GitMergeIcon}
      title="Duplicate books"
      caption="Find and merge two editions"
      onPress={() => navigation.navigate('DuplicateBooks')}
    />
  );
}
