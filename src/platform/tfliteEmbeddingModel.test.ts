import { loadTensorflowModel } from 'react-native-fast-tflite';

import { MODEL_INPUT_LENGTH } from '@/domain/embedding/modelShape';

import { createTfliteEmbeddingModel, MIN_DEVICE_MEMORY_BYTES } from './tfliteEmbeddingModel';

jest.mock('../../assets/model/embedding.tflite', () => 1);
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///model.tflite' }) }),
  },
}));
jest.mock('expo-device', () => ({ totalMemory: null }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));

const loadModel = loadTensorflowModel as jest.Mock;
const tokenIds = new Int32Array(MODEL_INPUT_LENGTH);
let sumOutput: Float32Array;

beforeEach(() => {
  sumOutput = Float32Array.of(1, 2);
  const runSync = () => [sumOutput.buffer, Float32Array.of(3, 4).buffer];
  loadModel.mockReset().mockResolvedValue({ runSync });
});

it('does not load the model before the first run', () => {
  createTfliteEmbeddingModel();
  expect(loadModel).not.toHaveBeenCalled();
});

it('loads the model once, from a file URL and without delegates', async () => {
  const model = createTfliteEmbeddingModel();
  await Promise.all([model.run(tokenIds, 'sum'), model.run(tokenIds, 'sum')]);
  expect(loadModel.mock.calls).toEqual([[{ url: 'file:///model.tflite' }, []]]);
});

it('returns the output named outputName', async () => {
  expect([...(await createTfliteEmbeddingModel().run(tokenIds, 'tokenVectors'))]).toEqual([3, 4]);
});

it('copies the output buffer that the library reuses', async () => {
  const sum = await createTfliteEmbeddingModel().run(tokenIds, 'sum');
  sumOutput.fill(0);
  expect([...sum]).toEqual([1, 2]);
});

it('rejects tokenIds of the wrong length', async () => {
  await expect(createTfliteEmbeddingModel().run(new Int32Array(3), 'sum')).rejects.toThrow(
    'length 3',
  );
});

it('loads again after a failed load', async () => {
  const model = createTfliteEmbeddingModel();
  loadModel.mockRejectedValueOnce(new Error('Out of memory'));
  await expect(model.run(tokenIds, 'sum')).rejects.toThrow('Out of memory');

  expect([...(await model.run(tokenIds, 'sum'))]).toEqual([1, 2]);
});

it.each([
  [MIN_DEVICE_MEMORY_BYTES - 1, false],
  [MIN_DEVICE_MEMORY_BYTES, true],
  [null, true],
])('with totalMemory %s sets isSupported to %s', (totalMemory, expected) => {
  jest.requireMock('expo-device').totalMemory = totalMemory;
  expect(createTfliteEmbeddingModel().isSupported).toBe(expected);
});
