import { expect, vi } from "vitest";
import { FakeOpenFinance } from "../../../dev/fakes/FakeOpenFinance.ts";
import {
  answerConsent,
  connectBank,
  createBankRow,
  getConnection,
  runDailySync,
  TEST_CPF,
} from "../../../test/bankFactories.ts";
import { createBrowser } from "../../../test/browser.ts";
import { getClientResource } from "../../../test/coachingFactories.ts";
import { createTestClient, listTransactions, signInClient } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { OpenFinanceError } from "../../providers/openFinance/OpenFinanceProvider.ts";
import { HOUR_MS } from "../../utils/dates.ts";

const APP_RETURN = { returnUrl: "prumo://banks" };
const ROWS_WITH_TOMORROW = [createBankRow(), createBankRow({ date: "2026-10-29" })];

async function getRedirectTarget(app, callbackUrl: string) {
  return (await createBrowser(app).openPage(callbackUrl)).headers.location;
}

test("lists a connection with its accounts and dated balances", async ({ client }) => {
  await connectBank(client, [
    createBankRow({ description: "SALARIO", amountCents: 500_000 }),
    createBankRow(),
  ]);
  const clientUser = await signInClient(client);

  const response = await clientUser.get(`${client.path}/connections`);

  expect(response.body.items).toMatchObject([
    {
      institution: "Itaú",
      status: "active",
      lastSyncAt: "2026-10-28T15:00:00.000Z",
      accounts: [{ name: "Conta Itaú", balanceCents: 496_000, balanceDate: "2026-10-28" }],
    },
  ]);
});

test("returns to the app's link after the consent", async ({ app, client }) => {
  const callbackUrl = await answerConsent(client, APP_RETURN);

  expect(await getRedirectTarget(app, callbackUrl)).toBe("prumo://banks?result=connected");
});

test("ends on Prumo's own page when returnUrl is not the app's", async ({ app, client }) => {
  const callbackUrl = await answerConsent(client, { returnUrl: "http://localhost:8081/banks" });

  const page = await createBrowser(app).openPage(await getRedirectTarget(app, callbackUrl));

  expect(page.text).toContain("Bank connected");
});

test("creates no connection when the consent is refused", async ({ app, client }) => {
  const callbackUrl = await answerConsent(client, APP_RETURN, null);

  expect(await getRedirectTarget(app, callbackUrl)).toBe("prumo://banks?result=cancelled");
  expect((await getClientResource(client, "connections")).items).toEqual([]);
});

test("revokes a consent whose connection could not be saved", async ({ app, client }) => {
  const { openFinance } = app.context;
  const getProviderConnection = vi
    .spyOn(openFinance, "getConnection")
    .mockRejectedValue(new OpenFinanceError("unavailable"));

  const target = await getRedirectTarget(app, await answerConsent(client, APP_RETURN));
  await app.runJobs();

  expect(target).toBe("prumo://banks?result=failed");
  expect(await openFinance.findConsent(getProviderConnection.mock.calls[0][0])).toBeUndefined();
});

test("accepts a callback once", async ({ app, client }) => {
  const callbackUrl = await answerConsent(client);
  await getRedirectTarget(app, callbackUrl);

  expect(await getRedirectTarget(app, callbackUrl)).toContain("result=expired");
});

test("refuses a callback after an hour", async ({ app, client }) => {
  const callbackUrl = await answerConsent(client);

  app.context.clock.advanceTime(HOUR_MS);

  expect(await getRedirectTarget(app, callbackUrl)).toContain("result=expired");
});

test.for(["529.982.247-26", "111.111.111-11", "5299822472"])(
  "rejects the CPF %s",
  async (taxId, { educator, client }) => {
    const response = await educator.post(`${client.path}/connect-sessions`, { taxId });

    expect(response.body.fieldErrors).toEqual({ taxId: "invalid" });
  },
);

test("answers 404 for reconnecting another client's connection", async ({ educator, client }) => {
  const { id } = await connectBank(await createTestClient(educator));

  const response = await educator.post(`${client.path}/connect-sessions`, {
    taxId: TEST_CPF,
    connectionId: id,
  });

  expect(response.status).toBe(404);
});

test("refuses to connect without a provider", async ({ app, educator, client }) => {
  app.context.openFinance = null;

  const response = await educator.post(`${client.path}/connect-sessions`, { taxId: TEST_CPF });

  expect(response.body.code).toBe("integration_unavailable");
});

test("reports a missing provider in the user's integrations", async ({ app, educator }) => {
  app.context.openFinance = null;

  expect((await educator.get("/me")).body.integrations).toMatchObject({
    openFinance: false,
    push: true,
  });
});

test("keeps past transactions and stops syncing after a revocation", async ({
  app,
  educator,
  client,
}) => {
  const connection = await connectBank(client, ROWS_WITH_TOMORROW);

  await educator.post(`${connection.path}/revocation`).expect(200);
  await runDailySync(app);

  expect(await listTransactions(client)).toMatchObject([{ date: "2026-10-05" }]);
  expect((await getConnection(client)).status).toBe("revoked");
  expect(await app.context.openFinance.findConsent(connection.itemId)).toBeUndefined();
});

test("keeps the accounts of a deleted connection", async ({ educator, client }) => {
  const connection = await connectBank(client);

  await educator.delete(connection.path).expect(204);

  expect(await getClientResource(client, "connections")).toMatchObject({
    items: [],
    unlinkedAccounts: [{ name: "Conta Itaú", transactionCount: 1 }],
  });
});

test("refuses to delete an account that the next sync would restore", async ({
  educator,
  client,
}) => {
  const { accounts } = await connectBank(client);

  const response = await educator.delete(`${client.path}/accounts/${accounts[0].id}`);

  expect(response.body.code).toBe("account_linked");
});

test("reactivates the same connection on reconnecting", async ({ app, client }) => {
  const { id, itemId } = await connectBank(client);
  await app.context.openFinance.setFailure(itemId, "consent_invalid");
  await runDailySync(app);

  await connectBank(client, [createBankRow()], { connectionId: id });

  expect((await getClientResource(client, "connections")).items).toMatchObject([
    { id, status: "active", error: null },
  ]);
});

test("replaces the earlier connection when a bank is linked twice", async ({ app, client }) => {
  const first = await connectBank(client);

  await connectBank(client);

  expect((await getClientResource(client, "connections")).items).toMatchObject([
    { accounts: [{ id: first.accounts[0].id, transactionCount: 1 }] },
  ]);
  expect(await app.context.openFinance.findConsent(first.itemId)).toBeUndefined();
});

test("keeps syncing after the fake bank restarts", async ({ app, client }) => {
  await connectBank(client, ROWS_WITH_TOMORROW);

  app.context.openFinance = new FakeOpenFinance(app.context);
  await runDailySync(app);

  expect(await listTransactions(client)).toHaveLength(2);
});
