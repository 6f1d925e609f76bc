const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const PURE_DIRECTORIES = ['board', 'generator', 'template', 'threading'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const GLOBALS_MISSING_IN_HERMES = ['WebAssembly', 'Worker', 'SharedArrayBuffer'];
const NETWORK_MESSAGE = 'src/ makes no network call; only AdsProvider and Billing adapters may.';

const NETWORK_IMPORTS = {
  group: ['expo/fetch', 'expo-updates', 'expo-network', 'expo-file-system/legacy', 'axios'],
  message: NETWORK_MESSAGE,
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react-)',
  message: 'This directory imports nothing from React, React Native or Expo.',
};

/** Returns a config that forbids `files` to import from `directories` or to match `extraPatterns`. */
function restrictImports(files, directories, extraPatterns = []) {
  const directoryPattern = {
    regex: `^(\\.\\./)+(${['dev', 'test', ...directories].join('|')})/`,
    message: 'Imports point one way: screens, then components and hooks, then storage and the pure directories.',
  };
  const patterns = [NETWORK_IMPORTS, directoryPattern, ...extraPatterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', 'android/', 'ios/', '**/.expo/', 'bench/output/', 'coverage/'] },
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error', 'no-var': 'error' } },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: `Hermes has no ${name}.` })),
        ...['global', 'globalThis', 'window'].map((name) => ({ name, message: 'Import the API or take a service.' })),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload', 'prefetch'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/screens/**'], ['services', 'storage']),
  restrictImports(['src/components/**'], ['screens', 'services', 'storage']),
  restrictImports(['src/hooks/**'], ['screens', 'components', 'services']),
  restrictImports(['src/services/**'], ['screens', 'components', 'hooks', 'storage']),
  restrictImports(['src/storage/**'], ['screens', 'components', 'hooks', 'services'], [FRAMEWORK_IMPORTS]),
  restrictImports(
    PURE_DIRECTORIES.map((directory) => `src/${directory}/**`),
    ['screens', 'components', 'hooks', 'services', 'storage'],
    [FRAMEWORK_IMPORTS],
  ),
  {
    // The worklet transform turns declarations into constants and does not give a loop's `let` its own scope.
    files: ['src/generator/**', 'src/board/nailGeometry.js'],
    rules: { 'no-use-before-define': 'error', 'no-loop-func': 'error' },
  },
  { files: ['test/**', 'bench/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['e2e/**', 'plugins/**', 'scripts/**', '**/*.config.js'], languageOptions: { globals: globals.node } },
]);
