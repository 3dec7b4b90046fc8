import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/services/ShareSheet';

import { clearCacheDirectory } from './cacheDirectory';

export function createExpoShareSheet(): ShareSheet {
  // The receiving app may read a file after the sheet closes, so files stay until the next launch.
  const directory = clearCacheDirectory('shared');

  return {
    async shareFile({ name, mimeType, bytes }) {
      directory.create({ idempotent: true });
      const file = new File(directory, name);
      file.write(bytes);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },

    async shareText(message) {
      await Share.share({ message });
    },
  };
}
