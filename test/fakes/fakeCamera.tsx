import { act, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraPermission, CameraViewProps } from '@/services/Camera';

export const CAMERA_VIEW_TEST_ID = 'camera-view';

/** Photos are named file:///cache/photo-1.jpg, photo-2.jpg and so on. A request is granted. */
export function createFakeCamera(initialPermission: CameraPermission = 'granted') {
  let permission = initialPermission;
  let photoCount = 0;
  const mountedView: { props: CameraViewProps | null } = { props: null };
  /** URIs of the photos that were taken and not deleted. */
  const storedPhotoUris = new Set<string>();

  const takePhoto = jest.fn(async () => {
    photoCount += 1;
    const uri = `file:///cache/photo-${photoCount}.jpg`;
    storedPhotoUris.add(uri);
    return uri;
  });

  function FakeCameraView({ ref, ...props }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    const reportReady = useEffectEvent(() => props.onReady?.());
    useEffect(() => reportReady(), []);
    useEffect(() => {
      mountedView.props = props;
      return () => {
        mountedView.props = null;
      };
    });
    return <View testID={CAMERA_VIEW_TEST_ID} />;
  }

  async function emitEvent(emit: (props: CameraViewProps | null) => void) {
    await screen.findByTestId(CAMERA_VIEW_TEST_ID, { includeHiddenElements: true });
    await act(async () => emit(mountedView.props));
  }

  return {
    View: FakeCameraView,
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async (): Promise<CameraPermission> => (permission = 'granted')),
    openSettings: jest.fn(async () => {}),
    deletePhoto: jest.fn(async (uri: string) => void storedPhotoUris.delete(uri)),
    takePhoto,
    storedPhotoUris,
    isOn: () => mountedView.props !== null,
    isTorchOn: () => mountedView.props?.isTorchOn ?? false,
    /** Waits for the camera to be on, then reports one read of `code`. */
    emitBarcode: (code: string) => emitEvent((props) => props?.onBarcode?.(code)),
    emitError: (error: Error) => emitEvent((props) => props?.onError(error)),
  };
}
