import { fromBase64 } from '@exodus/bytes/base64.js';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '@/services/ViewCapturer';

export function createViewShotCapturer(): ViewCapturer {
  return {
    async capturePng(view) {
      return fromBase64(await captureRef(view, { format: 'png', result: 'base64' }));
    },
  };
}
