import { expect } from "vitest";
import {
  createTestDebt,
  getClientResource,
  saveTestEntry,
} from "../../../test/coachingFactories.ts";
import { test } from "../../../test/fixtures.ts";

test("projects the payoff from the payment and the rate", async ({ client }) => {
  const debt = await createTestDebt(client, {
    balanceCents: 100_000,
    rate: 10,
    monthlyPaymentCents: 40_000,
  });

  expect(debt).toMatchObject({
    status: "decreasing",
    monthlyInterestCents: 10_000,
    payoffMonth: "2027-02",
  });
  expect(debt.projection.map((entry) => entry.amountCents)).toEqual([70_000, 37_000, 700, 0]);
});

test("projects from the recent decrease when no payment is set", async ({ educator, client }) => {
  const debt = await createTestDebt(client, { month: "2026-08", balanceCents: 100_000, rate: 8 });

  expect(await saveTestEntry(educator, debt, "2026-10", 60_000)).toMatchObject({
    payoffMonth: "2027-01",
    paidPercent: 40,
  });
});

test("expects a payment in the current month until it has an entry", async ({ client }) => {
  const debt = await createTestDebt(client, {
    month: "2026-09",
    balanceCents: 40_000,
    monthlyPaymentCents: 40_000,
  });

  expect(debt.payoffMonth).toBe("2026-10");
});

test.for([
  { status: "not_decreasing", fields: { rate: 8, monthlyPaymentCents: 14_400 } },
  { status: "not_decreasing", fields: { monthlyPaymentCents: 1 } },
  { status: "not_decreasing", fields: { month: "2026-05" } },
  { status: "unknown", fields: { rate: 8 } },
  { status: "paid_off", fields: { balanceCents: 0 } },
])(
  "gives $fields the status $status and no payoff month",
  async ({ status, fields }, { client }) => {
    expect(await createTestDebt(client, fields)).toMatchObject({
      status,
      payoffMonth: null,
      projection: [],
    });
  },
);

test("lists the highest rate first and paid debts last", async ({ client }) => {
  await createTestDebt(client, { creditor: "Store", rate: 20, balanceCents: 0 });
  await createTestDebt(client, { creditor: "Loan", rate: 3 });
  await createTestDebt(client, { creditor: "Card", rate: 14.9 });

  const { items } = await getClientResource(client, "debts");

  expect(items.map((debt) => debt.creditor)).toEqual(["Card", "Loan", "Store"]);
});

test("totals the open debts, with the latest payoff month", async ({ client }) => {
  await createTestDebt(client, { balanceCents: 100_000, rate: 10, monthlyPaymentCents: 40_000 });
  await createTestDebt(client, { balanceCents: 20_000, monthlyPaymentCents: 10_000 });
  await createTestDebt(client, { balanceCents: 0, monthlyPaymentCents: 5000 });

  expect((await getClientResource(client, "debts")).totals).toEqual({
    balanceCents: 120_000,
    monthlyInterestCents: 10_000,
    monthlyPaymentCents: 50_000,
    payoffMonth: "2027-02",
  });
});
