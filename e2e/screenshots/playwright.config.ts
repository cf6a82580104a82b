import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screens.ts",
  timeout: 300_000,
  projects: ["en", "pt-BR"].map((locale) => ({
    name: locale,
    use: { locale, deviceScaleFactor: 2 },
  })),
});
