import {
  CameraView,
  Camera as ExpoCamera,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { Camera, CameraPermission, CameraViewProps } from '@/services/Camera';

const PHOTO_QUALITY = 0.85;
// An ISBN of either length is printed as EAN-13. Older paperbacks carry a UPC-A, which iOS reports
// as ean13 and Android as upc_a; it is read so that the app can say that it is not an ISBN.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'upc_a'] };

function ExpoCameraView({
  ref,
  isTorchOn,
  onBarcode,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto requires a mounted camera view');
      return (await viewRef.current.takePictureAsync({ quality: PHOTO_QUALITY })).uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

function convertPermission({ granted, status, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** expo-camera's directory keeps a photo when the app is killed before deletePhoto runs. */
function deleteAbandonedPhotos(): void {
  const directory = new Directory(Paths.cache, 'Camera');
  if (directory.exists) directory.delete();
}

export function createExpoCamera(): Camera {
  deleteAbandonedPhotos();
  return {
    View: ExpoCameraView,
    getPermission: async () => convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    async deletePhoto(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
