const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

module.exports = defineConfig([
  // mobile/ has its own configuration.
  { ignores: ['mobile', 'backend', 'test-results', 'playwright-report', 'screenshots'] },
  expoConfig,
  // Playwright's fixture callback `use` is not the React hook.
  { files: ['**/*.ts'], rules: { 'react-hooks/rules-of-hooks': 'off', '@typescript-eslint/no-explicit-any': 'error' } },
]);
