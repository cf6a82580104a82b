import { exec } from "node:child_process";
import { promisify } from "node:util";
import { expect, onTestFinished, vi } from "vitest";
import { unlockAbandonedJobsJob } from "../src/features/maintenance/jobs.ts";
import { answerConsent, createBankRow, getConnection, setBankRows } from "./bankFactories.ts";
import { createBrowser } from "./browser.ts";
import { createClientResource, createTestLimit } from "./coachingFactories.ts";
import { createApiCaller, createCsv, getOverview, listTransactions } from "./factories.ts";
import { test } from "./fixtures.ts";
import { importTestMonth } from "./planFactories.ts";
import { listItems } from "./practiceFactories.ts";
import { FAKE_SERVER_ARGUMENTS, startServerProcess } from "./serverProcess.ts";

const WAIT_OPTIONS = { timeout: 60_000 };
const CSV = createCsv(...Array(20).fill("05/10/2026;RESTAURANTE AURORA;-40,00"));

async function startServer(app) {
  const server = await startServerProcess(FAKE_SERVER_ARGUMENTS, {
    DATABASE_URL: app.context.config.databaseUrl,
  });
  onTestFinished(() => server.stopProcess());
  return server;
}

async function uploadCsv(user, client) {
  return `${client.path}/imports/${(await user.post(`${client.path}/imports`).attach("file", Buffer.from(CSV), "extrato.csv")).body.id}`;
}

/** Kills a worker while its job waits to write to `tableName`, then recovers as the next worker would. */
async function killWorkerDuringWrite(app, tableName) {
  const { pool } = app.context;
  const blocker = await pool.connect();
  await blocker.query(`begin; lock table ${tableName} in share mode`);
  const worker = await startServer(app);
  await vi.waitUntil(
    async () =>
      (
        await pool.query("select from pg_locks where relation = $1::regclass and not granted", [
          tableName,
        ])
      ).rowCount,
    WAIT_OPTIONS,
  );
  await worker.stopProcess("SIGKILL");
  await blocker.query("rollback");
  blocker.release();

  await pool.query(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '6 minutes'",
  );
  await unlockAbandonedJobsJob.run(app.context);
  await app.runJobs();
}

/** Drops every connection, as a restart does. Set POSTGRES_RESTART_COMMAND to restart for real. */
async function interruptDatabase({ context }) {
  if (process.env.POSTGRES_RESTART_COMMAND)
    return promisify(exec)(process.env.POSTGRES_RESTART_COMMAND);
  await context.pool.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid() and usename = user",
  );
}

test("finishes an import whose worker was killed", async ({ app, educator, client }) => {
  const importPath = await uploadCsv(educator, client);

  await killWorkerDuringWrite(app, "import_rows");

  expect((await educator.get(importPath)).body).toMatchObject({
    status: "review",
    review: { rowCount: 20 },
  });
});

test("finishes a sync whose worker was killed", async ({ app, client }) => {
  await setBankRows(client, [createBankRow(), createBankRow()]);
  await createBrowser(app).openPage(await answerConsent(client));

  await killWorkerDuringWrite(app, "synced_rows");

  expect((await getConnection(client)).status).toBe("active");
  expect(await listTransactions(client)).toHaveLength(2);
});

test("finishes a plan whose worker was killed", async ({ app, educator, client }) => {
  await importTestMonth(client);
  const plan = await createClientResource(client, "plans", { month: "2026-09" });

  await killWorkerDuringWrite(app, "plan_files");

  expect((await educator.get(plan.path)).body.status).toBe("ready");
});

test("stores each retried write once when the database goes away under load", async ({
  app,
  educator,
  client,
}) => {
  const caller = createApiCaller({ server: (await startServer(app)).url }, educator.token);
  const body = { date: "2026-10-05", description: "RESTAURANTE AURORA", amountCents: -100 };
  const writes = Array.from({ length: 60 }, (_, index) =>
    vi.waitFor(
      () =>
        caller
          .post(`${client.path}/transactions`, body)
          .set("Idempotency-Key", `key-${index}`)
          .expect(201),
      WAIT_OPTIONS,
    ),
  );

  await Promise.race(writes);
  await interruptDatabase(app);
  await Promise.all(writes);

  expect(await getOverview(client)).toMatchObject({ transactionCount: 60, expenseCents: 6000 });
});

test("saves one file and sends one alert when two servers import it at once", async ({
  app,
  educator,
  client,
}) => {
  await createTestLimit(client, 50_000);
  const servers = await Promise.all([startServer(app), startServer(app)]);

  const imports = [...servers, ...servers].map(async ({ url }) => {
    const caller = createApiCaller({ server: url }, educator.token);
    const importPath = await uploadCsv(caller, client);
    await vi.waitFor(() => caller.post(`${importPath}/confirmation`, {}).expect(200), WAIT_OPTIONS);
  });
  await Promise.all(imports);

  expect(await listTransactions(client)).toHaveLength(20);
  expect(await listItems(educator, "/notifications")).toMatchObject([{ type: "limit_exceeded" }]);
});

test("exits with code 0 on SIGTERM", async ({ app }) => {
  expect(await (await startServer(app)).stopProcess("SIGTERM")).toBe(0);
});
