import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createViewShotCapturer } from './viewShotCapturer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

const view = {} as View;

it('returns the bytes of the captured image', async () => {
  const bytes = await createViewShotCapturer().capturePng(view);
  expect([...bytes]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

it('requests a PNG without a temporary file', async () => {
  await createViewShotCapturer().capturePng(view);
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'base64' });
});
