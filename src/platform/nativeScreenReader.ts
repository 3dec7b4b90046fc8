import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/ScreenReader';

export function createNativeScreenReader(): ScreenReader {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
