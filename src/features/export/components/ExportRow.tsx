import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import type { IconSource } from '@/components/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { countLibrary, type LibraryCounts } from '@/database/exportRepository';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDatabase } from '@/hooks/useDatabase';
import { showToast } from '@/stores/toasts';

import type { FileExport } from '../hooks/useFileExport';

interface ExportRowProps {
  icon: IconSource;
  title: string;
  fileExport: FileExport;
  /** Called on a press, unless the library is empty. */
  onExport: (counts: LibraryCounts) => void;
}

/** A row of Settings that starts an export and shows its progress. */
export function ExportRow({ icon, title, fileExport, onExport }: ExportRowProps): ReactElement {
  const database = useDatabase();
  const startAction = useAction(async () => {
    const counts = await countLibrary(database);
    if (counts.book > 0) onExport(counts);
    else showToast({ message: 'Nothing to export yet. Add a book first.', tone: 'info' });
  }, 'Your library could not be read. Try again.');
  useAnnouncement(fileExport.isRunning ? 'Preparing your file' : null);

  if (!fileExport.isRunning) return <ListRow icon={icon} title={title} onPress={startAction.run} />;
  return (
    <ListRow
      icon={icon}
      title={title}
      caption={`Preparing · ${Math.round(fileExport.progress * 100)}%`}
      trailing={
        <Button
          variant="text"
          label="Cancel"
          accessibilityLabel="Cancel export"
          onPress={fileExport.cancel}
        />
      }
    />
  );
}
