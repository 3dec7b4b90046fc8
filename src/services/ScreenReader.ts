import type { HostInstance } from 'react-native';

/** VoiceOver or TalkBack. */
export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  /** Has no effect while the screen reader is off. */
  moveFocus(element: HostInstance): void;
}
