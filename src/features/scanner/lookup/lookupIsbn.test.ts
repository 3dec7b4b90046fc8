import { bookMetaSchema } from '@/domain/bookMeta';
import { LOOKUP_TIMEOUT_MS } from '@/services/LookupServices';
import { createFakeLookupServices } from '@test/fakes/fakeLookupServices';
import { createFakeNetworkMonitor } from '@test/fakes/fakeNetworkMonitor';
import { SAMPLE_CODES } from '@test/fakes/sampleCodes';
import { suspendCalls } from '@test/scanning';

import { lookupIsbn } from './lookupIsbn';

function createTiers() {
  const services = { ...createFakeLookupServices(), networkMonitor: createFakeNetworkMonitor() };
  const [tier2, tier3] = services.lookupProviders.map((provider) => provider.lookupIsbn);
  return { services, tier2, tier3 };
}

beforeEach(() => jest.useFakeTimers());

describe('lookupIsbn', () => {
  it.each([
    [SAMPLE_CODES.tier1, 0, 'Middlemarch'],
    [SAMPLE_CODES.tier2, 1, 'The Glass Meridian'],
    [SAMPLE_CODES.tier3, 2, 'A Winter Almanac'],
  ])('finds %s at tierIndex %i', async (isbn13, tierIndex, title) => {
    const result = await lookupIsbn(createTiers().services, isbn13);

    expect(result).toMatchObject({ kind: 'found', tierIndex, meta: { title } });
  });

  it('asks no tier after the first result with a title', async () => {
    const { services, tier3 } = createTiers();

    await lookupIsbn(services, SAMPLE_CODES.tier2);

    expect(tier3).not.toHaveBeenCalled();
  });

  it('skips a result without a title', async () => {
    const { services, tier2 } = createTiers();
    tier2.mockResolvedValue(bookMetaSchema.parse({ title: ' ' }));

    expect(await lookupIsbn(services, SAMPLE_CODES.tier3)).toMatchObject({ tierIndex: 2 });
  });

  it('skips a tier that fails', async () => {
    const { services, tier2 } = createTiers();
    tier2.mockRejectedValue(new Error('status 503'));

    expect(await lookupIsbn(services, SAMPLE_CODES.tier3)).toMatchObject({ tierIndex: 2 });
  });

  it('returns notFound when every tier answers without the book', async () => {
    const result = await lookupIsbn(createTiers().services, SAMPLE_CODES.unknown);

    expect(result).toEqual({ kind: 'notFound' });
  });

  it('aborts a request at LOOKUP_TIMEOUT_MS and not before', async () => {
    const { services, tier2 } = createTiers();
    suspendCalls(tier2);
    void lookupIsbn(services, SAMPLE_CODES.tier2);

    await jest.advanceTimersByTimeAsync(LOOKUP_TIMEOUT_MS - 1);
    const [, signal] = tier2.mock.calls[0];
    expect(signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(signal.aborted).toBe(true);
  });

  it('returns failed when every provider exceeds LOOKUP_TIMEOUT_MS', async () => {
    const { services, tier2, tier3 } = createTiers();
    suspendCalls(tier2);
    suspendCalls(tier3);

    const result = lookupIsbn(services, SAMPLE_CODES.tier2);
    await jest.advanceTimersByTimeAsync(2 * LOOKUP_TIMEOUT_MS);

    expect(await result).toEqual({ kind: 'failed' });
  });

  it('returns failed without a request while offline', async () => {
    const { services, tier2 } = createTiers();
    services.networkMonitor.setOnline(false);

    expect(await lookupIsbn(services, SAMPLE_CODES.tier2)).toEqual({ kind: 'failed' });
    expect(tier2).not.toHaveBeenCalled();
  });
});
