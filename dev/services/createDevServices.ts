import { createViewShotCapturer } from '@/platform/viewShotCapturer';
import type { Services } from '@/services/Services';
import { createFakeHaptics } from '@test/fakes/fakeHaptics';
import type { FakeLinks } from '@test/fakes/fakeLinks';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from '@test/fakes/fakeNetworkMonitor';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserEmbeddingModel } from './browserEmbeddingModel';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserDocumentPicker, createBrowserImagePicker } from './browserPickers';
import { createBrowserShareSheet } from './browserShareSheet';
import { createCanvasImageResizer } from './canvasImageResizer';
import { createDeviceKeyValueStore, loadInstallId } from './deviceStorage';
import { createDevLinks } from './devLinks';
import { createDevLookupServices } from './devLookupServices';
import { createDevPersonalCloud, type DevPersonalCloud } from './devPersonalCloud';
import { devRecommendationClient } from './devRecommendationClient';
import { createTesseractTextRecognizer } from './tesseractTextRecognizer';
import { openWasmSqlDatabase } from './wasmSqlDatabase';
import { devCamera } from '../camera/devCamera';

/** Services, with the controls that the dev panel operates. */
export interface DevServices extends Services {
  links: FakeLinks;
  networkMonitor: FakeNetworkMonitor;
  personalCloud: DevPersonalCloud;
}

export async function createDevServices(): Promise<DevServices> {
  const keyValueStore = createDeviceKeyValueStore();
  const networkMonitor = createFakeNetworkMonitor();
  return {
    installId: loadInstallId(keyValueStore),
    createUuid: () => crypto.randomUUID(),
    openSqlDatabase: () => openWasmSqlDatabase(),
    openWebPage: async (url) => {
      window.open(url, '_blank', 'noopener');
    },
    copyText: (text) => navigator.clipboard.writeText(text),
    keyValueStore,
    fileSystem: await createBrowserFileSystem(),
    imagePicker: createBrowserImagePicker(),
    imageResizer: createCanvasImageResizer(),
    documentPicker: createBrowserDocumentPicker(),
    shareSheet: createBrowserShareSheet(),
    networkMonitor,
    // A page cannot detect a screen reader, and the browser's Modal moves the focus itself.
    screenReader: { isEnabled: async () => false, moveFocus: () => {} },
    nativeAppearance: { setColorScheme: () => {}, setWindowColor: () => {} },
    haptics: createFakeHaptics(),
    embeddingModel: createBrowserEmbeddingModel(),
    recommendationClient: devRecommendationClient,
    textRecognizer: createTesseractTextRecognizer(),
    camera: devCamera,
    ...createDevLookupServices(),
    personalCloud: createDevPersonalCloud(),
    links: createDevLinks(),
    viewCapturer: createViewShotCapturer(),
    DatePicker: BrowserDatePicker,
    crashReporter: { reportError: (error) => console.warn(error) },
  };
}
