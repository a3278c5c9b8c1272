const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const ALLOWED_LAYER_IMPORTS = {
  domain: [],
  components: [],
  network: ['domain'],
  database: ['domain'],
  platform: ['domain', 'database'],
  state: ['domain', 'database'],
  screens: ['domain', 'state', 'components'],
  navigation: ['screens', 'state', 'components'],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./app/src/${layer}`,
  from: './app/src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const workspaceZones = [
  { target: './app', from: ['./server', './dev', './test'] },
  { target: './server', from: ['./app', './dev', './test'] },
  { target: './dev', from: ['./server', './test'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/migrations', 'app/ios', 'app/android']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...workspaceZones] }],
    },
  },
]);
