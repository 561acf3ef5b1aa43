import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const DEVICE_LIBRARIES = {
  group: [
    '@invertase/react-native-apple-authentication',
    '@notifee/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    '@react-native-firebase/*',
    '@react-native-google-signin/*',
    'expo-haptics',
    'react-native-encrypted-storage',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-maps',
  ],
  message: 'Import device libraries in src/services/native only; elsewhere call useServices().',
};
const NATIVE_ADAPTERS = {
  regex: '^\\.{1,2}/(.*/)?native(/|$)',
  message: 'Only an entry point imports native adapters; elsewhere call useServices().',
};
const DEVELOPMENT_MODULES = {
  regex: '^\\.{1,2}/(.*/)?dev(/|$)|^react-native-web|^react-dom',
  message: 'Release code must not import from dev/ or from browser-only packages.',
};

const JEST_FILES = ['mobile/**/*.test.js', 'mobile/tests/**'];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores([
    'mobile/android/',
    'mobile/ios/',
    'mobile/vendor/',
    'mobile/src/api/generatedApi.*',
    'screenshots/',
    'server/',
    'test-results/',
  ]),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', 'e2e/**', 'scripts/**', 'mobile/scripts/**', 'mobile/**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright requires a destructuring pattern as the first parameter of a fixture.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['mobile/**/*.js'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: { 'react-hooks': reactHooks },
    settings: { react: { version: '19.2' } },
    languageOptions: {
      globals: { ...globals['react-native'], window: 'off', document: 'off', navigator: 'off' },
    },
    rules: {
      'react/no-unescaped-entities': 'off',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['mobile/dev/preview/**'], languageOptions: { globals: globals.browser } },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['mobile/App.js', 'mobile/src/**'],
    ignores: JEST_FILES,
    rules: {
      ...restrictImports(DEVICE_LIBRARIES, NATIVE_ADAPTERS, DEVELOPMENT_MODULES),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behavior in from an entry point in dev/.' },
      ],
    },
  },
  {
    files: ['mobile/index.js', 'mobile/src/services/native/**'],
    ignores: JEST_FILES,
    rules: restrictImports(DEVELOPMENT_MODULES),
  },
);
