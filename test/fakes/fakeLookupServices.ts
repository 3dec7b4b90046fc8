import { findProviderBook, type ProviderName } from './fakeProviderCatalog';
import { seedBookIndex } from './seedBookIndex';

const FAKE_PROVIDER_ORIGIN = 'https://provider.example';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

function createFakeProvider(name: ProviderName) {
  return {
    lookupIsbn: jest.fn(async (isbn13: string, _signal: AbortSignal) =>
      findProviderBook(name, isbn13, FAKE_PROVIDER_ORIGIN),
    ),
  };
}

/** The three lookup tiers and the cover server, without a network. */
export function createFakeLookupServices() {
  return {
    bookIndex: seedBookIndex,
    lookupProviders: [createFakeProvider('tier2'), createFakeProvider('tier3')],
    coverDownloader: {
      downloadCover: jest.fn(
        async (_url: string, _signal: AbortSignal): Promise<Uint8Array | null> => JPEG_BYTES,
      ),
    },
  };
}
