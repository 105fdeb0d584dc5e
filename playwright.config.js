import { defineConfig } from '@playwright/test'

import { findChromium } from './test/fixtures/chromium.js'

const SMALL_PHONE = { width: 360, height: 740 }
const LARGE_PHONE = { width: 412, height: 892 }

function createScreenshotProject (colorScheme, viewport) {
  return {
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testDir: 'test/screenshots',
    use: {
      colorScheme,
      viewport,
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: 'reduce' },
      hasDemoData: true
    }
  }
}

export default defineConfig({
  globalSetup: './test/fixtures/build-preview.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost']
    }
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: LARGE_PHONE, guideDayCount: 2 } },
    createScreenshotProject('light', SMALL_PHONE),
    createScreenshotProject('light', LARGE_PHONE),
    createScreenshotProject('dark', SMALL_PHONE),
    createScreenshotProject('dark', LARGE_PHONE)
  ]
})
