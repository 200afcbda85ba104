const {defineConfig} = require('@playwright/test');

const {urls} = require('./dev/scripts/addresses');
const {findChromium} = require('./dev/scripts/findChromium');

module.exports = defineConfig({
  timeout: 120_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: urls.preview,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    permissions: ['clipboard-read', 'clipboard-write'],
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Only this machine resolves, so a feed's pictures are never requested.
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE *.localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.screenshots.js',
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});
