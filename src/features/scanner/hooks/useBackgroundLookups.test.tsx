import { screen, waitFor } from '@testing-library/react-native';

import { buildBook } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { seedRecords } from '@test/fakes/inMemoryDatabase';
import { SAMPLE_CODES } from '@test/fakes/sampleCodes';
import { pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';
import { buildPendingBook } from '@test/scanning';

const IMPORTED_BOOK = buildBook({ source: 'import', isbn13: SAMPLE_CODES.tier2 });

function createOfflineServices() {
  const services = createTestServices();
  services.networkMonitor.setOnline(false);
  return services;
}

describe('pending books', () => {
  it('are looked up at launch', async () => {
    await renderApp({ records: [buildPendingBook(SAMPLE_CODES.tier2)] });

    expect(await screen.findByRole('button', { name: /^The Glass Meridian/ })).toBeOnTheScreen();
  });

  it('ask for a title when no tier knows them', async () => {
    await renderApp({ records: [buildPendingBook(SAMPLE_CODES.unknown)] });

    await pressButton('Add title');

    expect(await screen.findByLabelText('ISBN')).toHaveDisplayValue(SAMPLE_CODES.unknown);
  });

  it('ask for a title while offline in a build without a provider', async () => {
    const services = { ...createOfflineServices(), lookupProviders: [] };
    await renderApp({ services, records: [buildPendingBook(SAMPLE_CODES.unknown)] });

    await pressButton(/^ISBN/);

    expect(await screen.findByText('This book needs a title')).toBeOnTheScreen();
  });

  it('can be retried from Book detail after a failure', async () => {
    const services = createTestServices();
    services.lookupProviders[0].lookupIsbn.mockRejectedValueOnce(new Error('status 503'));
    await renderApp({ services, records: [buildPendingBook(SAMPLE_CODES.tier2)] });
    await pressButton(/^ISBN/);

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'The Glass Meridian' })).toBeOnTheScreen();
  });
});

describe('missing covers', () => {
  it('are fetched once the reader agrees', async () => {
    await renderApp({ records: [IMPORTED_BOOK] });
    await pressTab('Settings');

    await pressButton('Fetch covers');

    expect(await screen.findByText('Covers fetched.')).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const { services } = await renderApp({ records: [IMPORTED_BOOK] });
    services.coverDownloader.downloadCover.mockRejectedValueOnce(new Error('status 503'));
    await pressTab('Settings');
    await pressButton('Fetch covers');

    await pressButton('Try again');

    expect(await screen.findByText('Covers fetched.')).toBeOnTheScreen();
  });

  it('that have a URL leave the queue with Stop', async () => {
    const book = buildBook({ coverUri: 'https://provider.example/cover' });
    await renderApp({ services: createOfflineServices(), records: [book] });
    await pressTab('Settings');

    await pressButton('Stop fetching covers');

    expect(await screen.findByText('Fetch covers for 1 book?')).toBeOnTheScreen();
  });

  it('leave the queue when Always fetch covers is turned off', async () => {
    await renderApp({ services: createOfflineServices(), records: [IMPORTED_BOOK] });
    await pressTab('Settings');
    await pressControl('switch', 'Always fetch covers');
    await screen.findByText('Covers need a connection');

    await pressControl('switch', 'Always fetch covers');

    expect(await screen.findByText('Fetch covers for 1 book?')).toBeOnTheScreen();
  });

  it('are fetched for later books with Always fetch covers', async () => {
    const { services, database } = await renderApp();
    await pressTab('Settings');
    await pressControl('switch', 'Always fetch covers');

    await seedRecords(database, [IMPORTED_BOOK]);

    await waitFor(() => expect(services.coverDownloader.downloadCover).toHaveBeenCalled());
  });
});
