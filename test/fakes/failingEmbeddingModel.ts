import type { EmbeddingModel } from '@/services/EmbeddingModel';

export const failingEmbeddingModel: EmbeddingModel = {
  isSupported: true,
  run: () => Promise.reject(new Error('The embedding model failed to load')),
};

export const unsupportedEmbeddingModel: EmbeddingModel = {
  ...failingEmbeddingModel,
  isSupported: false,
};
