import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBook, buildNote } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { createFakeCloudStorage, createFakePersonalCloud } from '@test/fakes/fakeCloudStorage';
import { pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';

const book = buildBook();

async function openSettings(personalCloud = createFakePersonalCloud()) {
  const records = [book, buildNote({ bookId: book.id, text: 'x'.repeat(84_000) })];
  const { services } = await renderApp({
    records,
    services: { ...createTestServices(), personalCloud },
  });
  await pressTab('Settings');
  return services;
}

function createAndroidCloud(maxByteCount = 1_000_000) {
  return createFakePersonalCloud(
    createFakeCloudStorage({ kind: 'autoBackup', maxByteCount }),
    createFakeCloudStorage({ kind: 'directory' }),
  );
}

it('shows the time of the last sync after Sync now', async () => {
  await openSettings();

  await pressButton(/^Sync now/);

  expect(await screen.findByText('Last synced just now')).toBeOnTheScreen();
});

it.each([
  ['signedOut', /signed out of iCloud/],
  ['storageFull', /storage is full/],
  ['newerFormat', /newer version of Endleaf/],
  ['failedWrites', '2 changes waiting'],
] as const)('on the fault %s shows %s', async (fault, expectedText) => {
  const personalCloud = createFakePersonalCloud();
  personalCloud.defaultStorage.setFault(fault);
  await openSettings(personalCloud);

  await pressButton(/^Sync now/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says when the phone is offline', async () => {
  const { networkMonitor } = await openSettings();

  await act(async () => networkMonitor.setOnline(false));

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
});

it('shows the pending count outside a disabled control while offline', async () => {
  const personalCloud = createFakePersonalCloud();
  personalCloud.defaultStorage.setFault('failedWrites');
  const { networkMonitor } = await openSettings(personalCloud);

  await act(async () => networkMonitor.setOnline(false));

  expect(await screen.findByText('2 changes waiting')).toBeEnabled();
});

describe('with Auto Backup', () => {
  it('never says "sync"', async () => {
    await openSettings(createAndroidCloud());

    await pressButton(/^Update backup now/);

    await screen.findByText('Prepared just now');
    expect(screen.queryByText(/sync/i)).toBeNull();
  });

  it('asks for a folder when the backup is nearly full', async () => {
    await openSettings(createAndroidCloud(100_000));

    await pressButton(/^Update backup now/);

    expect(await screen.findByText(/nearly full.*Choose a folder/)).toBeOnTheScreen();
  });

  it('empties the backup when the reader confirms switching it off', async () => {
    const { personalCloud } = await openSettings(createAndroidCloud());
    await screen.findByText('Prepared just now');

    await pressControl('switch', 'Google backup');
    await pressButton('Turn off');

    await waitFor(async () => expect(await personalCloud.defaultStorage.listFiles()).toEqual([]));
  });

  it('changes to the folder that the reader picks', async () => {
    await openSettings(createAndroidCloud());

    await pressButton(/^Choose a folder instead/);
    await pressControl('radio', /^A folder you choose/);

    expect(await screen.findByRole('button', { name: 'Folder, Endleaf' })).toBeOnTheScreen();
  });
});
