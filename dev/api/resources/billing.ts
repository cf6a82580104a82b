import type { Schema } from "@/services/api";
import {
  addRecord,
  createPage,
  defineHandler,
  findRecord,
  generateId,
  type Handler,
} from "../handler";

type Charge = Schema<"Charge">;

export function createCharge(fields: Partial<Charge> = {}): Charge {
  return {
    id: generateId(),
    clientId: generateId(),
    clientName: "Ana Ribeiro",
    amountCents: 20_000,
    description: "Consulta",
    method: "pix",
    interval: null,
    status: "pending",
    paymentUrl: "https://prumo.test/pay/token",
    pixCode: "000201pix",
    expiresAt: "2026-10-29T15:00:00Z",
    paidAt: null,
    refundedCents: 0,
    nextDueDate: null,
    renewals: [],
    createdAt: "2026-10-28T15:00:00Z",
    ...fields,
  };
}

interface BillingState {
  charges: Charge[];
  payments: Schema<"Payment">[];
  paymentAccount: Schema<"PaymentAccount">;
}

export function createBillingState(): BillingState {
  return {
    charges: [],
    payments: [],
    paymentAccount: { status: "linked", bankName: "Banco de Testes", supportsSubscriptions: true },
  };
}

export function createBillingHandlers(state: BillingState): Handler[] {
  const { charges } = state;
  return [
    defineHandler("get", "/charges", ({ query }) => ({
      ...createPage(charges.filter(({ status }) => status === (query.status ?? status))),
      summary: {
        month: "2026-10",
        salesCents: 0,
        pendingCents: 0,
        monthlyRecurringCents: 0,
        chargeCount: charges.length,
      },
      paymentAccount: state.paymentAccount,
    })),
    defineHandler("post", "/charges", ({ body }) => addRecord(charges, createCharge(body))),
    defineHandler("get", "/charges/{chargeId}", ({ params }) =>
      findRecord(charges, params.chargeId),
    ),
    defineHandler("post", "/charges/{chargeId}/cancellation", ({ params }) =>
      Object.assign(findRecord(charges, params.chargeId), { status: "cancelled" as const }),
    ),
    defineHandler("get", "/clients/{clientId}/charges", () => createPage(charges)),
    defineHandler("get", "/payments", () => createPage(state.payments)),
    defineHandler("get", "/payment-account", () => state.paymentAccount),
  ];
}
