import { Asset } from 'expo-asset';
import { createStore } from 'zustand';

import { createHttpCoverDownloader, createHttpLookupTier } from '@/platform/httpLookup';
import { createLazySqlReader } from '@/platform/lazySqlReader';
import type { LookupServices, LookupTier } from '@/services/LookupServices';
import type { SqlReader } from '@/services/SqlDatabase';
import type { ProviderName } from '@test/fakes/fakeProviderCatalog';

import { drawJpeg } from './canvasImageResizer';
import { openWasmSqlDatabase } from './wasmSqlDatabase';
import bookIndexAssetId from '../../assets/generated/book-index.db';

/** Option text by path segment on the server of startLookupProvider. */
export const PROVIDER_MODES = {
  normal: 'Answer',
  delay: 'Delay',
  timeout: 'Time out',
  fail: 'Fail (503)',
  malformed: 'Malformed reply',
};

export const providerModeStore = createStore<Record<ProviderName, keyof typeof PROVIDER_MODES>>(
  () => ({ tier2: 'normal', tier3: 'normal' }),
);

function createProvider(name: ProviderName): LookupTier {
  return {
    lookupIsbn(isbn13, signal) {
      const mode = providerModeStore.getState()[name];
      const baseUrl = `${process.env.EXPO_PUBLIC_DEV_LOOKUP_URL}/${name}/${mode}`;
      return createHttpLookupTier(baseUrl).lookupIsbn(isbn13, signal);
    },
  };
}

async function openBookIndex(): Promise<SqlReader> {
  const response = await fetch(Asset.fromModule(bookIndexAssetId).uri, { cache: 'no-cache' });
  return openWasmSqlDatabase(new Uint8Array(await response.arrayBuffer()));
}

/** The fake provider draws SVG because Node cannot rasterize text; the app accepts only bitmaps. */
async function rasterizeSvg(svg: BlobPart): Promise<Uint8Array> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  await image.decode();
  URL.revokeObjectURL(image.src);
  return drawJpeg(image.width, image.height, (context) => context.drawImage(image, 0, 0));
}

/** The app's own HTTP adapters, pointed at the fake provider. */
export function createDevLookupServices(): LookupServices {
  return {
    bookIndex: createLazySqlReader(openBookIndex),
    lookupProviders: [createProvider('tier2'), createProvider('tier3')],
    coverDownloader: {
      async downloadCover(url, signal) {
        const bytes = await createHttpCoverDownloader().downloadCover(url, signal);
        return bytes && rasterizeSvg(bytes.slice());
      },
    },
  };
}
