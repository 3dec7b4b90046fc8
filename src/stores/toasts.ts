import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Shows a short message and announces it to the screen reader. */
export function showToast(options: ToastOptions): void {
  const needsAttention = options.action !== undefined || options.tone === 'error';
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: 'Undo', onPress: onUndo } });
}
