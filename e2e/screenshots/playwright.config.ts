import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { FIRST_API_PORT } from '../support/ports';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: `../../test-results/${FIRST_API_PORT}`,
  globalSetup: '../support/warmBundle.ts',
  timeout: 300_000,
  fullyParallel: true,
  workers: 3,
  reporter: './harness/ScreenshotReporter.ts',
  reportSlowTests: null,
});
