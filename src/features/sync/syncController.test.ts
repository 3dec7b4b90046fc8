import { countPendingChanges } from '@/database/pendingChangeRepository';
import { getRecord } from '@/database/readRecords';
import { openAppDatabase } from '@/features/startup/openAppDatabase';
import { buildBook } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { createFakeCloudStorage, createFakePersonalCloud } from '@test/fakes/fakeCloudStorage';
import { seedRecords } from '@test/fakes/inMemoryDatabase';
import { readCloudText } from '@test/sync/TestDevice';

import { createSyncController } from './syncController';

const book = buildBook();
const directory = { uri: 'content://fake/tree', name: 'Endleaf' };

async function createPhone(personalCloud = createFakePersonalCloud(), records = [book]) {
  const services = { ...createTestServices(), personalCloud };
  const database = await openAppDatabase(services);
  await seedRecords(database, records);
  const controller = createSyncController(database, services);
  return { services, database, controller, storage: personalCloud.defaultStorage };
}

async function createBackedUpAndroidPhone() {
  const directoryStorage = createFakeCloudStorage({ kind: 'directory' });
  const backup = createFakeCloudStorage({ kind: 'autoBackup' });
  const phone = await createPhone(createFakePersonalCloud(backup, directoryStorage));
  await phone.controller.requestSync();
  return { ...phone, directoryStorage };
}

it('joins requests that arrive together into one run', async () => {
  const { controller, storage } = await createPhone();
  const listFiles = jest.spyOn(storage, 'listFiles');

  await Promise.all([controller.requestSync(), controller.requestSync()]);

  expect(listFiles).toHaveBeenCalledTimes(1);
});

it('writes nothing after the reader switches sync off during a run', async () => {
  const { controller, storage } = await createPhone();
  jest.spyOn(storage, 'listFiles').mockImplementationOnce(async () => {
    void controller.changeSettings({ enabled: false });
    return [];
  });

  await controller.requestSync();
  await controller.requestSync();

  expect(await storage.listFiles()).toEqual([]);
});

it('leaves changes pending while offline', async () => {
  const { controller, database, services } = await createPhone();
  services.networkMonitor.setOnline(false);

  await controller.requestSync();

  expect(await countPendingChanges(database)).toBe(1);
});

it('sends no crash report for a failure of the storage', async () => {
  const { controller, storage, services } = await createPhone();
  storage.setFault('storageFull');

  await controller.requestSync();

  expect(services.crashReporter.reportError).not.toHaveBeenCalled();
});

describe('on Android', () => {
  it('writes the whole library again when the backup is switched back on', async () => {
    const { controller, storage } = await createBackedUpAndroidPhone();
    await controller.changeSettings({ enabled: false });

    await controller.changeSettings({ enabled: true });

    expect(await readCloudText(storage)).toContain(book.title);
  });

  it('reads a restored backup before emptying it', async () => {
    const oldPhone = await createBackedUpAndroidPhone();
    const { controller, database } = await createPhone(oldPhone.services.personalCloud, []);

    await controller.changeSettings({ enabled: false });

    expect(await getRecord(database, 'book', book.id)).not.toBeNull();
  });

  it('keeps a restored file that it could not read', async () => {
    const oldPhone = await createBackedUpAndroidPhone();
    const { controller, storage } = await createPhone(oldPhone.services.personalCloud, []);
    jest.spyOn(storage, 'readFile').mockResolvedValueOnce(null);

    await controller.changeSettings({ enabled: false });

    expect(await storage.listFiles()).toHaveLength(1);
  });

  it('moves the library from the backup to a picked directory', async () => {
    const { controller, storage, directoryStorage } = await createBackedUpAndroidPhone();

    await controller.changeSettings({ directory });

    expect(await readCloudText(directoryStorage)).toContain(book.title);
    expect(await storage.listFiles()).toEqual([]);
  });

  it('keeps the backup while the picked directory cannot be written', async () => {
    const { controller, storage, directoryStorage } = await createBackedUpAndroidPhone();
    directoryStorage.setFault('failedWrites');

    await controller.changeSettings({ directory });

    expect(await readCloudText(storage)).toContain(book.title);
  });
});
