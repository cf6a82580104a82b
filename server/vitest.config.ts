import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    globalSetup: "test/globalSetup.ts",
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
