import type { Database } from '@/database/Database';
import { useDatabase } from '@/hooks/useDatabase';
import type { Services } from '@/services/Services';
import { useServices } from '@/services/useServices';

import { createLookupWorker, type LookupWorker } from '../lookup/lookupWorker';

const workersByDatabase = new WeakMap<Database, LookupWorker>();

function getLookupWorker(database: Database, services: Services): LookupWorker {
  const worker = workersByDatabase.get(database) ?? createLookupWorker(database, services);
  workersByDatabase.set(database, worker);
  return worker;
}

/** Returns the one worker of the open database. */
export function useLookupWorker(): LookupWorker {
  return getLookupWorker(useDatabase(), useServices());
}
