import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { FAKE_BILLING_ACCOUNT, REFUSED_SECRET } from "../../../dev/fakes/FakeBilling.ts";
import { createPixRequest } from "../../../test/billingFactories.ts";
import { test } from "../../../test/fixtures.ts";
import { startPixApiMock } from "../../../test/pixApiMock.ts";

const PAYMENT_TIME = new Date("2026-10-28T15:00:00Z");

async function createFakeSetup({ context: { billing } }) {
  const acceptCharge = (providerRef) =>
    billing.setStatus(
      providerRef,
      /^\d{1,15}$/.test(providerRef) ? "active" : "paid",
      PAYMENT_TIME,
    );
  return { billing, acceptCharge, account: { ...FAKE_BILLING_ACCOUNT, pixKey: randomUUID() } };
}

async function createSubscriptionRequest({ billing, account }) {
  const terms = {
    contractId: "contract1",
    interval: "quarterly",
    firstDueDate: "2026-11-01",
    payer: { name: "Ana Teste", cpf: "52998224725" },
  };
  return createPixRequest({
    ...terms,
    kind: "subscription",
    requestRef: await billing.reserveSubscription(account),
  });
}

describe.each([
  ["fake", createFakeSetup],
  ["Pix API", () => startPixApiMock()],
])("Billing contract: %s", (_, createSetup) => {
  test("refuses wrong credentials", async ({ app }) => {
    const { billing, account } = await createSetup(app);

    const linking = billing.linkAccount(
      { ...account, clientSecret: REFUSED_SECRET },
      "https://prumo.example/events",
      () => true,
    );

    await expect(linking).rejects.toMatchObject({ code: "invalid_credentials" });
  });

  test("does not overwrite another system's webhook", async ({ app }) => {
    const { billing, account } = await createSetup(app);
    await billing.linkAccount(account, "https://shop.example/events", () => false);

    await expect(
      billing.linkAccount(account, "https://prumo.example/events", () => false),
    ).rejects.toMatchObject({ code: "webhook_in_use" });
  });

  test.for([
    ["immediate charge", async () => createPixRequest()],
    ["subscription", createSubscriptionRequest],
  ])("creates one pending %s for a repeated request", async ([, createRequest], { app }) => {
    const { billing, account } = await createSetup(app);
    const request = await createRequest({ billing, account });

    const firstState = await billing.createCharge(account, request);

    expect(firstState).toMatchObject({
      status: "pending",
      pixCode: expect.stringMatching(/^000201.+6304[0-9A-F]{4}$/),
    });
    expect(await billing.createCharge(account, request)).toEqual(firstState);
  });

  test("knows nothing of a charge that was never created", async ({ app }) => {
    const { billing, account } = await createSetup(app);

    expect(await billing.getStatus(account, createPixRequest())).toBeNull();
  });

  test("cancels a pending charge", async ({ app }) => {
    const { billing, account } = await createSetup(app);
    const request = createPixRequest();
    await billing.createCharge(account, request);

    expect((await billing.cancel(account, request)).status).toBe("cancelled");
  });

  test.for(["getStatus", "cancel"])(
    "%s reports the payment of a paid charge",
    async (operation, { app }) => {
      const { billing, account, acceptCharge } = await createSetup(app);
      const request = createPixRequest();
      await acceptCharge((await billing.createCharge(account, request)).providerRef);

      expect(await billing[operation](account, request)).toMatchObject({
        status: "paid",
        payments: [{ amountCents: 20_005, refundedCents: 0, paidAt: PAYMENT_TIME }],
      });
    },
  );

  test("collects a cycle of an authorized subscription", async ({ app }) => {
    const { billing, account, acceptCharge } = await createSetup(app);
    const { providerRef } = await billing.createCharge(
      account,
      await createSubscriptionRequest({ billing, account }),
    );
    await acceptCharge(providerRef);
    const request = createPixRequest({
      kind: "cycle",
      subscriptionRef: providerRef,
      dueDate: "2026-11-01",
    });

    await acceptCharge((await billing.createCharge(account, request)).providerRef);

    expect((await billing.getStatus(account, request)).status).toBe("paid");
  });

  test("cancels an authorized subscription", async ({ app }) => {
    const { billing, account, acceptCharge } = await createSetup(app);
    const request = await createSubscriptionRequest({ billing, account });
    await acceptCharge((await billing.createCharge(account, request)).providerRef);

    expect((await billing.cancel(account, request)).status).toBe("cancelled");
  });
});
