import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/findChromium';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  // The tests share one dev server, whose drafter they configure.
  workers: 1,
  timeout: 180000,
  expect: { timeout: 60000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.js',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
