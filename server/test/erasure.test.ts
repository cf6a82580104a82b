import { getTableName } from "drizzle-orm";
import { expect } from "vitest";
import { pollChargesJob } from "../src/features/billing/jobs.ts";
import { listExportedTables } from "../src/features/profile/exportedTables.ts";
import { HOUR_MS } from "../src/utils/dates.ts";
import { createTestCharge, settleCharge, SUBSCRIPTION_FIELDS } from "./billingFactories.ts";
import { createBrowser, signInBrowser } from "./browser.ts";
import { createTestLimit } from "./coachingFactories.ts";
import { signInClient, TEST_PASSWORD } from "./factories.ts";
import { test } from "./fixtures.ts";
import { createTestLead } from "./practiceFactories.ts";
import { RECORD_FACTORIES } from "./sampleRecords.ts";

const CONTACT = { name: "Zuleica Quaresma", email: "zuleica@example.com", phone: "+5511955554444" };

/** A former lead with a login and every kind of record. */
async function createFullClient(educator) {
  const lead = await createTestLead(educator, CONTACT);
  const { clientId } = (await educator.post(`${lead.path}/conversion`)).body;
  const client = { ...CONTACT, id: clientId, path: `/clients/${clientId}`, educator };
  const user = await signInClient(client);
  await user.post("/device-tokens");
  await user.put("/sessions/current/push-token", { token: "zuleica-phone", platform: "ios" });
  await createBrowser(educator.app).submitForm("/password-reset", { email: client.email });
  await createTestLimit(client, 100);
  await settleCharge(
    await createTestCharge(client, {
      ...SUBSCRIPTION_FIELDS,
      description: `Plan for ${client.name}`,
    }),
  );
  for (const createRecord of Object.values(RECORD_FACTORIES)) await createRecord(client);
  return { ...client, user };
}

async function listTableNames({ context }) {
  return (
    await context.pool.query(
      "select tablename from pg_tables where schemaname = 'public' order by 1",
    )
  ).rows.map((row) => row.tablename);
}

/** Lets the jobs that cancel things at providers finish, then returns the tables with a row that matches `pattern`. */
async function findTablesContaining(app, pattern) {
  await app.runJobs();
  app.context.clock.advanceTime(HOUR_MS);
  await pollChargesJob.run(app.context).then(app.runJobs);
  const tableNames = [];
  for (const name of await listTableNames(app)) {
    const { rowCount } = await app.context.pool.query(
      `select from "${name}" as stored where stored::text ~* $1`,
      [pattern],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

async function deleteAccount(user) {
  await (await signInBrowser(user)).submitForm("/account/deletion", { password: TEST_PASSWORD });
}

test.for([
  ["the educator deletes the client", (client) => client.educator.delete(client.path)],
  ["the client deletes their account", (client) => deleteAccount(client.user)],
])("no table identifies a client after %s", async ([, deleteClient], { app, educator }) => {
  const client = await createFullClient(educator);

  await deleteClient(client);

  expect(
    await findTablesContaining(
      app,
      `zuleica|quaresma|955554444|52998224725|${client.id}|${client.user.id}`,
    ),
  ).toEqual([]);
});

test("only hashed rate-limit counters remain after an educator deletes their account", async ({
  app,
  educator,
}) => {
  await createFullClient(educator);

  await deleteAccount(educator);

  expect(await findTablesContaining(app, ".")).toEqual(["rate_limits"]);
});

test("the data download leaves out only credentials, files and bookkeeping", async ({
  app,
  educator,
}) => {
  const exportedNames = [...listExportedTables(educator).keys()].map(getTableName);

  expect((await listTableNames(app)).filter((name) => !exportedNames.includes(name))).toEqual([
    "calendar_authorizations",
    "connect_sessions",
    "device_tokens",
    "import_files",
    "import_links",
    "import_rows",
    "invites",
    "monthly_sums",
    "password_links",
    "payment_accounts",
    "plan_files",
    "provider_charges",
    "push_tokens",
    "rate_limits",
    "sessions",
    "synced_rows",
  ]);
});
