import {
  CameraView,
  Camera as ExpoCamera,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { Camera, CameraPermission, CameraViewProps, ViewRegion } from '@/services/Camera';

import { clearCacheDirectory } from './cacheDirectory';

const PHOTO_QUALITY = 0.85;
// An ISBN of either length is printed as EAN-13. Older paperbacks carry a UPC-A, which iOS reports
// as ean13 and Android as upc_a; it is read so that the app can say that it is not an ISBN.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'upc_a'] };

async function deletePhoto(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}

function isLandscape({ width, height }: Pick<ViewRegion, 'width' | 'height'>): boolean {
  return width > height;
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
      const photo = await viewRef.current.takePictureAsync({
        quality: PHOTO_QUALITY,
        shutterSound: false,
      });
      const view = layoutRef.current;
      // The photo rotates with the device even when the view cannot; `region` then does not apply.
      if (!region || !view || isLandscape(photo) !== isLandscape(view)) return photo.uri;
      return cropPhoto(photo.uri, region, view).finally(() => deletePhoto(photo.uri));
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

export function createExpoCamera(): Camera {
  // A photo, or its cropped copy, stays here when the app is killed before deletePhoto runs.
  clearCacheDirectory('Camera');
  clearCacheDirectory('ImageManipulator');

  return {
    View: ExpoCameraView,
    getPermission: async () => convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    deletePhoto,
  };
}
