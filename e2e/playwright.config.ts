import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return path;
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: '../test-results',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 300_000 },
  ],
});
