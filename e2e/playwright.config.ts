import { chromiumOptions } from "@antique-show/testing";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  globalSetup: "./support/backend.ts",
  workers: 1,
  // A test that needs its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    // Set by the global setup, before a worker reads this file.
    baseURL: process.env.E2E_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: "only-on-failure",
    launchOptions: chromiumOptions(),
  },
});
