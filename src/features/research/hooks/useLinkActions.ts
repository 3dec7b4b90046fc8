import ArrowDown02Icon from '@hugeicons/core-free-icons/ArrowDown02Icon';
import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';

import type { SheetAction } from '@/components/overlays/ActionSheet';
import { editRecord } from '@/database/writeRecords';
import type { ResearchLink } from '@/domain/records';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { MoveLink } from './useLinkOrder';

export interface ListedLink {
  link: ResearchLink;
  index: number;
  linkCount: number;
  onMove: MoveLink;
}

interface LinkActions {
  editLink: () => void;
  setEnabled: (enabled: boolean) => void;
  /** Offered both in the link's menu and as screen-reader actions. */
  menuActions: SheetAction[];
}

export function useLinkActions({ link, index, linkCount, onMove }: ListedLink): LinkActions {
  const navigation = useAppNavigation();
  const deleteLink = useUndoableDelete('researchLink', 'Link deleted');
  const setEnabled = useWriteAction((transaction, enabled: boolean) =>
    editRecord(transaction, 'researchLink', link.id, { enabled }),
  );

  function editLink(): void {
    navigation.navigate('ResearchLinkEditor', { linkId: link.id });
  }

  const menuActions = [
    { title: 'Edit', icon: PencilEdit02Icon, onPress: editLink },
    index > 0 && {
      title: 'Move up',
      icon: ArrowUp02Icon,
      trailing: null,
      onPress: () => onMove(index, index - 1),
    },
    index < linkCount - 1 && {
      title: 'Move down',
      icon: ArrowDown02Icon,
      trailing: null,
      onPress: () => onMove(index, index + 1),
    },
    {
      title: 'Delete',
      icon: Delete02Icon,
      trailing: null,
      isDestructive: true,
      onPress: () => deleteLink.run(link.id),
    },
  ].filter((action) => action !== false);

  return { editLink, setEnabled: setEnabled.run, menuActions };
}
