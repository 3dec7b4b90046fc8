import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker, ImageResizer } from '@/services/ImageServices';

import { clearCacheDirectory } from './cacheDirectory';

const JPEG_QUALITY = 0.75;

export function createExpoImagePicker(): ImagePicker {
  // expo-image-picker copies each picked photo here and never removes it.
  clearCacheDirectory('ImagePicker');

  return {
    async pickImage() {
      const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      return result.assets?.[0]?.uri ?? null;
    },
  };
}

export function createExpoImageResizer(): ImageResizer {
  return {
    async resizeToJpeg(uri, maxWidth) {
      const original = await ImageManipulator.manipulate(uri).renderAsync();
      const resized = await ImageManipulator.manipulate(original)
        .resize({ width: Math.min(original.width, maxWidth) })
        .renderAsync();
      const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      original.release();
      resized.release();

      const file = new File(result.uri);
      const bytes = await file.bytes();
      file.delete();
      return bytes;
    },
  };
}
