const { readdirSync } = require('node:fs');
const path = require('node:path');

const LIBS = ['libs'];

/** Imports point one way: each folder, and what it may import beside itself. */
const LAYERS = {
  'libs/common': [],
  'libs/core': ['libs/common'],
  'libs/styles': ['libs/common'],
  'libs/localization': ['libs/common'],
  'libs/content': ['libs/common', 'assets'],
  'libs/redux': [
    'libs/core',
    'libs/content',
    'libs/styles',
    'libs/localization',
    'libs/common',
  ],
  'libs/components': [
    'libs/core',
    'libs/styles',
    'libs/localization',
    'libs/common',
  ],
  'src/services': ['libs/core', 'libs/common', 'assets'],
  'src/sections': LIBS,
  ...Object.fromEntries(
    readdirSync(path.join(__dirname, 'src/screens')).map(feature => [
      `src/screens/${feature}`,
      ['src/sections', 'assets', ...LIBS],
    ]),
  ),
  'src/navigation': ['src/screens', ...LIBS],
  'App.tsx': ['src/navigation', ...LIBS],
  'index.js': ['App.tsx', 'app.json', 'src/services', ...LIBS],
};

const NATIVE_ONLY = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'react-native-compass-heading',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-share',
  'react-native-sound',
];

const NOT_IN_HERMES = 'Hermes lacks this.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/assets', 'build', 'test-results'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: { 'import/no-cycle': 'error' },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['*.config.js', '.eslintrc.js'], env: { node: true } },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['./index.js', 'App.tsx', 'src/**', 'libs/**'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: Object.entries(LAYERS).map(([target, allowed]) => ({
              target,
              from: '.',
              except: [target, ...allowed, 'node_modules'],
            })),
          },
        ],
        'no-restricted-imports': ['error', { patterns: NATIVE_ONLY }],
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: NOT_IN_HERMES },
          { name: 'TextDecoder', message: NOT_IN_HERMES },
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: NOT_IN_HERMES },
          { object: 'Intl', property: 'Segmenter', message: NOT_IN_HERMES },
          { object: 'Intl', property: 'DisplayNames', message: NOT_IN_HERMES },
        ],
      },
    },
    { files: ['src/services/**'], rules: { 'no-restricted-imports': 'off' } },
    {
      files: ['libs/core/rules/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [...NATIVE_ONLY, 'react', 'react-*', '@reduxjs/*'] },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
            message: 'Rules take the time as an argument.',
          },
        ],
      },
    },
  ],
};
