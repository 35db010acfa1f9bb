import { defineConfig, type Project } from "@playwright/test";
import { chromiumOptions } from "./scripts/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8082);

function screenshotsAt(width: number, height: number): Project {
  return {
    name: `screenshots-${width}x${height}`,
    testDir: "scripts/screenshots",
    testMatch: "*.shots.ts",
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: chromiumOptions,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
  },
  projects: [
    { name: "journey", testDir: "tests/browser" },
    { name: "bench", testDir: "bench", testMatch: "*.timing.ts", timeout: 900_000 },
    screenshotsAt(320, 568),
    screenshotsAt(390, 844),
    screenshotsAt(430, 932),
  ],
  webServer: {
    command: `npm run preview -- --port ${port}`,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    port,
    timeout: 600_000,
    // A preview that is already running on a port of one's own saves building it again.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  },
});
