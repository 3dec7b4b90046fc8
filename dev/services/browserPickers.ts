import type { DocumentPicker } from '@/services/DocumentPicker';
import type { ImagePicker } from '@/services/ImageServices';

/** Opens the browser's file dialog. Resolves to null when it is cancelled. */
export function chooseFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function createBrowserImagePicker(): ImagePicker {
  return {
    async pickImage() {
      const file = await chooseFile('image/*');
      return file && URL.createObjectURL(file);
    },
  };
}

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile();
      return (
        file && {
          name: file.name,
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        }
      );
    },
  };
}
