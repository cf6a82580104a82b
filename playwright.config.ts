import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";
import { APP_PORT, APP_URL, SERVER_PORT, SERVER_URL } from "./e2e/addresses";

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: "node --env-file-if-exists=.env --import tsx test/e2eServer.ts",
      cwd: path.join(__dirname, "server"),
      env: { PORT: String(SERVER_PORT), PUBLIC_URL: SERVER_URL },
      url: `${SERVER_URL}/health`,
      stdout: "pipe",
      timeout: 180_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
    },
    {
      command: `node ../scripts/runExpo.mjs export --platform web && npx serve dist --single --no-clipboard --listen ${APP_PORT}`,
      cwd: path.join(__dirname, "dev"),
      env: { NO_UPDATE_CHECK: "1" },
      url: APP_URL,
      timeout: 400_000,
    },
  ],
});
