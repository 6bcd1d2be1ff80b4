import { execFileSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

const previewPort = process.env.PREVIEW_PORT ?? "8091";
const apiPort = process.env.API_PORT ?? "8090";
const previewUrl = `http://localhost:${previewPort}`;
const apiUrl = `http://127.0.0.1:${apiPort}`;

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const serverDefaults = {
  reuseExistingServer: process.env.CI === undefined,
  timeout: 600_000,
  gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
} as const;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: previewUrl,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
      args: ["--disable-gpu"],
    },
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    { name: "screenshots-390", testDir: "tests/screenshots", use: { deviceScaleFactor: 2 } },
    {
      name: "screenshots-320",
      testDir: "tests/screenshots",
      use: { deviceScaleFactor: 2, viewport: SMALL_PHONE_VIEWPORT },
    },
    { name: "benchmarks", testDir: "benchmarks/ui", timeout: 900_000 },
  ],
  webServer: [
    {
      ...serverDefaults,
      command: "npm run dev:server -- --temporary",
      url: `${apiUrl}/healthz`,
      env: { LISTEN_ADDRESS: `127.0.0.1:${apiPort}`, CORS_ALLOWED_ORIGINS: previewUrl },
    },
    {
      ...serverDefaults,
      command: `npm run ${process.env.PREVIEW_SCRIPT ?? "dev:app"} -- --port ${previewPort}`,
      url: previewUrl,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
});
