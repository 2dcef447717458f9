import { defineConfig } from '@playwright/test';
import { PHONE } from './dev/browser/withPreview.js';
import { launchOptions } from './dev/server/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  globalSetup: './test/browser/buildPreview.js',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: PHONE,
    timezoneId: 'UTC',
    actionTimeout: 60_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { ...launchOptions(), ignoreDefaultArgs: ['--disable-back-forward-cache'] },
  },
});
