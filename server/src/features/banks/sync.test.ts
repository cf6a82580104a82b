import { expect, vi } from "vitest";
import {
  connectBank,
  createBankRow,
  getConnection,
  runDailySync,
  setBankRows,
} from "../../../test/bankFactories.ts";
import { createTestLimit, listNotifications } from "../../../test/coachingFactories.ts";
import { listTransactions, signInClient } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { OpenFinanceError } from "../../providers/openFinance/OpenFinanceProvider.ts";
import { MINUTE_MS } from "../../utils/dates.ts";

const TOMORROW_ROW = createBankRow({ date: "2026-10-29" });

function createBankRows(rowCount: number, date: string) {
  return Array.from({ length: rowCount }, (_, index) =>
    createBankRow({ date, amountCents: -100 - index }),
  );
}

/** Calls `handleRequest` with the query before the fake bank answers each page. */
function interceptPageRequests({ context: { openFinance } }, handleRequest) {
  const listPage = openFinance.listTransactions.bind(openFinance);
  vi.spyOn(openFinance, "listTransactions").mockImplementation(async (itemId, accountId, query) => {
    await handleRequest(query);
    return listPage(itemId, accountId, query);
  });
}

test("saves categorized rows from every page", async ({ client }) => {
  await connectBank(client, createBankRows(60, "2026-10-05"));

  const transactions = await listTransactions(client);

  expect(transactions).toHaveLength(60);
  expect(transactions[0]).toMatchObject({ source: "open_finance", category: { key: "food" } });
});

test("fetches a year at first, and afterwards from 6 days before the last sync", async ({
  app,
  client,
}) => {
  const queries = [];
  interceptPageRequests(app, (query) => queries.push(query));
  await connectBank(client);

  await runDailySync(app);

  expect(queries).toEqual([
    { from: "2025-10-28", to: "2026-10-28" },
    { from: "2026-10-22", to: "2026-10-29" },
  ]);
});

test("alerts when a sync exceeds a limit", async ({ educator, client }) => {
  await createTestLimit(client);

  await connectBank(client, [createBankRow({ amountCents: -52_000 })]);

  expect(await listNotifications(educator)).toMatchObject([{ type: "limit_exceeded" }]);
});

test.for([
  { elapsedMinutes: 59, expectedBody: { code: "sync_too_soon" } },
  {
    elapsedMinutes: 60,
    expectedBody: { status: "updating", nextManualSyncAt: "2026-10-28T17:00:00.000Z" },
  },
])(
  "answers $expectedBody to a second Sync now after $elapsedMinutes minutes",
  async ({ elapsedMinutes, expectedBody }, { app, educator, client }) => {
    const { path } = await connectBank(client);
    await educator.post(`${path}/sync`).expect(202);
    app.context.clock.advanceTime(elapsedMinutes * MINUTE_MS);

    expect((await educator.post(`${path}/sync`)).body).toMatchObject(expectedBody);
  },
);

test("saves new rows on Sync now", async ({ app, educator, client }) => {
  const { path, itemId } = await connectBank(client);
  await app.context.openFinance.addPurchase(itemId, "DROGASIL", -900);

  await educator.post(`${path}/sync`);
  await app.runJobs();

  expect(await listTransactions(client)).toHaveLength(2);
});

test("changes nothing when a later page fails", async ({ app, client }) => {
  await connectBank(client, createBankRows(30, "2026-10-28"));
  const transactionsBefore = await listTransactions(client);
  await setBankRows(client, createBankRows(30, "2026-10-29"));
  interceptPageRequests(app, ({ cursor }) => {
    if (cursor) throw new OpenFinanceError("quota_exceeded");
  });

  await runDailySync(app);

  expect(await listTransactions(client)).toEqual(transactionsBefore);
  expect(await getConnection(client)).toMatchObject({
    status: "error",
    error: "quota_exceeded",
    lastSyncAt: "2026-10-28T15:00:00.000Z",
  });
});

test("catches up on the days missed while the quota was exhausted", async ({ app, client }) => {
  const { itemId } = await connectBank(client, [TOMORROW_ROW]);
  await app.context.openFinance.setFailure(itemId, "quota_exceeded");
  await runDailySync(app, 20);
  await app.context.openFinance.setFailure(itemId, null);

  await runDailySync(app);

  expect(await listTransactions(client)).toMatchObject([{ date: "2026-10-29" }]);
});

test.for(["unavailable", "rate_limited"])("retries after %s", async (code, { app, client }) => {
  const { itemId } = await connectBank(client);
  await app.context.openFinance.setFailure(itemId, code);
  await runDailySync(app);
  await app.context.openFinance.setFailure(itemId, null);

  await app.skipJobDelays();
  await app.runJobs();

  expect(await getConnection(client)).toMatchObject({ status: "active", error: null });
});

test("fetches nothing while the provider is refreshing", async ({ app, educator, client }) => {
  const { path } = await connectBank(client, []);
  await setBankRows(client, [createBankRow()]);
  vi.spyOn(app.context.openFinance, "getConnection").mockResolvedValue({
    status: "updating",
    institution: "Itaú",
  });

  await educator.post(`${path}/sync`);
  await app.runJobs();

  expect(await getConnection(client)).toMatchObject({
    status: "updating",
    accounts: [{ transactionCount: 0 }],
  });
});

test("notifies the client and the educator once when the consent expires", async ({
  app,
  educator,
  client,
}) => {
  const clientUser = await signInClient(client);
  const { id, itemId } = await connectBank(client);
  await app.context.openFinance.setFailure(itemId, "consent_invalid");

  await runDailySync(app);
  await runDailySync(app);

  const expectedNotification = {
    type: "bank_reconnect_required",
    subjectId: id,
    institution: "Itaú",
  };
  expect(await listNotifications(educator)).toMatchObject([expectedNotification]);
  expect(await listNotifications(clientUser)).toMatchObject([expectedNotification]);
});

test("discards rows fetched while the connection was being revoked", async ({
  app,
  educator,
  client,
}) => {
  const { path } = await connectBank(client, [TOMORROW_ROW]);
  interceptPageRequests(app, () => educator.post(`${path}/revocation`));

  await runDailySync(app);

  expect(await getConnection(client)).toMatchObject({
    status: "revoked",
    accounts: [{ transactionCount: 0 }],
  });
});

test("holds no database transaction during a provider call", async ({ app, client }) => {
  const openTransactionCounts = [];
  interceptPageRequests(app, async () => {
    const { rowCount } = await app.context.pool.query(
      "select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'",
    );
    openTransactionCounts.push(rowCount);
  });

  await connectBank(client);

  expect(openTransactionCounts).toEqual([0]);
});
