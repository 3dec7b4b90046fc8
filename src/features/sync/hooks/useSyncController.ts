import type { Database } from '@/database/Database';
import { useDatabase } from '@/hooks/useDatabase';
import type { Services } from '@/services/Services';
import { useServices } from '@/services/useServices';

import { createSyncController, type SyncController } from '../syncController';

const controllersByDatabase = new WeakMap<Database, SyncController>();

/** One controller per database, so that runs never overlap, even after the app remounts. */
export function getSyncController(database: Database, services: Services): SyncController {
  const controller =
    controllersByDatabase.get(database) ?? createSyncController(database, services);
  controllersByDatabase.set(database, controller);
  return controller;
}

export function useSyncController(): SyncController {
  return getSyncController(useDatabase(), useServices());
}
