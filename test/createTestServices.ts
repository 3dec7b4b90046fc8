import { randomUUID } from 'node:crypto';

import type { PickedDocument } from '@/services/DocumentPicker';
import type { Services } from '@/services/Services';
import type { SharedFile } from '@/services/ShareSheet';

import { createFakeCamera } from './fakes/fakeCamera';
import { createFakePersonalCloud } from './fakes/fakeCloudStorage';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { createFakeHaptics } from './fakes/fakeHaptics';
import { createFakeLinks } from './fakes/fakeLinks';
import { createFakeLookupServices } from './fakes/fakeLookupServices';
import { createFakeNetworkMonitor } from './fakes/fakeNetworkMonitor';
import { createFakeRecommendationClient } from './fakes/fakeRecommendationClient';
import { createFakeTextRecognizer } from './fakes/fakeTextRecognizer';
import { createInMemoryConnection } from './fakes/inMemoryDatabase';
import { createInMemoryFileSystem, createInMemoryKeyValueStore } from './fakes/inMemoryStorage';
import { nodeEmbeddingModel } from './fakes/nodeEmbeddingModel';

export type TestServices = ReturnType<typeof createTestServices>;

/** Services on real SQLite. Pickers are cancelled unless a test mocks their result. */
export function createTestServices() {
  const connection = createInMemoryConnection();
  return {
    installId: randomUUID(),
    createUuid: () => randomUUID(),
    openSqlDatabase: jest.fn(async () => connection),
    openWebPage: jest.fn(async (_url: string) => {}),
    copyText: jest.fn(async (_text: string) => {}),
    keyValueStore: createInMemoryKeyValueStore(),
    fileSystem: createInMemoryFileSystem(),
    imagePicker: { pickImage: jest.fn(async (): Promise<string | null> => null) },
    imageResizer: {
      resizeToJpeg: jest.fn(async (uri: string) => Uint8Array.from(Buffer.from(uri))),
    },
    documentPicker: { pickDocument: jest.fn(async (): Promise<PickedDocument | null> => null) },
    shareSheet: {
      shareFile: jest.fn(async (_file: SharedFile) => {}),
      shareText: jest.fn(async (_text: string) => {}),
    },
    networkMonitor: createFakeNetworkMonitor(),
    screenReader: { isEnabled: jest.fn(async () => false), moveFocus: jest.fn() },
    nativeAppearance: { setColorScheme: jest.fn(), setWindowColor: jest.fn() },
    haptics: createFakeHaptics(),
    embeddingModel: nodeEmbeddingModel,
    recommendationClient: createFakeRecommendationClient(),
    textRecognizer: createFakeTextRecognizer(),
    camera: createFakeCamera(),
    ...createFakeLookupServices(),
    personalCloud: createFakePersonalCloud(),
    links: createFakeLinks(),
    viewCapturer: { capturePng: jest.fn(async () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47)) },
    DatePicker: FakeDatePicker,
    crashReporter: { reportError: jest.fn() },
  } satisfies Services;
}
