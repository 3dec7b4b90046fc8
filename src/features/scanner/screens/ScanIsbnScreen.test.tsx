import { act, screen, waitFor } from '@testing-library/react-native';

import type { RecordContent } from '@/domain/records';
import type { CameraPermission } from '@/services/Camera';
import { buildBook } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { CAMERA_VIEW_TEST_ID, createFakeCamera } from '@test/fakes/fakeCamera';
import { seedRecords } from '@test/fakes/inMemoryDatabase';
import { SAMPLE_CODES } from '@test/fakes/sampleCodes';
import { fillField, pressButton, pressControl, renderApp } from '@test/renderApp';
import { listStoredBooks, suspendCalls } from '@test/scanning';

interface ScannerOptions {
  permission?: CameraPermission;
  records?: RecordContent[];
}

async function openScanner({ permission, records = [] }: ScannerOptions = {}) {
  const camera = createFakeCamera(permission);
  const app = await renderApp({ services: { ...createTestServices(), camera } });
  await pressButton('Scan');
  await seedRecords(app.database, records);
  await screen.findByRole('heading', { name: 'Scan ISBN' });
  return { ...app, camera, tier2: app.services.lookupProviders[0].lookupIsbn };
}

async function openBatchScanner(options?: ScannerOptions) {
  const scanner = await openScanner(options);
  await pressControl('switch', 'Keep scanning');
  return scanner;
}

describe('camera', () => {
  it('starts once the permission is granted', async () => {
    await openScanner({ permission: 'undetermined' });

    await pressButton('Continue');

    expect(await screen.findByTestId(CAMERA_VIEW_TEST_ID)).toBeOnTheScreen();
  });

  it.each(['denied', 'blocked'] as const)('offers Settings when %s', async (permission) => {
    const { camera } = await openScanner({ permission });

    await pressButton('Open Settings');

    expect(camera.openSettings).toHaveBeenCalled();
  });

  it('offers manual entry when blocked', async () => {
    await openScanner({ permission: 'blocked' });

    await pressButton('Manual entry');

    expect(await screen.findByRole('heading', { name: 'Add book' })).toBeOnTheScreen();
  });

  it('can be restarted after a failure', async () => {
    const { camera } = await openScanner();
    await camera.emitError(new Error('Camera in use'));

    await pressButton('Try again');

    expect(await screen.findByTestId(CAMERA_VIEW_TEST_ID)).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const { camera } = await openScanner();

    await pressControl('switch', 'Torch');

    expect(camera.isTorchOn()).toBe(true);
  });

  it('is off while another screen has the focus', async () => {
    const { camera } = await openBatchScanner();
    await camera.emitBarcode(SAMPLE_CODES.tier1);

    await pressButton('Middlemarch, George Eliot');

    await waitFor(() => expect(camera.isOn()).toBe(false));
  });
});

