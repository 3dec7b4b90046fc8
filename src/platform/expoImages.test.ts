import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createExpoImagePicker, createExpoImageResizer } from './expoImages';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width: number) {
  const outputFile = new File(Paths.cache, 'resized.jpg');
  outputFile.write(Uint8Array.of(7));
  const image = { width, release: jest.fn(), saveAsync: async () => ({ uri: outputFile.uri }) };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, outputFile };
}

it.each([
  [[{ uri: 'file:///photo.jpg' }], 'file:///photo.jpg'],
  [null, null],
])('maps the picked assets %j to %s', async (assets, expected) => {
  launchImageLibraryAsync.mockResolvedValue({ assets });

  expect(await createExpoImagePicker().pickImage()).toBe(expected);
});

it.each([
  [4000, 540],
  [300, 300],
])('resizes an image of width %i to %i', async (width, expectedWidth) => {
  const { context } = mockImage(width);

  await createExpoImageResizer().resizeToJpeg('file:///photo.jpg', 540);

  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('deletes the temporary JPEG', async () => {
  const { outputFile } = mockImage(4000);

  await createExpoImageResizer().resizeToJpeg('file:///photo.jpg', 540);

  expect(outputFile.exists).toBe(false);
});
