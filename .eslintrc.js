const SOURCE_FILES = ['src/**', 'App.tsx', 'registerApp.tsx', 'index.js'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

/** Directories of src/, highest layer first. No layer imports a higher one. */
const LAYERS = [
  ['screens', 'components', 'hooks', 'navigation'],
  ['runtime'],
  ['usecases'],
  ['sync'],
  ['store', 'api', 'repositories', 'services'],
  ['game', 'mail', 'types', 'utils', 'config', 'theme', 'i18n'],
].map(layer => layer.map(directory => `./src/${directory}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer cannot import a higher one (LAYERS in .eslintrc.js).',
  })),
  {
    target: '.',
    from: ['./bench', './dev', './scripts', './test'],
    message: 'Phone code cannot import development or test code.',
  },
];

// Node and browsers have these, so no test or preview would notice their use.
const HERMES_MESSAGE = 'Hermes or React Native lacks it, in whole or in part.';

const UNSUPPORTED_GLOBALS = [
  'Blob',
  'Buffer',
  'FinalizationRegistry',
  'URL',
  'URLSearchParams',
  'document',
  'localStorage',
  'structuredClone',
  'window',
].map(name => ({ name, message: HERMES_MESSAGE }));

const UNSUPPORTED_PROPERTIES = [
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  { object: 'AbortSignal' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
].map(entry => ({ ...entry, message: HERMES_MESSAGE }));

const PURITY_MESSAGE =
  'game/ and mail/ are pure: take the value as a parameter.';

const PURITY_RULES = {
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          group: ['*react*', '*redux*', 'axios', 'i18next', 'uuid'],
          message: PURITY_MESSAGE,
        },
      ],
    },
  ],
  'no-restricted-globals': [
    'error',
    ...UNSUPPORTED_GLOBALS,
    ...['fetch', 'setInterval', 'setTimeout', 'XMLHttpRequest'].map(name => ({
      name,
      message: PURITY_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...UNSUPPORTED_PROPERTIES,
    { object: 'Date', property: 'now', message: PURITY_MESSAGE },
    { object: 'Math', property: 'random', message: PURITY_MESSAGE },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/build/',
    '/server/',
    '/src/api/generated/',
    '/vendor/',
    '/ios/',
    '/android/',
  ],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'max-lines': ['error', 300],
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      parserOptions: {
        project: './tsconfig.eslint.json',
        tsconfigRootDir: __dirname,
      },
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
      },
    },
    {
      files: SOURCE_FILES,
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: IMPORT_ZONES },
        ],
        // A log line could carry a subject, a sender or a token.
        'no-console': 'error',
      },
    },
    {
      files: [...SOURCE_FILES, 'dev/phone/**', 'dev/unsubscribeAdapter.ts'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS],
        'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
      },
    },
    {
      files: ['src/game/**', 'src/mail/**'],
      excludedFiles: TEST_FILES,
      rules: PURITY_RULES,
    },
    {
      files: [...TEST_FILES, 'test/**'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
    },
  ],
};
