import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/testing/**'];

// A layer of the app may import from the layers after it, never from those before.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['sync', 'invoice', 'services'],
  ['styles', 'config'],
].map((layer) => layer.map((folder) => `./app/src/${folder}`));

const IMPORT_ZONES = [
  { target: './rules', from: ['./app', './server'] },
  { target: './server', from: './app' },
  { target: './app', from: './server' },
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
];

const forbidImports = (group, message) => ['error', { patterns: [{ group, message }] }];

export default defineConfig([
  globalIgnores(['**/build/', '**/.expo/', 'app/android/', 'app/ios/', 'data/']),
  js.configs.recommended,
  expo,
  {
    settings: { react: { version: '19' }, 'import/ignore': ['node_modules'] },
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['app/src/**', 'rules/**'], languageOptions: { globals: globals.node } },
  {
    files: ['app/**/*.test.js', 'app/**/testing/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['app/**', 'rules/**', 'server/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': forbidImports(['node:*'], 'Rules do no I/O.'),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
      ],
    },
  },
  {
    files: ['app/src/sync/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': forbidImports(
        ['react', 'react-native*', '@react-native*', 'expo*'],
        'The queue also runs in plain Node, so that tests can run several phones.',
      ),
    },
  },
  {
    files: ['app/App.js', 'app/src/**'],
    ignores: ['app/src/styles/**', ...TESTS],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Colours live in styles/.',
        },
      ],
    },
  },
]);
