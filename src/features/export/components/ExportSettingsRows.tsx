import Book02Icon from '@hugeicons/core-free-icons/Book02Icon';
import FileExportIcon from '@hugeicons/core-free-icons/FileExportIcon';
import FileZipIcon from '@hugeicons/core-free-icons/FileZipIcon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import type { LibraryCounts } from '@/database/exportRepository';
import { formatRecordCounts } from '@/domain/formatting';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ExportRow } from './ExportRow';
import { exportAnnotationsCsv, exportBooksCsv } from '../csv/exportCsv';
import { useFileExport } from '../hooks/useFileExport';
import { exportLibraryMarkdown } from '../markdown/exportMarkdown';

/** The share sheet takes one file, so the reader chooses when both files have rows. */
export function ExportCsvSettingsRow(): ReactElement {
  const fileExport = useFileExport();
  const sheet = useDisclosure();
  const [{ book, note, quote }, setCounts] = useState<Partial<LibraryCounts>>({});
  const actions: SheetAction[] = [
    {
      icon: Book02Icon,
      title: 'Books',
      caption: formatRecordCounts({ book }),
      onPress: () => fileExport.run(exportBooksCsv),
    },
    {
      icon: QuoteDownIcon,
      title: 'Notes and quotes',
      caption: formatRecordCounts({ note, quote }),
      onPress: () => fileExport.run(exportAnnotationsCsv),
    },
  ];

  function startExport(counts: LibraryCounts): void {
    setCounts(counts);
    if (counts.note + counts.quote > 0) sheet.open();
    else fileExport.run(exportBooksCsv);
  }

  return (
    <>
      <ExportRow
        icon={FileExportIcon}
        title="Export CSV"
        fileExport={fileExport}
        onExport={startExport}
      />
      <ActionSheet
        title="Export CSV"
        actions={actions}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}

export function ExportMarkdownSettingsRow(): ReactElement {
  const fileExport = useFileExport();
  return (
    <ExportRow
      icon={FileZipIcon}
      title="Export Markdown"
      fileExport={fileExport}
      onExport={() => fileExport.run(exportLibraryMarkdown)}
    />
  );
}
