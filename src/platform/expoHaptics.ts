import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/Haptics';

export function createExpoHaptics(): Haptics {
  return {
    signalSelection: () => void selectionAsync(),
    signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    signalError: () => void notificationAsync(NotificationFeedbackType.Error),
  };
}
