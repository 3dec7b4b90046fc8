import type { ShareSheet } from '@/services/ShareSheet';
import { showToast } from '@/stores/toasts';

/** Downloads a shared file, and copies shared text to the clipboard. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    async shareFile({ name, mimeType, bytes }) {
      const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },

    async shareText(text) {
      await navigator.clipboard.writeText(text);
      showToast({
        message: 'The preview has no share sheet, so the message was copied.',
        tone: 'info',
      });
    },
  };
}
