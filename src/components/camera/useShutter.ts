import { useRef, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import type { CameraHandle, CameraViewProps, ViewRegion } from '@/services/Camera';
import { useServices } from '@/services/useServices';

export interface Shutter {
  status: 'starting' | 'ready' | 'busy' | 'failed';
  takePhoto: (region?: ViewRegion) => void;
  viewProps: Pick<CameraViewProps, 'ref' | 'onReady'>;
}

/** Takes a photo, passes it to `onPhoto`, and then deletes it. */
export function useShutter(onPhoto: (uri: string) => Promise<void>): Shutter {
  const { camera, crashReporter, haptics } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<Shutter['status']>('starting');

  async function processPhoto(uri: string): Promise<void> {
    try {
      await onPhoto(uri);
    } finally {
      await camera.deletePhoto(uri);
    }
  }

  const takePhoto = useAction(async (region?: ViewRegion) => {
    if (!cameraRef.current) return;
    haptics.signalSelection();
    setStatus('busy');
    try {
      await processPhoto(await cameraRef.current.takePhoto(region));
      setStatus('ready');
    } catch (error) {
      crashReporter.reportError(error);
      setStatus('failed');
    }
  });

  return {
    status,
    takePhoto: takePhoto.run,
    viewProps: { ref: cameraRef, onReady: () => setStatus('ready') },
  };
}
