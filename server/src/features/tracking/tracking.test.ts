import { expect } from "vitest";
import {
  createTestAsset,
  createTestDebt,
  getClientResource,
  saveTestEntry,
} from "../../../test/coachingFactories.ts";
import { createTestClient, getOverview } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

test("keeps an amount until a newer month has one", async ({ educator, client }) => {
  const asset = await createTestAsset(client, { month: "2026-07", valueCents: 100_000 });

  const { trend } = await saveTestEntry(educator, asset, "2026-09", 130_000);

  expect(trend).toEqual([
    { month: "2026-07", amountCents: 100_000 },
    { month: "2026-08", amountCents: 100_000 },
    { month: "2026-09", amountCents: 130_000 },
    { month: "2026-10", amountCents: 130_000 },
  ]);
});

test("has no items and no totals before the first entry", async ({ client }) => {
  await createTestAsset(client, { month: "2026-07" });

  expect(await getClientResource(client, "assets?month=2026-06")).toMatchObject({
    items: [],
    totals: null,
    trend: [],
  });
});

test("sums the records of a month", async ({ client }) => {
  await createTestAsset(client, {
    month: "2026-09",
    valueCents: 100_000,
    isEmergencyReserve: true,
  });
  await createTestAsset(client, { month: "2026-10", valueCents: 250_000 });

  expect(await getClientResource(client, "assets")).toMatchObject({
    totals: { valueCents: 350_000, reserveCents: 100_000 },
    trend: [{ amountCents: 100_000 }, { amountCents: 350_000 }],
  });
});

test("replaces the entry of the same month", async ({ educator, client }) => {
  const asset = await createTestAsset(client);

  const { entries } = await saveTestEntry(educator, asset, "2026-10", 5000);

  expect(entries).toEqual([{ month: "2026-10", amountCents: 5000 }]);
});

test("returns to the earlier amount when an entry is deleted", async ({ educator, client }) => {
  const asset = await createTestAsset(client, { month: "2026-07", valueCents: 100_000 });
  await saveTestEntry(educator, asset, "2026-09", 130_000);

  await educator.delete(`${asset.path}/entries/2026-09`);

  expect((await getOverview(client)).assetCents).toBe(100_000);
});

test("keeps a record's only entry", async ({ educator, client }) => {
  const asset = await createTestAsset(client);

  const response = await educator.delete(`${asset.path}/entries/2026-10`);

  expect(response.body.code).toBe("invalid_state");
  expect((await getOverview(client)).assetCents).toBe(100_000);
});

test.for([
  { month: "2026-11", amountCents: 100, expectedErrors: { month: "out_of_range" } },
  { month: "2026-10", amountCents: -1, expectedErrors: { amountCents: "out_of_range" } },
])(
  "rejects $amountCents for $month",
  async ({ month, amountCents, expectedErrors }, { educator, client }) => {
    const asset = await createTestAsset(client);

    const response = await educator.put(`${asset.path}/entries/${month}`, { amountCents });

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  },
);

test("answers 404 for an entry of another client's record", async ({ educator, client }) => {
  const asset = await createTestAsset(await createTestClient(educator));

  const response = await educator.put(`${client.path}/assets/${asset.id}/entries/2026-10`, {
    amountCents: 1,
  });

  expect(response.status).toBe(404);
});

test("shows net worth as assets minus debts in the overview's month", async ({
  educator,
  client,
}) => {
  const asset = await createTestAsset(client, { month: "2026-07", valueCents: 500_000 });
  await saveTestEntry(educator, asset, "2026-10", 900_000);
  await createTestDebt(client, { month: "2026-08", balanceCents: 180_000 });

  expect(await getOverview(client, "2026-09")).toMatchObject({
    assetCents: 500_000,
    debtCents: 180_000,
    netWorthCents: 320_000,
  });
});

test("shows no net worth without assets and debts", async ({ client }) => {
  expect(await getOverview(client)).toMatchObject({
    assetCents: null,
    debtCents: null,
    netWorthCents: null,
  });
});
