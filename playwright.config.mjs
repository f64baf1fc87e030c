import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, findLightestChromium } from './scripts/setup/programs.mjs';

const port = process.env.PORT ?? '8638';
const baseURL = `http://127.0.0.1:${port}`;
const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    // Hinted text has other widths than a phone's.
    '--font-render-hinting=none',
  ],
};
// The headless shell installs no app, shows no PDF and does not lead its process group.
const NEEDS_WHOLE_BROWSER = ['installed-app.spec.ts', '08-attachments.spec.ts', 'killed.spec.ts'];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A percentage would count the cores of a container's host.
  workers: Math.min(availableParallelism(), 6),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Storing the app for offline use costs each test a second. The tests of that allow it.
    serviceWorkers: 'block',
    // A sheet that is still rising can move between a click's press and its release.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    {
      name: 'pages',
      testIgnore: NEEDS_WHOLE_BROWSER,
      use: { launchOptions: { ...launchOptions, executablePath: findLightestChromium() } },
    },
    { name: 'whole browser', testMatch: NEEDS_WHOLE_BROWSER },
  ],
  webServer: {
    command: `tsx scripts/build-web.ts && node bin/serve.mjs --port ${port}`,
    url: baseURL,
    timeout: 600_000,
  },
});
