import type { Database } from '@/database/Database';
import { openDatabase } from '@/database/openDatabase';
import type { Services } from '@/services/Services';

const databasesByServices = new WeakMap<Services, Database>();

/** Opens the database once, so that it keeps one mutex when the app remounts after an error. */
export async function openAppDatabase(services: Services): Promise<Database> {
  const database =
    databasesByServices.get(services) ??
    (await openDatabase(await services.openSqlDatabase(), {
      installId: services.installId,
      locale: new Intl.Collator().resolvedOptions().locale,
      getNow: () => Date.now(),
      createUuid: services.createUuid,
    }));
  databasesByServices.set(services, database);
  return database;
}
