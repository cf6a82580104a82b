import { randomUUID } from "node:crypto";
import type { ClientRecord } from "../../src/db/clientRecords.ts";
import { linkPaymentAccount } from "../../src/features/billing/paymentAccounts.ts";
import { cancelCharge, createCharge } from "../../src/features/billing/service.ts";
import { DAY_MS } from "../../src/utils/dates.ts";
import type { DevContext } from "../devContext.ts";
import { FAKE_BILLING_ACCOUNT } from "../fakes/FakeBilling.ts";
import { refreshCharge, simulatePayer, type PayerAction } from "../fakes/simulatePayer.ts";
import { createPastContext } from "./pastContext.ts";
import type { SeededPractice } from "./seededPractice.ts";

const SUBSCRIPTION = { method: "subscription", interval: "monthly", cpf: "52998224725" } as const;

interface SeedCharge {
  client: ClientRecord;
  description: string;
  amountCents: number;
  terms: { method: "pix" | "link" } | typeof SUBSCRIPTION;
  daysAgo: number;
  events: [action: PayerAction | "cancel", daysAgo: number][];
}

function listSeedCharges({
  ana,
  bruno,
  camila,
  diego,
  felipe,
  gabriela,
  henrique,
}: SeededPractice["clients"]): SeedCharge[] {
  const [pix, link] = [{ method: "pix" }, { method: "link" }] as const;
  const monthlyPlan = { description: "Acompanhamento mensal", terms: SUBSCRIPTION };
  return [
    {
      ...monthlyPlan,
      client: camila,
      amountCents: 45_000,
      daysAgo: 66,
      events: [
        ["pay", 66],
        ["pay", 63],
        ["pay", 33],
        ["pay", 2],
      ],
    },
    {
      ...monthlyPlan,
      client: bruno,
      amountCents: 29_000,
      daysAgo: 38,
      events: [
        ["pay", 38],
        ["pay", 35],
        ["decline", 4],
      ],
    },
    {
      client: gabriela,
      description: "Planejamento anual da família",
      amountCents: 240_000,
      terms: link,
      daysAgo: 3,
      events: [["pay", 1]],
    },
    {
      client: henrique,
      description: "Diagnóstico financeiro",
      amountCents: 35_000,
      terms: pix,
      daysAgo: 0.2,
      events: [["pay", 0.1]],
    },
    {
      client: felipe,
      description: "Consulta avulsa",
      amountCents: 20_000,
      terms: pix,
      daysAgo: 12,
      events: [["cancel", 11]],
    },
    {
      client: diego,
      description: "Revisão do orçamento",
      amountCents: 45_000,
      terms: link,
      daysAgo: 2,
      events: [],
    },
    {
      client: ana,
      description: "Consulta do mês",
      amountCents: 20_000,
      terms: pix,
      daysAgo: 0.01,
      events: [],
    },
  ];
}

export async function seedBilling(
  context: DevContext,
  { educator, clients }: SeededPractice,
): Promise<void> {
  await linkPaymentAccount(
    context,
    educator.id,
    { ...FAKE_BILLING_ACCOUNT, pixKey: educator.email, merchantName: educator.name },
    true,
  );
  const getContext = (daysAgo: number): DevContext => ({
    ...context,
    clock: createPastContext(context, daysAgo * DAY_MS).clock,
  });
  for (const { client, terms, daysAgo, events, ...fields } of listSeedCharges(clients)) {
    const chargeId = randomUUID();
    await createCharge(getContext(daysAgo), client, chargeId, {
      ...fields,
      ...terms,
      clientId: client.id,
    });
    for (const [action, eventDaysAgo] of events) {
      const eventContext = getContext(eventDaysAgo);
      if (action === "cancel") await cancelCharge(eventContext, educator.id, chargeId);
      else await simulatePayer(eventContext, chargeId, action);
      await refreshCharge(eventContext, chargeId);
    }
  }
}
