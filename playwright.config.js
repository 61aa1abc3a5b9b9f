const { defineConfig } = require('@playwright/test');
const { findChromiumPath } = require('./scripts/findChromiumPath');

const PORT = 8199;

module.exports = defineConfig({
  // The first page load compiles the whole bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { reducedMotion: 'reduce' } },
  ],
  webServer: {
    command: `expo start dev --offline --port ${PORT}`,
    port: PORT,
    env: { EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
