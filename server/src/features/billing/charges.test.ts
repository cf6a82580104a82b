import { expect } from "vitest";
import { simulatePayer } from "../../../dev/fakes/simulatePayer.ts";
import {
  createChargeBody,
  createTestCharge,
  deliverEvent,
  linkTestPaymentAccount,
  reloadCharge,
  settleCharge,
  SUBSCRIPTION_FIELDS,
} from "../../../test/billingFactories.ts";
import { createApiCaller, createTestClient, signInClient } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { providerCharges } from "../../db/tables/billing.ts";
import { DAY_MS, MINUTE_MS } from "../../utils/dates.ts";
import { pollChargesJob } from "./jobs.ts";

async function pollAfter(app, durationMs) {
  app.context.clock.advanceTime(durationMs);
  await pollChargesJob.run(app.context);
  await app.runJobs();
}

async function listNotificationTypes(user) {
  return (await user.get("/notifications")).body.items.map(({ type }) => type);
}

async function getSummary(educator) {
  return (await educator.get("/charges")).body.summary;
}

test("marks a PIX paid on the bank's event, and tells the educator", async ({
  educator,
  client,
}) => {
  const charge = await createTestCharge(client);

  await settleCharge(charge);

  expect(await reloadCharge(charge)).toMatchObject({
    status: "paid",
    pixCode: null,
    paidAt: "2026-10-28T15:00:00.000Z",
  });
  expect(await listNotificationTypes(educator)).toEqual(["sale_received"]);
});

test("stores one payment and one notice for repeated events", async ({ app, educator, client }) => {
  const event = await simulatePayer(app.context, (await createTestCharge(client)).id, "pay");

  await Promise.all([1, 2, 3].map(() => deliverEvent(app, event)));
  await pollAfter(app, 2 * DAY_MS);

  expect((await educator.get("/payments")).body.items).toHaveLength(1);
  expect(await listNotificationTypes(educator)).toEqual(["sale_received"]);
});

test("subtracts a refund whose event arrives before the payment's", async ({
  app,
  educator,
  client,
}) => {
  const charge = await createTestCharge(client);
  const paymentEvent = await simulatePayer(app.context, charge.id, "pay");
  const refundEvent = await app.context.billing.refundPayment(paymentEvent.body.pix[0].txid, 5000);

  await deliverEvent(app, refundEvent);
  await deliverEvent(app, paymentEvent);

  expect((await getSummary(educator)).salesCents).toBe(15_000);
  expect(await listNotificationTypes(educator)).toEqual(["sale_received"]);
});

test("lets a late paid event override a cancellation", async ({ app, client }) => {
  const charge = await createTestCharge(client);
  await pollAfter(app, DAY_MS);

  await settleCharge(charge);

  expect((await reloadCharge(charge)).status).toBe("paid");
});

test("ignores an event that the bank does not confirm", async ({ app, client }) => {
  const charge = await createTestCharge(client);
  const [{ providerRef }] = await app.context.db.select().from(providerCharges);

  await deliverEvent(app, await app.context.billing.setStatus(providerRef, "pending", new Date()));

  expect((await reloadCharge(charge)).status).toBe("pending");
});

test("refuses a webhook with an unknown token", async ({ app }) => {
  expect((await createApiCaller(app).post("/billing-events/unknown/pix", { pix: [] })).status).toBe(
    401,
  );
});

test.for([
  [DAY_MS - MINUTE_MS, "pending"],
  [DAY_MS, "cancelled"],
])("after %i ms, an unpaid PIX is %s", async ([durationMs, expectedStatus], { app, client }) => {
  const charge = await createTestCharge(client);

  await pollAfter(app, durationMs);

  expect((await reloadCharge(charge)).status).toBe(expectedStatus);
});

test("finds a payment whose event was missed, even at expiry", async ({ app, client }) => {
  const charge = await createTestCharge(client);
  await simulatePayer(app.context, charge.id, "pay");

  await pollAfter(app, DAY_MS);

  expect((await reloadCharge(charge)).status).toBe("paid");
});

test("reports a cancellation that the bank did not carry out", async ({
  app,
  educator,
  client,
}) => {
  const charge = await createTestCharge(client);
  app.context.billing.cancel = app.context.billing.getStatus;

  const response = await educator.post(`/charges/${charge.id}/cancellation`);

  expect(response.body.code).toBe("bank_refused");
});

test("creates one charge for a retried request", async ({ app, educator, client }) => {
  await linkTestPaymentAccount(educator);
  const postCharge = () =>
    educator.post("/charges", createChargeBody(client)).set("Idempotency-Key", "key").expect(201);

  await Promise.all([postCharge(), postCharge()]);

  expect((await getSummary(educator)).chargeCount).toBe(1);
  expect(await app.context.db.$count(providerCharges)).toBe(1);
});