describe('a single scan', () => {
  it('rejects a barcode that is not a book', async () => {
    const { camera } = await openScanner();

    await camera.emitBarcode(SAMPLE_CODES.notIsbn);

    expect(screen.getByText('Not a valid ISBN')).toBeOnTheScreen();
  });

  it('opens the form with the ISBN alone when no tier knows it', async () => {
    const { camera } = await openScanner();

    await camera.emitBarcode(SAMPLE_CODES.unknown);

    expect(await screen.findByLabelText('ISBN')).toHaveDisplayValue(SAMPLE_CODES.unknown);
    expect(screen.getByLabelText('Title (required)')).toHaveDisplayValue('');
  });

  it('lets the reader retry a failed lookup from the form', async () => {
    const { camera, tier2 } = await openScanner();
    tier2.mockRejectedValueOnce(new Error('status 503'));
    await camera.emitBarcode(SAMPLE_CODES.tier2);

    await pressButton('Try again');

    expect(await screen.findByDisplayValue('The Glass Meridian')).toBeOnTheScreen();
  });

  it('does not open the form after the scanner was closed', async () => {
    const { camera, tier2 } = await openScanner();
    const resumeLookups = suspendCalls(tier2);
    await camera.emitBarcode(SAMPLE_CODES.tier2);

    await pressButton('Close');
    await act(async () => resumeLookups());

    expect(screen.getByText('No books yet')).toBeOnTheScreen();
  });

  it('opens a book that is already in the library', async () => {
    const { camera } = await openScanner({ records: [buildBook({ isbn13: SAMPLE_CODES.tier1 })] });

    await camera.emitBarcode(SAMPLE_CODES.tier1);

    expect(await screen.findByText('Already in your library')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'The Salt Road' })).toBeOnTheScreen();
  });

  it('stores the title from tier 1 with an offline scan', async () => {
    const { camera, services, database } = await openScanner();
    act(() => services.networkMonitor.setOnline(false));

    await camera.emitBarcode(SAMPLE_CODES.tier1);
    await screen.findByText('Saved while offline');

    expect(await listStoredBooks(database)).toMatchObject([
      { title: 'Middlemarch', status: 'pendingLookup', source: 'scan' },
    ]);
  });

  it('looks up a typed ISBN-10', async () => {
    await openScanner();
    await pressButton('Type the ISBN instead');

    await fillField('ISBN', '0-451-52917-0');
    await pressButton('Look up');

    expect(await screen.findByDisplayValue('Middlemarch')).toBeOnTheScreen();
  });

  it('rejects a typed ISBN that is incomplete', async () => {
    await openScanner();
    await pressButton('Type the ISBN instead');

    await fillField('ISBN', '978045');
    await pressButton('Look up');

    expect(screen.getByText('Not a valid ISBN')).toBeOnTheScreen();
  });
});

describe('Keep scanning', () => {
  it('adds each book without the form', async () => {
    const { camera, database } = await openBatchScanner();

    await camera.emitBarcode(SAMPLE_CODES.tier1);
    await camera.emitBarcode(SAMPLE_CODES.tier3);
    await screen.findByText('2 books added');

    expect(await listStoredBooks(database)).toMatchObject([
      { title: 'Middlemarch' },
      { title: 'A Winter Almanac' },
    ]);
  });

  it('makes one lookup and one haptic for a barcode held in view', async () => {
    const { camera, services, tier2 } = await openBatchScanner();

    await camera.emitBarcode(SAMPLE_CODES.tier2);
    await camera.emitBarcode(SAMPLE_CODES.tier2);

    expect(tier2).toHaveBeenCalledTimes(1);
    expect(services.haptics.signals).toEqual(['success']);
  });

  it('removes a book with Undo', async () => {
    const { camera, database } = await openBatchScanner();
    await camera.emitBarcode(SAMPLE_CODES.tier1);

    await pressButton('Undo adding Middlemarch');

    expect(await listStoredBooks(database)).toEqual([]);
  });

  it('does not send the ISBN of a book that is already in the library', async () => {
    const book = buildBook({ source: 'import', isbn13: SAMPLE_CODES.tier2 });
    const { camera, tier2 } = await openBatchScanner({ records: [book] });

    await camera.emitBarcode(SAMPLE_CODES.tier2);
    await screen.findByText('Already in your library');

    expect(tier2).not.toHaveBeenCalled();
  });

  it('does not add a book that the library has without an ISBN', async () => {
    const book = buildBook({ title: 'The Glass Meridian', authors: ['V. Ashdown'] });
    const { camera, database } = await openBatchScanner({ records: [book] });

    await camera.emitBarcode(SAMPLE_CODES.tier2);
    await screen.findByText('Already in your library');

    expect(await listStoredBooks(database)).toHaveLength(1);
  });

  it('asks for the title of a book that no tier knows', async () => {
    const { camera } = await openBatchScanner();
    await camera.emitBarcode(SAMPLE_CODES.unknown);

    await pressButton(/Tap to add its title/);

    expect(await screen.findByRole('heading', { name: 'Edit book' })).toBeOnTheScreen();
  });
});
