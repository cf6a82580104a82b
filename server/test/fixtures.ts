import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { runOnce } from "graphile-worker";
import { test as baseTest, inject, vi } from "vitest";
import { cloneDatabase, dropDatabase, getDatabaseUrl } from "../dev/databaseServer.ts";
import { parseDevConfig } from "../dev/devConfig.ts";
import { createDevContext } from "../dev/devContext.ts";
import { createApp } from "../src/app.ts";
import { closeContext } from "../src/context.ts";
import { jobs } from "../src/features/index.ts";
import { createRunnerOptions } from "../src/jobs/runnerOptions.ts";
import { parseStatement } from "../src/statements/parseStatement.ts";
import { createTestClient, createTestEducator } from "./factories.ts";
import { FakeClock } from "./FakeClock.ts";

const CLEARED_TABLES = [
  "clients",
  "users",
  "calendar_connections",
  "payment_accounts",
  "rate_limits",
  "graphile_worker._private_jobs",
];

/**
 * `app` is a listening server on an empty database, with fake providers and a fake clock.
 * `educator` is signed in. `client` is theirs, with a pending invite.
 */
export const test = baseTest.extend({
  databaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const databaseName = `${inject("templateName")}_${randomBytes(4).toString("hex")}`;
      await cloneDatabase(inject("templateName"), databaseName);
      await provide(getDatabaseUrl(databaseName));
      await dropDatabase(databaseName);
    },
    { scope: "file" },
  ],
  app: async ({ databaseUrl }, provide) => {
    const config = parseDevConfig({
      DATABASE_URL: databaseUrl,
      RATE_LIMIT_MULTIPLIER: "1",
      LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
    });
    const context = createDevContext(config, new FakeClock());
    // Parsing in this process saves the start of a child process in every test.
    context.statementParser = { parseStatement, close: async () => {} };
    const server = createApp(context).listen(0, "127.0.0.1");
    await once(server, "listening");

    await provide({
      context,
      server,
      /** Runs the queued jobs that are due, and those that they enqueue. */
      runJobs: () => runOnce(createRunnerOptions(context, jobs)),
      /** Makes the jobs that wait for a retry or a later time due now. */
      async skipJobDelays() {
        // graphile-worker can record a failure, and its retry time, after `runOnce` has returned.
        const lockedJobsQuery = "select from graphile_worker.jobs where locked_at is not null";
        await vi.waitUntil(async () => (await context.pool.query(lockedJobsQuery)).rowCount === 0, {
          timeout: 10_000,
        });
        await context.pool.query("update graphile_worker._private_jobs set run_at = now()");
      },
    });

    server.close();
    await context.pool.query(CLEARED_TABLES.map((table) => `delete from ${table};`).join(""));
    await closeContext(context);
  },
  educator: async ({ app }, provide) => provide(await createTestEducator(app)),
  client: async ({ educator }, provide) => provide(await createTestClient(educator)),
});
