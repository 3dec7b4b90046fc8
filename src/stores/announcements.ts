import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` after what it is saying now. */
export function announceMessage(message: string): void {
  // TalkBack always queues; VoiceOver interrupts unless it is given this option.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
