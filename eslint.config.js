import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';
import { oneWayAreas } from './scripts/eslint/areas.js';

const forbidImports = (files, patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } });
const folders = (names, message) => ({ group: names.map((name) => `**/${name}/**`), message });

const API_LAYERS = ['controllers', 'middleware', 'services', 'models', 'db'];
const APP_LAYERS = ['navigation', 'scenes', 'queries', 'services', 'utils'];
const above = (layers, layer) => layers.slice(0, layers.indexOf(layer));

const DEVICE_LIBRARIES = {
  group: [
    'react-native-*',
    '@react-native-*/*',
    '@sentry/*',
    '!react-native-svg',
    '!react-native-calendars',
    '!react-native-safe-area-context',
  ],
  message: 'Reach device libraries through an adapter in services/device.',
};

const ONLY_THE_DOOR = [
  'ImportDeclaration[source.value=/payChanges.queue/]',
  'TemplateElement[value.raw=/_to_review|^pay of /]',
  'Literal[value=/_to_review/]',
].map((selector) => ({ selector, message: 'Only the door takes the pay lock or queues repricing. Use changePay.' }));

const apiLayer = (layer) =>
  forbidImports(
    [`api/src/${layer}/**`],
    [folders([...above(API_LAYERS, layer), 'app', 'demo'], 'Imports run one way.')],
  );

const appLayer = (layer, ...more) =>
  forbidImports(
    [`app/src/${layer}/**`],
    [
      folders(
        [...above(APP_LAYERS, layer), 'api', ...(above(APP_LAYERS, layer).includes('scenes') ? ['components'] : [])],
        'Imports run one way.',
      ),
      ...more,
    ],
  );

export default [
  { ignores: ['app/dist', 'app/android', 'app/ios', 'test-results'] },
  js.configs.recommended,
  { languageOptions: { ecmaVersion: 'latest', globals: { ...globals.node, Intl: 'readonly' } } },
  ...reactNative.filter((part) => !part.files).map((part) => ({ ...part, files: ['app/**/*.js'] })),
  {
    files: ['app/**/*.js'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  { files: ['app/**/*.web.js', 'e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  { rules: { eqeqeq: 'error', 'prefer-const': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['app/src/**', 'rules/!(test)/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Use sortBy.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it. Use groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it. Use groupBy.' },
      ],
    },
  },
  forbidImports(
    ['rules/!(test)/**'],
    [folders(['api', 'app'], 'Rules stand alone.'), { group: ['node:*'], message: 'Rules run on phones too.' }],
  ),
  {
    files: ['rules/!(test)/**', 'api/src/services/**', 'app/src/scenes/*/**'],
    plugins: { putlog: { rules: { 'one-way-areas': oneWayAreas } } },
    rules: { 'putlog/one-way-areas': 'error' },
  },
  {
    files: ['api/src/controllers/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...ONLY_THE_DOOR,
        { selector: 'CallExpression[callee.name=/^(sql|store)$/]', message: 'Reach the database through a service.' },
        { selector: 'MemberExpression[property.name="sql"]', message: 'Reach the database through a service.' },
      ],
    },
  },
  {
    files: ['api/src/**'],
    ignores: ['api/src/controllers/**', 'api/src/db/migrations/**', 'api/src/services/payChanges/**'],
    rules: { 'no-restricted-syntax': ['error', ...ONLY_THE_DOOR] },
  },
  ...API_LAYERS.map(apiLayer),
  appLayer('scenes', DEVICE_LIBRARIES),
  appLayer('queries', DEVICE_LIBRARIES),
  appLayer('services'),
  appLayer('utils', DEVICE_LIBRARIES),
  forbidImports(
    ['app/src/components/**'],
    [
      folders(['navigation', 'scenes', 'queries'], 'The kit knows no API.'),
      { group: ['**/services/*', '!**/services/device'], message: 'The kit knows no API.' },
      DEVICE_LIBRARIES,
    ],
  ),
];
