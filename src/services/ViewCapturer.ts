import type { View } from 'react-native';

export interface ViewCapturer {
  /** Renders the mounted `view` at the screen's pixel density. */
  capturePng(view: View): Promise<Uint8Array>;
}
