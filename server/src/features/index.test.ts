import { expect, test } from "vitest";
import { jobs } from "./index.ts";

// The queue accepts a job that no worker handles, and it then waits forever.
test("registers every job that a feature defines", () => {
  const modules = import.meta.glob(["./*/**/*.{ts,tsx}", "!**/*.test.ts"], { eager: true });
  const definedJobs = Object.values(modules)
    .flatMap(Object.values)
    .filter((value) => typeof value?.run === "function");

  expect(jobs.map((job) => job.name).sort()).toEqual(definedJobs.map((job) => job.name).sort());
});
