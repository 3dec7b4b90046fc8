import Toast from 'react-native-toast-message';

import { announceMessage } from './announcements';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Shows a short message and announces it to the screen reader. */
export function showToast(options: ToastOptions): void {
  Toast.show({ props: options });
  announceMessage(options.message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: 'Undo', onPress: onUndo } });
}
