import { findBundleProblems } from './phoneBundle';

const sources = ['/src/App.tsx', '/node_modules/example/test/index.js'];
const assetExtensions = ['tflite', 'db', 'ttf'];

it('accepts a bundle of the app and its libraries', () => {
  expect(findBundleProblems({ sources, assetExtensions })).toEqual([]);
});

it.each([
  '/dev/index.ts',
  '/test/builders.ts',
  '/scripts/data/build.ts',
  '/backend/main.ts',
  '/src/domain/isbn.test.ts',
])('reports %s', (source) => {
  expect(findBundleProblems({ sources: [...sources, source], assetExtensions })).toEqual([
    `contains tooling module ${source}`,
  ]);
});

it('reports a missing asset', () => {
  expect(findBundleProblems({ sources, assetExtensions: ['db', 'ttf'] })).toEqual([
    'has no .tflite asset',
  ]);
});

it('reports sources that do not start at the project root', () => {
  expect(findBundleProblems({ sources: ['/app/src/App.tsx'], assetExtensions })).toEqual([
    expect.stringContaining('cannot be checked'),
  ]);
});
