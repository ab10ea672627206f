const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'stores', 'lib', 'constants'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'content/build'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const restrictImports = (files, directories, paths = []) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths,
        patterns: [
          { regex: `^@/(${directories.join('|')})/`, message: 'Imports point one way.' },
          { regex: '^\\.\\./', message: 'Import through @/.' },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', 'lib/api/schema.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
    },
  },
  restrictImports(['index.tsx', 'Root.tsx'], TOOLING_DIRECTORIES),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      [`${layer}/**`],
      [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
      layer === 'lib' ? ['react'] : [],
    ),
  ),
]);
