import { describe, expect } from "vitest";
import { connectBank, runDailySync } from "../../../test/bankFactories.ts";
import {
  createTestGoal,
  createTestLimit,
  createTestTask,
  getClientResource,
} from "../../../test/coachingFactories.ts";
import {
  createTestClient,
  createTestEducator,
  createTestTransaction,
  signInClient,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { createReadyPlan, generatePlan } from "../../../test/planFactories.ts";
import { DAY_MS } from "../../utils/dates.ts";

async function exceedLimit(client) {
  await createTestLimit(client, 50_000);
  await createTestTransaction(client, { amountCents: -52_000 });
}

async function getHome(educator) {
  return (await educator.get("/home").expect(200)).body;
}

describe("the educator's Home", () => {
  test("has no completed first step for a new account", async ({ educator }) => {
    expect((await getHome(educator)).firstSteps).toEqual({
      hasClient: false,
      hasTransactions: false,
      hasLimit: false,
      hasPlan: false,
    });
  });

  test("completes the first steps as they are taken", async ({ educator, client }) => {
    await exceedLimit(client);

    expect((await getHome(educator)).firstSteps).toEqual({
      hasClient: true,
      hasTransactions: true,
      hasLimit: true,
      hasPlan: false,
    });
  });

  test("shows an alert with the current excess", async ({ educator, client }) => {
    await exceedLimit(client);

    await createTestTransaction(client, { amountCents: -1000 });

    expect(await getHome(educator)).toMatchObject({
      limitAlerts: [{ clientName: "Ana Teste", category: { name: "Food" }, overCents: 3000 }],
    });
  });

  test("drops an alert after 7 days", async ({ app, educator, client }) => {
    await exceedLimit(client);

    app.context.clock.advanceTime(7 * DAY_MS + 1);

    expect((await getHome(educator)).limitAlerts).toEqual([]);
  });

  test("shows nothing of another educator's clients", async ({ app, client }) => {
    await exceedLimit(client);

    expect(await getHome(await createTestEducator(app))).toMatchObject({
      clientCount: 0,
      limitAlerts: [],
      attentionClients: [],
      firstSteps: { hasLimit: false },
    });
  });

  test("lists the clients needing attention, most urgent first", async ({ educator, client }) => {
    await createTestTransaction(client, {
      description: "Transferência enviada pelo Pix - Carlos Nunes",
    });
    await createTestTransaction(await createTestClient(educator, { name: "Bia" }), {
      date: "2026-09-01",
    });
    await exceedLimit(await createTestClient(educator, { name: "Caio" }));
    await createTestTransaction(await createTestClient(educator, { name: "Davi" }));

    expect((await getHome(educator)).attentionClients).toMatchObject([
      { name: "Caio", attentionReasons: ["over_limit"], overLimitCount: 1 },
      { name: "Bia", attentionReasons: ["stale_data"], lastTransactionDate: "2026-09-01" },
      { name: "Ana Teste", attentionReasons: ["review"], reviewCount: 1 },
    ]);
  });
});

describe("the Clients list", () => {
  test.for([
    ["consent_invalid", "bank_reconnect_required"],
    ["quota_exceeded", "bank_error"],
  ])(
    "reports a sync that failed with %s as %s",
    async ([failure, expectedReason], { app, educator, client }) => {
      await createTestClient(educator);
      await app.context.openFinance.setFailure((await connectBank(client)).itemId, failure);

      await runDailySync(app);

      expect((await educator.get("/clients?filter=attention")).body.items).toMatchObject([
        { id: client.id, attentionReasons: [expectedReason] },
      ]);
    },
  );

  test("reports a bank that has not synced for over 3 days", async ({ app, educator, client }) => {
    await connectBank(client);

    app.context.clock.advanceTime(3 * DAY_MS + 1);

    expect((await educator.get("/clients")).body.items).toMatchObject([
      {
        bankStatus: "connected",
        lastSyncAt: "2026-10-28T15:00:00.000Z",
        attentionReasons: ["stale_data"],
      },
    ]);
  });
});

describe("the client's Home", () => {
  test("sums today's expenses in the educator's time zone, without income or transfers", async ({
    app,
    client,
  }) => {
    app.context.clock.setTime("2026-10-29T02:00:00Z");
    const date = "2026-10-28";
    await createTestTransaction(client, { date, amountCents: -5890 });
    await createTestTransaction(client, { date, description: "APLICACAO POUPANCA" });
    await createTestTransaction(client, { date, description: "SALARIO", amountCents: 800_000 });
    await createTestTransaction(client, { date: "2026-10-27" });

    expect(await getClientResource(client, "home")).toMatchObject({
      today: date,
      todayExpenseCents: 5890,
      todayExpenses: [{ amountCents: -5890 }],
    });
  });

  test("has limits, goals and open tasks", async ({ client }) => {
    const clientUser = await signInClient(client);
    await exceedLimit(client);
    await createTestGoal(client, { savedCents: 372_000 });
    await createTestTask(client);

    expect((await clientUser.get(`${client.path}/home`)).body).toMatchObject({
      limits: [{ overCents: 2000 }],
      goals: [{ progressPercent: 62 }],
      nextTasks: [{ title: "Cancel the gym" }],
      attentionReasons: ["over_limit"],
    });
  });

  test("shows the latest released plan and no later draft", async ({ app, educator, client }) => {
    const plan = await createReadyPlan(client);
    await educator.put(`${plan.path}/release`);
    app.context.clock.advanceTime(1000);
    await generatePlan(client);

    expect((await getClientResource(client, "home")).latestPlan.id).toBe(plan.id);
  });
});
