import { expect } from "vitest";
import {
  createClientResource,
  createTestDebt,
  createTestGoal,
  createTestLimit,
  getClientResource,
} from "../../../test/coachingFactories.ts";
import { getOverview } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import {
  createReadyPlan,
  generatePlan,
  importTestMonth,
  readPdfText,
} from "../../../test/planFactories.ts";
import { builtInPlanGenerator } from "../../planning/index.ts";

async function createFailedPlan(app, client) {
  app.context.planGenerator = { generateText: () => Promise.reject(new Error("timeout")) };
  const plan = await createReadyPlan(client);
  await app.skipJobDelays();
  await app.runJobs();
  app.context.planGenerator = builtInPlanGenerator;
  return plan;
}

test("moves from generating to ready", async ({ app, educator, client }) => {
  await importTestMonth(client, 10);
  const plan = await createClientResource(client, "plans", { month: "2026-09" });

  await app.runJobs();

  expect([plan.status, (await educator.get(plan.path)).body.status]).toEqual([
    "generating",
    "ready",
  ]);
});

test.for([5, 9])(
  "refuses a month of %i transactions",
  async (transactionCount, { educator, client }) => {
    await importTestMonth(client, transactionCount);

    const response = await educator.post(`${client.path}/plans`, { month: "2026-09" });

    expect([response.status, response.body.code]).toEqual([422, "not_enough_data"]);
  },
);

test("tells which months have enough data", async ({ client }) => {
  await importTestMonth(client, 10);

  const { months } = await getClientResource(client, "plans");

  expect(months.slice(0, 2)).toEqual([
    { month: "2026-10", transactionCount: 0, hasEnoughData: false },
    { month: "2026-09", transactionCount: 10, hasEnoughData: true },
  ]);
});

test("has the overview's totals", async ({ client }) => {
  const { totals } = await createReadyPlan(client);

  expect(totals).toMatchObject({
    incomeCents: 500_000,
    expenseCents: 58_000,
    balanceCents: 442_000,
  });
  expect(await getOverview(client, "2026-09")).toMatchObject(totals);
});

test("reports an exceeded limit and the saving of returning to it", async ({ client }) => {
  await createTestLimit(client, 50_000);

  expect(await createReadyPlan(client)).toMatchObject({
    topCategories: { kind: "overspent", items: [{ category: { key: "food" }, excessCents: 8000 }] },
    monthlySavingCents: 8000,
  });
});

test("prints both names, the figures, debts, goals and actions", async ({ educator, client }) => {
  await createTestDebt(client, { month: "2026-09", rate: 8 });
  await createTestGoal(client, { month: "2026-09" });
  const plan = await createReadyPlan(client);

  const text = await readPdfText(educator, plan);

  const expectedPhrases = [
    "Ana Teste",
    "Marina Educadora",
    "Balance R$ 4.420,00",
    "Overdraft R$ 1.800,00",
    "Needs R$ 1.200,00 a month",
    "Aim for R$ 520,00 in Food",
  ];
  expect(expectedPhrases.filter((phrase) => !text.includes(phrase))).toEqual([]);
});

test("writes the plan in the requested language", async ({ educator, client }) => {
  const plan = await createReadyPlan(client, { language: "pt-BR" });

  expect(await readPdfText(educator, plan)).toContain("Gaste até R$ 520,00 em Alimentação");
});

test("prints the change against the previous month", async ({ educator, client }) => {
  await importTestMonth(client, 25, "2026-08");

  expect(await readPdfText(educator, await createReadyPlan(client))).toContain(
    "R$ 580,00 +R$ 100,00 vs Aug",
  );
});

test("prints the progress on the last plan's tasks", async ({ educator, client }) => {
  const lastPlan = await createReadyPlan(client);
  const actionIds = lastPlan.actions.slice(0, 2).map((action) => action.id);
  await educator.post(`${lastPlan.path}/tasks`, { actionIds });
  await educator.patch(`${client.path}/tasks/${actionIds[0]}`, { done: true });
  await importTestMonth(client, 30, "2026-10");

  const plan = await generatePlan(client, { month: "2026-10" });

  expect(await readPdfText(educator, plan)).toContain("Progress on the September plan 1 of 2 done");
});

test("fails when the generator keeps failing", async ({ app, educator, client }) => {
  const plan = await createFailedPlan(app, client);

  expect((await educator.get(plan.path)).body).toMatchObject({ status: "failed", actions: [] });
});

test("generates a failed plan on retry", async ({ app, educator, client }) => {
  const plan = await createFailedPlan(app, client);

  await educator.post(`${plan.path}/retry`);
  await app.runJobs();

  expect((await educator.get(plan.path)).body.status).toBe("ready");
});

test("refuses to release a failed plan", async ({ app, educator, client }) => {
  const plan = await createFailedPlan(app, client);

  expect((await educator.put(`${plan.path}/release`)).body.code).toBe("invalid_state");
});
