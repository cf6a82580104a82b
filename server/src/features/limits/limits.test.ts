import { expect } from "vitest";
import { createTestLimit, getClientResource } from "../../../test/coachingFactories.ts";
import {
  createTestEducator,
  createTestTransaction,
  getCategoryId,
  getOverview,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

async function listMonthlyAmounts(client, months: string[]) {
  const lists = await Promise.all(
    months.map((month) => getClientResource(client, `limits?month=${month}`)),
  );
  return lists.map((list) => list.items[0].monthlyCents);
}

test.for([
  { spentCents: 39_999, status: "within", leftCents: 10_001, overCents: 0 },
  { spentCents: 40_000, status: "near", leftCents: 10_000, overCents: 0 },
  { spentCents: 50_000, status: "near", leftCents: 0, overCents: 0 },
  { spentCents: 52_000, status: "over", leftCents: 0, overCents: 2000 },
])("reports $spentCents spent of 50000 as $status", async (expectedUsage, { client }) => {
  await createTestTransaction(client, { amountCents: -expectedUsage.spentCents });

  expect(await createTestLimit(client)).toMatchObject(expectedUsage);
});

test("subtracts a refund from the amount spent", async ({ educator, client }) => {
  await createTestTransaction(client, { amountCents: -52_000 });
  await createTestTransaction(client, {
    amountCents: 5000,
    categoryId: await getCategoryId(educator, "food"),
  });

  expect(await createTestLimit(client)).toMatchObject({ spentCents: 47_000, overCents: 0 });
});

test("lists exceeded limits first", async ({ client }) => {
  await createTestLimit(client, 50_000, "food");
  await createTestLimit(client, 2000, "transport");
  await createTestTransaction(client, { amountCents: -45_000 });
  await createTestTransaction(client, { description: "Uber *Trip", amountCents: -2500 });

  const { items } = await getClientResource(client, "limits");

  expect(items.map((limit) => limit.category.name)).toEqual(["Transport", "Food"]);
});

test("totals only the categories that have a limit", async ({ client }) => {
  await createTestLimit(client, 50_000, "food");
  await createTestLimit(client, 20_000, "health");
  await createTestTransaction(client, { amountCents: -52_000 });
  await createTestTransaction(client, { description: "Uber *Trip", amountCents: -2500 });

  const { totals } = await getClientResource(client, "limits");

  expect(totals).toEqual({
    monthlyCents: 70_000,
    spentCents: 52_000,
    leftCents: 18_000,
    overCents: 0,
  });
});

test("reports a month without transactions as no data", async ({ client }) => {
  await createTestTransaction(client);

  expect((await getClientResource(client, "limits?month=2026-09")).hasTransactions).toBe(false);
});

test("applies the first amount to earlier months and each change from its month on", async ({
  app,
  educator,
  client,
}) => {
  const limit = await createTestLimit(client, 50_000);
  await educator.patch(limit.path, { monthlyCents: 60_000 });
  app.context.clock.setTime("2026-12-05T15:00:00Z");

  await educator.patch(limit.path, { monthlyCents: 70_000 });

  expect(
    await listMonthlyAmounts(client, ["2026-09", "2026-10", "2026-11", "2026-12", "2027-01"]),
  ).toEqual([50_000, 60_000, 60_000, 70_000, 70_000]);
});

test("suggests the rounded average of the last 3 complete months", async ({ client }) => {
  const centsByMonth = {
    "2026-06": 99_000,
    "2026-07": 40_000,
    "2026-08": 45_000,
    "2026-09": 51_500,
    "2026-10": 1000,
  };
  for (const [month, cents] of Object.entries(centsByMonth)) {
    await createTestTransaction(client, { date: `${month}-05`, amountCents: -cents });
  }

  const { suggestions } = await getClientResource(client, "limits");

  expect(suggestions).toMatchObject([
    { category: { key: "food" }, averageCents: 45_500, suggestedCents: 46_000, hasLimit: false },
  ]);
});

test("suggests a flexible category before a larger fixed cost", async ({ client }) => {
  await createTestTransaction(client, { description: "ALUGUEL", amountCents: -250_000 });
  await createTestTransaction(client, { description: "IFOOD", amountCents: -4000 });

  const { suggestions } = await getClientResource(client, "limits");

  expect(suggestions.map(({ category }) => category.key)).toEqual(["food", "housing"]);
});

test("suggests from the current month when there is no earlier one", async ({ client }) => {
  await createTestTransaction(client, { amountCents: -12_345 });

  expect((await getClientResource(client, "limits")).suggestions).toMatchObject([
    { suggestedCents: 13_000 },
  ]);
});

test("shows the limit beside its category on the overview", async ({ client }) => {
  await createTestLimit(client);
  await createTestTransaction(client, { amountCents: -52_000 });

  expect((await getOverview(client)).categories).toMatchObject([
    { limitCents: 50_000, overCents: 2000 },
  ]);
});

test("rejects a second limit for one category", async ({ educator, client }) => {
  const { categoryId } = await createTestLimit(client);

  const response = await educator.post(`${client.path}/limits`, { categoryId, monthlyCents: 100 });

  expect(response.body.fieldErrors).toEqual({ categoryId: "already_exists" });
});

test.for(["salary", "own_transfer"])(
  "rejects a limit for %s",
  async (key, { educator, client }) => {
    const categoryId = await getCategoryId(educator, key);

    const response = await educator.post(`${client.path}/limits`, {
      categoryId,
      monthlyCents: 100,
    });

    expect(response.body.fieldErrors).toEqual({ categoryId: "invalid" });
  },
);

test("answers 404 for another educator's category", async ({ app, educator, client }) => {
  const categoryId = await getCategoryId(await createTestEducator(app), "food");

  const response = await educator.post(`${client.path}/limits`, { categoryId, monthlyCents: 100 });

  expect(response.status).toBe(404);
});
