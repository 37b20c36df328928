import { builtinModules } from 'node:module';
import js from '@eslint/js';
import importRules from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbidImports = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

const inApp = (...folders) => folders.map((folder) => `client/src/${folder}`);

const NOT_IN_HERMES = 'Hermes, which runs this code on phones, lacks it.';
const ITERATOR_SOURCES = '/^(keys|values|entries|matchAll)$/';
const ITERATOR_HELPERS =
  '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';

export default [
  { ignores: ['client/dist*/', 'client/.expo/', 'client/android/', 'client/ios/', 'data/'] },
  js.configs.recommended,
  {
    plugins: { import: importRules },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'max-lines': ['error', 300],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'plss', from: ['locator', 'client', 'server', 'tools'] },
            { target: 'locator/src', from: ['client', 'server', 'tools'] },
            { target: 'client', from: ['server', 'tools'] },
            { target: 'server/src', from: ['client', 'tools'] },
            { target: 'client/src/storage', from: inApp('stores', 'services', 'hooks') },
            { target: 'client/src/stores', from: inApp('services', 'hooks') },
          ],
        },
      ],
    },
  },
  {
    files: [
      'server/**',
      'tools/**',
      'scripts/**',
      'e2e/**',
      '*.js',
      'client/{*.config.js,native/**}',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', 'server/src/pages/assets/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['plss/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'plss is pure: no packages and no I/O.' }] },
      ],
    },
  },
  {
    files: ['locator/src/**'],
    languageOptions: { globals: { TextDecoder: 'readonly', TextEncoder: 'readonly' } },
    rules: forbidImports(
      'The locator runs on the server and the phone alike, and opens nothing itself.',
      ...[
        'node:*',
        ...builtinModules.map((name) => `/${name}`),
        'better-sqlite3',
        'react*',
        'expo*',
      ],
    ),
  },
  {
    files: ['plss/src/**', 'locator/src/**', 'client/src/**', 'client/App.js'],
    rules: {
      'no-restricted-globals': ['error', { name: 'Iterator', message: NOT_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=${ITERATOR_SOURCES}][object.callee.object.name!='Object']`,
          message: `This is an iterator helper. ${NOT_IN_HERMES}`,
        },
      ],
    },
  },
  {
    files: ['server/src/routes/**'],
    rules: forbidImports(
      'Routes hold no SQL or geometry; call a service.',
      ...[
        'kysely',
        'pg',
        'better-sqlite3',
        '\\#locator',
        '**/locator/**',
        '**/survey/**',
        '**/database/**',
      ],
    ),
  },
  {
    files: ['client/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals.browser,
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
      },
    },
    settings: { react: { version: '19.2' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['client/src/screens/**', 'client/src/components/**'],
    rules: forbidImports(
      'Screens call stores and services, never the network or storage.',
      ...['axios', '@react-native-async-storage/*', 'expo-secure-store', 'expo-file-system'],
    ),
  },
  {
    files: ['**/__tests__/**', '**/__mocks__/**', 'client/jest.setup.js'],
    plugins: { jest },
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect'] }],
      'jest/no-focused-tests': 'error',
      'jest/no-disabled-tests': 'error',
    },
  },
];
