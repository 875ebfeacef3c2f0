const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const forbid = (group, message) => [
  'error',
  { patterns: [{ group, message }] },
];

/** A folder imports only from those before it. */
const LAYERS = [
  'domain',
  'theme',
  'db',
  'services',
  'store',
  'ui',
  'hooks',
  'components',
  'screens',
  'navigation',
  'init',
];
const folders = (names) => names.map((name) => `src/${name}`);

const zones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: `src/${layer}`,
    from: folders(LAYERS.slice(index + 1)),
  })),
  { target: 'src/ui', from: folders(['domain', 'db', 'services', 'store']) },
  {
    target: folders(LAYERS.slice(LAYERS.indexOf('hooks'), -1)),
    from: 'src/db',
  },
  { target: 'modules', from: 'src' },
  { target: 'src', from: 'desktop' },
];

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      'ios',
      'android',
      '.expo',
      'test-results',
      'desktop/{dist,target,gen}',
    ],
  },
  expo,
  { rules: { 'no-console': 'error' } },
  {
    files: ['src/**/*.{ts,tsx}', '{modules,desktop}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': forbid(
        ['react*', 'expo*', '@expo/*', 'zustand*'],
        'The rules stand alone.',
      ),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Time is passed in.' },
        { object: 'Math', property: 'random', message: 'Ids are passed in.' },
      ],
    },
  },
  {
    files: ['*.js', '**/*.mjs', 'plugins/**', '__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['public/*.js'],
    languageOptions: { globals: globals.serviceworker },
  },
  { files: ['**/*.mjs'], rules: { 'no-console': 'off' } },
]);