test("refuses a charge while the bank is down, and stores none", async ({
  app,
  educator,
  client,
}) => {
  await linkTestPaymentAccount(educator);
  app.context.billing.isAvailable = false;

  const response = await educator.post("/charges", createChargeBody(client));

  expect(response.body.code).toBe("bank_unavailable");
  expect((await getSummary(educator)).chargeCount).toBe(0);
});

test("refuses a charge with no payment account", async ({ educator, client }) => {
  expect((await educator.post("/charges", createChargeBody(client))).body.code).toBe(
    "payment_account_required",
  );
});

test("rejects an invalid amount and CPF", async ({ educator, client }) => {
  const response = await educator.post(
    "/charges",
    createChargeBody(client, { ...SUBSCRIPTION_FIELDS, amountCents: 0, cpf: "111.111.111-11" }),
  );

  expect(Object.keys(response.body.fieldErrors)).toEqual(["amountCents", "cpf"]);
});

test.for([{ method: "pix" }, { method: "link" }, SUBSCRIPTION_FIELDS])(
  "cancels a $method charge",
  async (fields, { educator, client }) => {
    const charge = await createTestCharge(client, fields);

    expect((await educator.post(`${charge.path}/cancellation`)).body.status).toBe("cancelled");
  },
);

test("keeps the status when the bank is down during a cancellation", async ({
  app,
  educator,
  client,
}) => {
  const charge = await createTestCharge(client);
  app.context.billing.isAvailable = false;

  await educator.post(`${charge.path}/cancellation`).expect(503);

  expect((await reloadCharge(charge)).status).toBe("pending");
});

test("shows a client only their own open charges", async ({ educator, client }) => {
  const openCharge = await createTestCharge(client);
  await settleCharge(await createTestCharge(client));
  await createTestCharge(await createTestClient(educator));

  expect(
    (await (await signInClient(client)).get(`${client.path}/charges`)).body.items,
  ).toMatchObject([{ id: openCharge.id }]);
});

test("searches descriptions without regard to accents", async ({ educator, client }) => {
  await createTestCharge(client, { description: "Revisão anual" });
  await createTestCharge(client);

  expect((await educator.get("/charges?search=REVISAO")).body.items).toMatchObject([
    { description: "Revisão anual" },
  ]);
});

test("cancels a deleted client's subscription and its cycle at the bank", async ({
  app,
  educator,
  client,
}) => {
  await settleCharge(await createTestCharge(client, SUBSCRIPTION_FIELDS));

  await educator.delete(client.path);
  await app.runJobs();

  expect(await app.context.db.select().from(providerCharges)).toMatchObject([
    { status: "cancelled" },
    { status: "cancelled" },
  ]);
});

test("keeps a deleted client's payment as an amount with no identity", async ({
  educator,
  client,
}) => {
  await settleCharge(await createTestCharge(client));

  await educator.delete(client.path);

  expect((await educator.get("/payments")).body.items).toMatchObject([
    { amountCents: 20_000, clientName: null, description: null },
  ]);
});

test("counts no sale when a subscription is authorized", async ({ educator, client }) => {
  const charge = await createTestCharge(client, SUBSCRIPTION_FIELDS);

  await settleCharge(charge);

  expect(await reloadCharge(charge)).toMatchObject({
    status: "active_subscription",
    nextDueDate: "2026-10-31",
  });
  expect(await getSummary(educator)).toMatchObject({
    salesCents: 0,
    monthlyRecurringCents: 20_000,
  });
});

test.for([
  ["monthly", 26, ["2026-11-30", "2026-10-31"]],
  ["monthly", 25, ["2026-10-31"]],
  ["quarterly", 88, ["2027-01-31", "2026-10-31"]],
])(
  "a %s subscription has, after %i days, the cycles %j",
  async ([interval, dayCount, expectedDates], { app, client }) => {
    const charge = await createTestCharge(client, { ...SUBSCRIPTION_FIELDS, interval });
    await settleCharge(charge);

    await pollAfter(app, dayCount * DAY_MS);

    expect((await reloadCharge(charge)).renewals.map(({ dueDate }) => dueDate)).toEqual(
      expectedDates,
    );
  },
);

test.for([
  ["pay", "sale_received", 20_000],
  ["decline", "renewal_failed", 0],
])(
  "when the payer's bank does %s a renewal, sends %s and keeps the subscription",
  async ([action, expectedType, salesCents], { educator, client }) => {
    const charge = await createTestCharge(client, SUBSCRIPTION_FIELDS);
    await settleCharge(charge);

    await settleCharge(charge, action);

    expect(await listNotificationTypes(educator)).toEqual([expectedType]);
    expect(await getSummary(educator)).toMatchObject({ salesCents, monthlyRecurringCents: 20_000 });
  },
);
