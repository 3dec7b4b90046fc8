import type { Database } from '@/database/Database';
import type { PersonalCloud } from '@/services/CloudStorage';
import type { FileSystem } from '@/services/FileSystem';

import type { BackupLimits } from './backupFormat';

export interface BackupContext {
  database: Database;
  fileSystem: FileSystem;
  hashContent: PersonalCloud['hashContent'];
  limits: BackupLimits;
}
