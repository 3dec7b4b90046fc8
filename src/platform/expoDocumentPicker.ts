import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '@/services/DocumentPicker';

import { clearCacheDirectory } from './cacheDirectory';

export function createExpoDocumentPicker(): DocumentPicker {
  // expo-document-picker copies each picked file here and never removes it.
  clearCacheDirectory('DocumentPicker');

  return {
    async pickDocument() {
      // File providers disagree on the MIME type of CSV and TSV files, so none is filtered out.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
