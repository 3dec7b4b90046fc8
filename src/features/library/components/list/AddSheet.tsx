import BarcodeScanIcon from '@hugeicons/core-free-icons/BarcodeScanIcon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import type { OverlayProps } from '@/components/overlays/Overlay';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function AddSheet({ isOpen, onClose }: OverlayProps): ReactElement {
  const navigation = useAppNavigation();
  const actions: SheetAction[] = [
    {
      icon: BarcodeScanIcon,
      title: 'Scan ISBN',
      caption: 'Point the camera at the barcode',
      onPress: () => navigation.navigate('ScanIsbn'),
    },
    {
      icon: PencilEdit02Icon,
      title: 'Manual',
      caption: 'Type in a title and author',
      onPress: () => navigation.navigate('BookForm', {}),
    },
    {
      icon: FileImportIcon,
      title: 'Import',
      caption: 'From Kindle, Goodreads and others',
      onPress: () => navigation.navigate('Import'),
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
