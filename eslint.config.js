const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const forbid = (group, message) => [
  'error',
  { patterns: [{ group, message }] },
];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', 'desktop/{dist,target,gen}'] },
  expo,
  { rules: { 'no-console': 'error' } },
  {
    files: ['src/**/*.{ts,tsx}', '{modules,desktop}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': forbid(
        ['../*', 'react*', 'expo*', '@expo/*', 'zustand*'],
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
    files: ['src/{screens,components,ui,hooks,navigation}/**'],
    rules: {
      'no-restricted-imports': forbid(
        ['**/db/*', 'expo-sqlite'],
        'Screens reach data through the store.',
      ),
    },
  },
  {
    files: ['*.js', '**/*.mjs', 'plugins/**', '__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['**/*.mjs'], rules: { 'no-console': 'off' } },
]);
