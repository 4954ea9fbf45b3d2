import { defineConfig } from '@playwright/test'

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Madrid',
    locale: 'en-GB',
    actionTimeout: 20_000,
    // Installing takes time, so only the tests about it allow one.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
})
