const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'data',
  'ui',
  'lists',
  'device',
  'icons',
  'theme',
  'saving',
  'todotxt',
  'lib',
];
const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: 'Imports point down the layers in docs/architecture.md.',
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '.expo', 'test-results']),
  expo,
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...upwardImports, { target: './src', from: ['./dev', './test'] }] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks toSorted.' }],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/lists/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: 'react|^expo|^zustand$|feedback', message: 'Lists work without React or a screen.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/saving/**', 'src/todotxt/**', 'src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|zustand|@)', message: 'This layer is pure TypeScript.' }] },
      ],
    },
  },
  // Playwright wants an object pattern first, even an empty one.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  {
    files: ['*.js', 'test/**', 'dev/**', 'scripts/**', 'plugins/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
