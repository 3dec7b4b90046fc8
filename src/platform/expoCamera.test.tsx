import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle, CameraViewProps } from '@/services/Camera';

import { createExpoCamera } from './expoCamera';

const mockDeleteFile = jest.fn();
const mockCrop = jest.fn().mockReturnThis();

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 });
    render = () => null;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      crop: mockCrop,
      renderAsync: async () => ({
        width: 3000,
        height: 4000,
        release: () => {},
        saveAsync: async () => ({ uri: 'file:///cache/cropped.jpg' }),
      }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn((_parent, name: string) => ({
    exists: true,
    delete: () => mockDeleteFile(name),
  })),
  File: jest.fn((uri: string) => ({ exists: true, delete: () => mockDeleteFile(uri) })),
}));

/** Returns the props that expo-camera's view receives. */
function renderView(props: Partial<CameraViewProps> = {}) {
  const { View } = createExpoCamera();
  render(<View isTorchOn={false} onError={jest.fn()} {...props} />);
  return screen.UNSAFE_getByType(CameraView).props;
}

describe('createExpoCamera', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: true }],
    ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ])('reports the permission %s', async (expectedPermission, response) => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

    expect(await createExpoCamera().getPermission()).toBe(expectedPermission);
  });

  it('passes the digits of a barcode to onBarcode', () => {
    const onBarcode = jest.fn();

    renderView({ onBarcode }).onBarcodeScanned({ type: 'ean13', data: '9780000000002' });

    expect(onBarcode).toHaveBeenCalledWith('9780000000002');
  });

  it('leaves barcode detection off without onBarcode', () => {
    expect(renderView().onBarcodeScanned).toBeUndefined();
  });

  it('turns the torch on', () => {
    expect(renderView({ isTorchOn: true }).enableTorch).toBe(true);
  });

  it('resolves takePhoto to the URI of the picture', async () => {
    const ref = createRef<CameraHandle>();
    renderView({ ref });

    expect(await ref.current?.takePhoto()).toBe('file:///cache/photo.jpg');
  });

  it('crops the picture to the pixels that a region of the preview shows', async () => {
    const ref = createRef<CameraHandle>();
    renderView({ ref }).onLayout({ nativeEvent: { layout: { width: 400, height: 800 } } });

    await ref.current?.takePhoto({ x: 20, y: 100, width: 360, height: 540 });

    expect(mockCrop).toHaveBeenCalledWith({
      originX: 600,
      originY: 500,
      width: 1800,
      height: 2700,
    });
  });

  it('does not crop a picture whose orientation differs from that of the preview', async () => {
    const ref = createRef<CameraHandle>();
    renderView({ ref }).onLayout({ nativeEvent: { layout: { width: 800, height: 400 } } });

    const uri = await ref.current?.takePhoto({ x: 20, y: 20, width: 200, height: 300 });

    expect(uri).toBe('file:///cache/photo.jpg');
  });

  it.each(['Camera', 'ImageManipulator'])(
    'deletes photos that an earlier launch left in %s',
    (name) => {
      mockDeleteFile.mockClear();

      createExpoCamera();

      expect(mockDeleteFile).toHaveBeenCalledWith(name);
    },
  );

  it('deletes the file of a photo', async () => {
    await createExpoCamera().deletePhoto('file:///cache/photo.jpg');

    expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/photo.jpg');
  });
});
