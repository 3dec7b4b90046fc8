import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/services/useServices';

import type { BackupContext } from '../backup/BackupContext';
import { BACKUP_LIMITS } from '../backup/backupFormat';

export function useBackupContext(): BackupContext {
  const database = useDatabase();
  const { fileSystem, personalCloud } = useServices();
  return { database, fileSystem, hashContent: personalCloud.hashContent, limits: BACKUP_LIMITS };
}
