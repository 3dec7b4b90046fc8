const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@exodus/bytes',
  '@hugeicons',
  '@litertjs',
  '@noble',
  '@sentry/react-native',
  '@shopify/flash-list',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // The first screen test of a run waits for Babel to transform React Native.
  testTimeout: 120_000,
  // Each screen test file loads the whole app, so a worker is replaced before it runs out of heap.
  workerIdleMemoryLimit: '1500MB',
};
