import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const nativeOnlyPackages = {
  group: [
    '@bam.tech/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Use the adapter that the entry point passes to App.',
};
const reactPackages = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'This layer does not depend on React.',
};
const httpClient = { group: ['axios'], message: 'Call a service.' };

function restrictPackages(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function getSourcePaths(...directories) {
  return directories.map(directory => `./src/${directory}`);
}

const viewLayer = getSourcePaths('screens', 'components', 'navigation');
const stateLayer = getSourcePaths('hooks', 'context');
const serviceLayer = getSourcePaths('services');
const ruleLayer = getSourcePaths('analysis', 'storage');
const dataLayer = getSourcePaths('types', 'data');

const dependencyZones = [
  { target: ['./src', './App.tsx', './index.js'], from: './dev' },
  { target: ['./src/!(native)/**', './App.tsx'], from: './src/native' },
  { target: stateLayer, from: viewLayer },
  { target: serviceLayer, from: [...viewLayer, ...stateLayer] },
  { target: ruleLayer, from: [...viewLayer, ...stateLayer, ...serviceLayer] },
  { target: './src/analysis', from: './src/storage' },
  {
    target: dataLayer,
    from: [...viewLayer, ...stateLayer, ...serviceLayer, ...ruleLayer],
  },
];

export default defineConfig(
  globalIgnores([
    'android',
    'build',
    'ios',
    'playwright-report',
    'server',
    'src/api',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: dependencyZones }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.tsx', 'src/hooks/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'src/ has no browser branch.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'src/ has no browser-specific file.' },
      ],
    },
  },
  restrictPackages(
    ['App.tsx', 'src/!(native)/**/*.{ts,tsx}'],
    [nativeOnlyPackages],
  ),
  restrictPackages(
    ['src/{screens,components,navigation,hooks,context}/**/*.{ts,tsx}'],
    [nativeOnlyPackages, httpClient],
  ),
  restrictPackages(
    ['src/services/**/*.ts'],
    [nativeOnlyPackages, reactPackages],
  ),
  restrictPackages(
    ['src/{analysis,storage}/**/*.ts'],
    [nativeOnlyPackages, reactPackages, httpClient],
  ),
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
