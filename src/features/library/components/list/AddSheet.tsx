import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import type { OverlayProps } from '@/components/overlays/Overlay';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function AddSheet({ isOpen, onClose }: OverlayProps): ReactElement {
  const navigation = useAppNavigation();
  const actions: SheetAction[] = [
    {
      icon: PencilEdit02Icon,
      title: 'Manual',
      caption: 'Type in a title and author',
      onPress: () => navigation.navigate('BookForm', {}),
    },
    {
      icon: Camera01Icon,
      title: 'Scan quote',
      caption: 'Photograph a printed page',
      onPress: () => navigation.navigate('QuoteBookPicker'),
    },
  ];
  return (
    <ActionSheet title="Add to your library" actions={actions} isOpen={isOpen} onClose={onClose} />
  );
}
