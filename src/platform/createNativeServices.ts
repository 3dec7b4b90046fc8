import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';

import { readConfiguration } from '@/services/configuration';
import type { Services } from '@/services/Services';

import { createExpoBookIndex } from './expoBookIndex';
import { createExpoCamera } from './expoCamera';
import { createExpoDocumentPicker } from './expoDocumentPicker';
import { createExpoFileSystem } from './expoFileSystem';
import { createExpoHaptics } from './expoHaptics';
import { createExpoImagePicker, createExpoImageResizer } from './expoImages';
import { createExpoLinks } from './expoLinks';
import { createExpoShareSheet } from './expoShareSheet';
import { openExpoSqlDatabase } from './expoSqlDatabase';
import { createHttpCoverDownloader, createHttpLookupTier } from './httpLookup';
import { createHttpRecommendationClient } from './httpRecommendationClient';
import { loadInstallId } from './installId';
import { createMlKitTextRecognizer } from './mlKitTextRecognizer';
import { createMmkvKeyValueStore } from './mmkvKeyValueStore';
import { createNativeAppearance } from './nativeAppearance';
import { NativeDatePicker } from './NativeDatePicker';
import { createNativePersonalCloud } from './nativePersonalCloud';
import { createNativeScreenReader } from './nativeScreenReader';
import { createNetInfoMonitor } from './netInfoMonitor';
import { createSentryCrashReporter } from './sentryCrashReporter';
import { createTfliteEmbeddingModel } from './tfliteEmbeddingModel';
import { createViewShotCapturer } from './viewShotCapturer';

export function createNativeServices(): Services {
  const { lookupUrls, recommendationsUrl, sentryDsn, shareBaseUrl } = readConfiguration();
  return {
    // First, so that it can report a failure in any adapter below.
    crashReporter: createSentryCrashReporter(sentryDsn),
    installId: loadInstallId(),
    createUuid: randomUUID,
    openSqlDatabase: () => openExpoSqlDatabase('endleaf.db'),
    openWebPage: async (url) => {
      await openBrowserAsync(url);
    },
    copyText: async (text) => {
      await setStringAsync(text);
    },
    keyValueStore: createMmkvKeyValueStore(),
    fileSystem: createExpoFileSystem(),
    imagePicker: createExpoImagePicker(),
    imageResizer: createExpoImageResizer(),
    documentPicker: createExpoDocumentPicker(),
    shareSheet: createExpoShareSheet(),
    networkMonitor: createNetInfoMonitor(),
    DatePicker: NativeDatePicker,
    screenReader: createNativeScreenReader(),
    nativeAppearance: createNativeAppearance(),
    haptics: createExpoHaptics(),
    embeddingModel: createTfliteEmbeddingModel(),
    recommendationClient:
      recommendationsUrl === null ? null : createHttpRecommendationClient(recommendationsUrl),
    textRecognizer: createMlKitTextRecognizer(),
    camera: createExpoCamera(),
    bookIndex: createExpoBookIndex(),
    lookupProviders: lookupUrls.map(createHttpLookupTier),
    coverDownloader: createHttpCoverDownloader(),
    personalCloud: createNativePersonalCloud(),
    links: createExpoLinks(shareBaseUrl),
    viewCapturer: createViewShotCapturer(),
  };
}
