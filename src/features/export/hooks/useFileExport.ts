import type { LongTask } from '@/domain/longTask';
import { useDatabase } from '@/hooks/useDatabase';
import { useLongAction, type LongAction } from '@/hooks/useLongAction';
import type { SharedFile } from '@/services/ShareSheet';
import type { SqlReader } from '@/services/SqlDatabase';
import { useServices } from '@/services/useServices';

export type FileExporter = (reader: SqlReader, task: LongTask) => Promise<SharedFile>;
export type FileExport = LongAction<[FileExporter]>;

/** An action that creates a file and offers it in the share sheet. */
export function useFileExport(): FileExport {
  const database = useDatabase();
  const { shareSheet } = useServices();
  return useLongAction(
    async (task, exportFile: FileExporter) =>
      shareSheet.shareFile(await exportFile(database, task)),
    {
      failureMessage:
        'The file could not be made. Check that your phone has free space, and try again.',
      cancellationMessage: 'Export cancelled.',
    },
  );
}
