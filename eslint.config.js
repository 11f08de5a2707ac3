const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const appFiles = [
  'index.ts',
  '{app,components,config,context,features,hooks,services,utils}/**/*.{ts,tsx}',
];
const testFiles = ['**/__tests__/**'];

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '**/dist',
      'dist-*',
      '**/.expo',
      '.cache',
      'services/api/generated',
      'test-results',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', URL: 'readonly' } },
  },
  {
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@/' },
    rules: {
      // tsc checks these, and ESLint would parse every dependency again to do so.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    // These rules protect variables that Metro inlines, and Node scripts are not bundled.
    files: ['e2e/**', 'benchmarks/**', 'simulations/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: appFiles,
    ignores: testFiles,
    plugins: { i18next },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@|\\.\\.?)(/\\.\\.)*/(dev|testing|e2e)/',
              message: 'Production code cannot import development code.',
            },
            { regex: '^@/features/[^/]+/', message: 'Import a feature through its index.ts.' },
          ],
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Translation keys and field names are not text.
          callees: { exclude: ['t', 'includes', 'get\\w+Props'] },
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'placeholder',
              'hint',
              'aria-label',
              'accessibilityLabel',
            ],
          },
        },
      ],
    },
  },
]);
