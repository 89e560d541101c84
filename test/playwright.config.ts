import { register } from 'node:module';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.ts';

register('./support/json-import-hooks.js', import.meta.url);

// Workers inherit the variable, so concurrent runs do not clear each other's output.
process.env.TEST_OUTPUT_DIRECTORY ??= path.join(
  import.meta.dirname,
  `../test-results/run-${process.pid}`,
);

export default defineConfig({
  testDir: 'acceptance',
  outputDir: path.resolve(process.env.TEST_OUTPUT_DIRECTORY),
  globalSetup: './support/build-app.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Far from the test sites, so that a screen which shows device time for camera time fails.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
