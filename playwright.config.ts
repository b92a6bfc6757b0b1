import { defineConfig } from "@playwright/test";
import which from "which";
import { apiPort, e2eDatabaseUrl, previewPort } from "./e2e/support/environment";

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync("chromium", { nothrow: true }) ??
  which.sync("chromium-browser", { nothrow: true });
if (!chromiumPath) {
  throw new Error("chromium was not found on PATH. Install it, or set CHROMIUM_PATH.");
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screenshotProjects = (["light", "dark"] as const).flatMap((colorScheme) =>
  [PHONE, SMALL_PHONE].map((viewport) => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testMatch: "screenshots/*.shots.ts",
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: PHONE,
    locale: "en-US",
    hasTouch: true,
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [{ name: "e2e", testMatch: "*.spec.ts" }, ...screenshotProjects],
  webServer: [
    {
      command: "npm run --silent dev:database -- --reset && npx tsx dev/main.ts",
      cwd: "server",
      env: { DATABASE_URL: e2eDatabaseUrl, DEV_HOST: "localhost", PORT: String(apiPort) },
      url: `http://localhost:${apiPort}/health`,
      timeout: 300_000,
      reuseExistingServer: process.env.REUSE_SERVERS === "1",
    },
    {
      command: "tsx e2e/support/servePreview.ts",
      port: previewPort,
      reuseExistingServer: process.env.REUSE_SERVERS === "1",
    },
  ],
});
