const { defineConfig } = require('@playwright/test');
const path = require('node:path');
const which = require('which');

const WEB_PORT = 8091;
const PHONE_VIEWPORT = { width: 390, height: 844 };

const GALLERY_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'spanish-small': { locale: 'es-AR', viewport: { width: 320, height: 568 } },
  'long-names': { hasLongNames: true },
};

module.exports = defineConfig({
  globalSetup: './support/buildServer.js',
  outputDir: 'test-results',
  fullyParallel: true,
  timeout: 60_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${WEB_PORT}`,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    // Not the terminals' zone, so a time formatted in the phone's zone is visibly wrong.
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'browser', testDir: 'browser' },
    { name: 'benchmark', testDir: 'benchmark', timeout: 120_000 },
    ...Object.entries(GALLERY_VARIANTS).map(([variant, use]) => ({
      name: `gallery-${variant}`,
      testDir: 'gallery',
      use,
    })),
  ],
  webServer: {
    command: `npx expo export --platform web && npx sirv dist --host 127.0.0.1 --port ${WEB_PORT} --quiet`,
    cwd: path.join(__dirname, '../dev'),
    url: `http://127.0.0.1:${WEB_PORT}`,
    timeout: 600_000,
  },
});
