import { expect } from "vitest";
import { answerConsent, connectBank } from "../../../test/bankFactories.ts";
import {
  createClientResource,
  createTestAsset,
  createTestDebt,
  createTestGoal,
  createTestLimit,
  registerPushToken,
} from "../../../test/coachingFactories.ts";
import { createTestClient, signInClient } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { createReadyPlan } from "../../../test/planFactories.ts";

/** Leaves out `rate_limits`, whose rows are expiring counters under hashed keys. */
async function countRowsByTable({ context: { pool } }) {
  const tables = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
  );
  const entries = tables.rows.map(async ({ tablename }) => [
    tablename,
    (await pool.query(`select from ${tablename}`)).rowCount,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

test("leaves no row of a deleted client in any table", async ({ app, educator }) => {
  const expectedCounts = await countRowsByTable(app);
  const client = await createTestClient(educator);
  await registerPushToken(await signInClient(client), "client-phone");
  await connectBank(client);
  await answerConsent(client);
  await educator.patch((await createTestLimit(client)).path, { monthlyCents: 100 });
  await Promise.all([createTestAsset(client), createTestDebt(client), createTestGoal(client)]);
  await createClientResource(client, "notes", { text: "Private" });
  const plan = await createReadyPlan(client);
  await educator.put(`${plan.path}/release`);
  await educator.post(`${plan.path}/tasks`, {});

  await educator.delete(client.path).expect(204);

  expect(await countRowsByTable(app)).toEqual(expectedCounts);
});

test("revokes a deleted client's bank consent once the provider is back", async ({
  app,
  educator,
  client,
}) => {
  const { openFinance } = app.context;
  const { itemId } = await connectBank(client);
  await openFinance.setFailure(itemId, "unavailable");
  await educator.delete(client.path).expect(204);
  await app.runJobs();

  await openFinance.setFailure(itemId, null);
  await app.skipJobDelays();
  await app.runJobs();

  expect(await openFinance.findConsent(itemId)).toBeUndefined();
});
