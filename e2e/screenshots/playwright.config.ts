import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

/** Portuguese has the longer words, so large text is captured in it, on a small phone. */
const LARGE_TEXT_OPTIONS = {
  locale: "pt-BR",
  viewports: [{ width: 360, height: 640 }],
  colorSchemes: ["light"],
};

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screens.ts",
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: "en", use: { locale: "en" } },
    { name: "pt-BR", use: { locale: "pt-BR" } },
    { name: "text-130", use: { ...LARGE_TEXT_OPTIONS, fontScale: 1.3 } },
    { name: "text-200", use: { ...LARGE_TEXT_OPTIONS, fontScale: 2 } },
  ],
});
