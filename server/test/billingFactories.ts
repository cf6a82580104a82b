import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { FAKE_BILLING_ACCOUNT } from "../dev/fakes/FakeBilling.ts";
import { simulatePayer } from "../dev/fakes/simulatePayer.ts";
import { findPaymentAccount, generateRequestRef } from "../src/features/billing/bankAccess.ts";
import { linkPaymentAccount } from "../src/features/billing/paymentAccounts.ts";

export const SUBSCRIPTION_FIELDS = {
  method: "subscription",
  interval: "monthly",
  cpf: "529.982.247-25",
};

/** Serves as both a `ChargeRequest` and its `ChargeKey`. */
export function createPixRequest(fields = {}) {
  return {
    kind: "immediate",
    requestRef: generateRequestRef(),
    providerRef: null,
    amountCents: 20_005,
    description: "Consulta",
    durationMs: 86_400_000,
    ...fields,
  };
}

export async function linkTestPaymentAccount({ app, id }) {
  if (await findPaymentAccount(app.context.db, id)) return;
  await linkPaymentAccount(
    app.context,
    id,
    { ...FAKE_BILLING_ACCOUNT, pixKey: randomUUID() },
    false,
  );
}

export function createChargeBody(client, fields = {}) {
  return {
    clientId: client.id,
    amountCents: 20_000,
    description: "Consulta",
    method: "pix",
    ...fields,
  };
}

/** Returns the charge with its API `path` and its `educator`. */
export async function createTestCharge(client, fields = {}) {
  const { educator } = client;
  await linkTestPaymentAccount(educator);
  const { body } = await educator.post("/charges", createChargeBody(client, fields)).expect(201);
  return { ...body, educator, path: `/charges/${body.id}` };
}

export async function reloadCharge(charge) {
  return (await charge.educator.get(charge.path).expect(200)).body;
}

export async function deliverEvent(app, { url, body }) {
  await supertest(app.server).post(new URL(url).pathname).send(body).expect(200);
  await app.runJobs();
}

/** Acts as the payer and delivers the bank's webhook. Returns the event. */
export async function settleCharge({ id, educator: { app } }, action = "pay") {
  const event = await simulatePayer(app.context, id, action);
  await deliverEvent(app, event);
  return event;
}
