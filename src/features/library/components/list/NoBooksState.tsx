import BarcodeScanIcon from '@hugeicons/core-free-icons/BarcodeScanIcon';
import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useLayout } from '@/themes/layout';

export function NoBooksState(): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText, isNarrow } = useLayout();
  return (
    <EmptyState
      isCompact={isNarrow || isLargeText}
      illustration="shelf"
      title="No books yet"
      message="Add a book, then keep the notes and quotes you want to remember."
    >
      <Button icon={BarcodeScanIcon} label="Scan" onPress={() => navigation.navigate('ScanIsbn')} />
      <Button
        variant="outlined"
        icon={PencilEdit02Icon}
        label="Add manually"
        onPress={() => navigation.navigate('BookForm', {})}
      />
      <Button
        variant="outlined"
        icon={FileImportIcon}
        label="Import"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
