const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only from the layers that follow it.
const LAYERS = ['navigation', 'screens', 'components', 'queries|hooks', 'store', 'services'];

const devAndTestImports = {
  group: ['**/dev', '**/dev/**', '**/test', '**/test/**'],
  message: 'Production code must not import dev/ or test/.',
};

function createLayerConfig(layer, index) {
  const upperLayerImports = LAYERS.slice(0, index).map((upperLayer) => ({
    regex: `^(\\.\\./)+(${upperLayer})(/|$)`,
    allowTypeImports: true,
    message: `Layer ${layer} must not import layer ${upperLayer}.`,
  }));
  return {
    files: [`src/@(${layer})/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns: [devAndTestImports, ...upperLayerImports] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'src/services/api/generated'] },
  expoConfig,
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devAndTestImports] }] },
  },
  LAYERS.map(createLayerConfig),
  {
    files: ['test/**/*.{ts,tsx}', '**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
]);
