import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';

import { useServices } from '@/services/useServices';
import type { ToastOptions } from '@/stores/toasts';

const SHORT_TIMEOUT_MS = 3000;
export const LONG_TIMEOUT_MS = 7000;
/** Longer than a screen transition, which moves the screen reader's focus when it ends. */
export const FOCUS_DELAY_MS = 700;

/**
 * Hides `toast` after a timeout. With a screen reader on, a toast that has an action is pinned
 * instead: it stays until the reader runs the action or dismisses it.
 */
export function useToastTimeout(toast: ToastOptions): { isPinned: boolean } {
  const { screenReader, crashReporter } = useServices();
  const [pinnedToast, setPinnedToast] = useState<ToastOptions | null>(null);
  const isPinned = pinnedToast === toast;

  useEffect(() => {
    if (!toast.action) return undefined;
    const timeoutId = setTimeout(() => {
      screenReader.isEnabled().then(
        (isEnabled) => isEnabled && setPinnedToast(toast),
        (error) => crashReporter.reportError(error),
      );
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, screenReader, crashReporter]);

  useEffect(() => {
    if (isPinned) return undefined;
    const timeoutMs = toast.action || toast.tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timeoutId = setTimeout(() => Toast.hide(), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast, isPinned]);

  return { isPinned };
}
