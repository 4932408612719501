import { defineConfig } from "@playwright/test";
import { findChromium } from "./harness/chromium";

export default defineConfig({
  globalSetup: "./harness/globalSetup.ts",
  outputDir: "../../test-results",
  // The server's models and Chromium already keep two cores busy.
  workers: 1,
  forbidOnly: true,
  reporter: "list",
  // Every wait is for a condition, so these only bound a failure.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
  },
});
