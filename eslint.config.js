const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_FILES = ['index.tsx', 'app/**/*.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{js,ts,tsx}', 'e2e/**/*.ts'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'The app makes no network requests.';
const HERMES_MESSAGE = 'Hermes lacks this API or implements it partially.';

/** From top to bottom. A layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/contexts'],
  ['src/services'],
  ['src/domain', 'src/storage'],
  ['src/constants', 'src/data', 'src/types', 'src/utils'],
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: 'src/domain', from: 'src/storage' },
  { target: 'src/storage', from: 'src/domain' },
  { target: [...LAYERS.flat(), 'src/App.tsx'], from: 'src/adapters' },
  { target: ['index.tsx', 'app', 'src'], from: ['dev', 'test', 'bench', 'scripts'] },
];

const restrictedImports = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'lodash', message: 'Import lodash/<function>: Metro does not tree-shake.' },
  { name: 'date-fns', message: 'Import date-fns/<function>: Metro does not tree-shake.' },
  { name: '@expo/vector-icons', message: 'Import one icon set: the index bundles every font.' },
];

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', '.cache', '**/.expo', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // These rules parse every imported package; tsc and Jest report the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['Intl', 'Iterator', 'crypto', 'WebAssembly', 'Buffer'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        { name: '__DEV__', message: 'The dev entry point passes stand-ins in.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'downloadFileAsync', 'upload', 'openURL'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...['toSorted', 'toLocaleString', 'toLocaleDateString', 'localeCompare'].map(
          (property) => ({
            property,
            message: HERMES_MESSAGE,
          }),
        ),
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'router', property: 'push', message: 'A double tap pushes twice. Use navigate.' },
      ],
    },
  },
  {
    files: ['src/{domain,services,storage,utils}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImports,
          patterns: [{ regex: '^@?(react|expo)\\b', message: 'This layer runs in plain Node.' }],
        },
      ],
    },
  },
]);
