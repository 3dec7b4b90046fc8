import FileExportIcon from '@hugeicons/core-free-icons/FileExportIcon';

import type { SheetAction } from '@/components/overlays/ActionSheet';

import { useFileExport } from './useFileExport';
import { exportBookMarkdown } from '../markdown/exportMarkdown';

/** The row of the Book detail menu that shares the book as Markdown. */
export function useExportBookAction(bookId: string): SheetAction {
  const fileExport = useFileExport();
  return {
    icon: FileExportIcon,
    title: 'Export as Markdown',
    onPress: () => fileExport.run((reader) => exportBookMarkdown(reader, bookId)),
  };
}
