import {
  CameraView,
  Camera as ExpoCamera,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { Camera, CameraPermission, CameraViewProps, ViewRegion } from '@/services/Camera';

const PHOTO_QUALITY = 0.85;
// An ISBN of either length is printed as EAN-13. Older paperbacks carry a UPC-A, which iOS reports
// as ean13 and Android as upc_a; it is read so that the app can say that it is not an ISBN.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'upc_a'] };

async function deletePhoto(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** The preview scales the photo to cover `view`, and centres it. */
async function cropPhoto(uri: string, region: ViewRegion, view: ViewRegion): Promise<string> {
  const photo = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(photo.width / view.width, photo.height / view.height);
  const croppedPhoto = await ImageManipulator.manipulate(photo)
    .crop({
      originX: Math.round(photo.width / 2 + (region.x - view.width / 2) * scale),
      originY: Math.round(photo.height / 2 + (region.y - view.height / 2) * scale),
      width: Math.floor(region.width * scale),
      height: Math.floor(region.height * scale),
    })
    .renderAsync();
  const result = await croppedPhoto.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  photo.release();
  croppedPhoto.release();
  return result.uri;
}

function ExpoCameraView({
  ref,
  isTorchOn,
  onBarcode,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const layoutRef = useRef<ViewRegion>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(region) {
      if (!viewRef.current) throw new Error('takePhoto requires a mounted camera view');
      const { uri } = await viewRef.current.takePictureAsync({ quality: PHOTO_QUALITY });
      if (!region || !layoutRef.current) return uri;
      return cropPhoto(uri, region, layoutRef.current).finally(() => deletePhoto(uri));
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
      onLayout={(event) => (layoutRef.current = event.nativeEvent.layout)}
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
    deletePhoto,
  };
}
