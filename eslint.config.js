const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const ICON_PACKAGE_ROOT = {
  name: '@hugeicons/core-free-icons',
  message: 'Import each icon from its own module; the package root adds 6,000 modules.',
};

const TOOLING_IMPORTS = {
  regex: '^(@test/|node:|(\\.\\./)+(dev|test|scripts|backend)/)',
  message: 'src/ must not import Node modules, dev/, test/, scripts/ or backend/.',
};

const LAYERS = [
  'domain',
  'services',
  'database',
  'stores',
  'themes',
  'hooks',
  'components',
  'navigation',
  'features',
  'platform',
];

/** The other layers that each directory of src/ may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  platform: ['domain', 'services'],
  database: ['domain', 'services'],
  stores: ['domain', 'services'],
  themes: ['domain', 'services', 'stores'],
  hooks: ['domain', 'services', 'database', 'stores'],
  components: ['domain', 'services', 'stores', 'themes', 'hooks'],
  features: LAYERS.filter((layer) => layer !== 'platform'),
  navigation: LAYERS.filter((layer) => layer !== 'platform'),
};

function restrictImports(files, forbiddenLayers) {
  const layerImports = {
    regex: `^(@/|(\\.\\./){2,})(${forbiddenLayers.join('|')})/`,
    message: 'This import crosses a layer boundary; see docs/architecture.md.',
  };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ICON_PACKAGE_ROOT], patterns: [TOOLING_IMPORTS, layerImports] },
      ],
    },
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/.expo', '.cache', 'android', 'ios', 'dist', 'dev/public', 'test-results']),
  expoConfig,
  {
    rules: {
      'no-restricted-imports': ['error', { paths: [ICON_PACKAGE_ROOT] }],
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these, and much faster.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(test)?/' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.app.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'WebAssembly',
        'window',
      ],
    },
  },
  restrictImports('src/*', ['platform']),
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) =>
    restrictImports(
      `src/${layer}/**`,
      LAYERS.filter((other) => other !== layer && !allowedLayers.includes(other)),
    ),
  ),
]);
