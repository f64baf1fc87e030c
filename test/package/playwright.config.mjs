import { defineConfig } from '@playwright/test';
import app from '../../playwright.config.mjs';

// Each test builds or installs the app and serves it itself.
export default defineConfig({
  ...app,
  testDir: '.',
  outputDir: '../../test-results/package',
  workers: 1,
  timeout: 900_000,
  use: { ...app.use, serviceWorkers: 'allow' },
  projects: undefined,
  webServer: undefined,
});
