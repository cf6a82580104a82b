import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    globalSetup: "test/globalSetup.ts",
    // No test mocks a module, so files can share a worker's imports, which take seconds to load.
    isolate: false,
    unstubEnvs: true,
    // Each worker opens up to 16 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
