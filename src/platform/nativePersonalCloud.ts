import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Platform } from 'react-native';

import { formatContentHash } from '@/domain/contentHash';
import type { PersonalCloud } from '@/services/CloudStorage';

import { createAutoBackupStorage } from './autoBackupStorage';
import { createExpoFileSystem } from './expoFileSystem';
import { createICloudStorage } from './iCloudStorage';
import { createDirectoryPicker } from './pickedDirectoryStorage';

async function hashContent(bytes: Uint8Array): Promise<string> {
  const sha256 = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
  return formatContentHash(new Uint8Array(sha256));
}

export function createNativePersonalCloud(): PersonalCloud {
  if (Platform.OS === 'ios') {
    return { defaultStorage: createICloudStorage(), directoryPicker: null, hashContent };
  }
  return {
    defaultStorage: createAutoBackupStorage(createExpoFileSystem()),
    directoryPicker: createDirectoryPicker(),
    hashContent,
  };
}
