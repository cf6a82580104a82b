import { desc, eq } from "drizzle-orm";
import type { Context } from "../../src/context.ts";
import { getOnlyRow } from "../../src/db/database.ts";
import { charges, providerCharges, type ProviderCharge } from "../../src/db/tables/billing.ts";
import { getCycleDate, MIN_LEAD_DAYS } from "../../src/features/billing/cycles.ts";
import { refreshChargeJob } from "../../src/features/billing/jobs.ts";
import { ensurePixCode } from "../../src/features/billing/service.ts";
import { addDays } from "../../src/utils/dates.ts";
import type { DevContext } from "../devContext.ts";
import type { WebhookEvent } from "./FakeBilling.ts";

export const PAYER_ACTIONS = ["pay", "decline", "refund"] as const;
export type PayerAction = (typeof PAYER_ACTIONS)[number];

function listProviderCharges({ db }: Context, chargeId: string): Promise<ProviderCharge[]> {
  const { kind, cycleIndex, createdAt } = providerCharges;
  // "cycle" sorts before "subscription", so the latest cycle comes first.
  return db
    .select()
    .from(providerCharges)
    .where(eq(providerCharges.chargeId, chargeId))
    .orderBy(kind, desc(cycleIndex), desc(createdAt));
}

/** Runs at once what the queue would run for the charge. */
export async function refreshCharge(context: Context, chargeId: string): Promise<void> {
  for (const { id } of await listProviderCharges(context, chargeId))
    await refreshChargeJob.run(context, { providerChargeId: id });
}

/**
 * Acts at the fake bank and returns its webhook. Paying a pending subscription authorizes it, and
 * paying or declining an active one settles its next cycle, however far ahead that is.
 */
export async function simulatePayer(
  context: DevContext,
  chargeId: string,
  action: PayerAction,
): Promise<WebhookEvent> {
  const charge = getOnlyRow(
    await context.db.select().from(charges).where(eq(charges.id, chargeId)),
  );
  await ensurePixCode(context, charge);
  const latestRow = getOnlyRow(await listProviderCharges(context, chargeId));
  if (action === "refund")
    return context.billing.refundPayment(latestRow.requestRef, charge.amountCents);

  if (charge.status === "active_subscription" && latestRow.status !== "pending") {
    const creationDate = addDays(
      getCycleDate(charge, (latestRow.cycleIndex ?? -1) + 1),
      -MIN_LEAD_DAYS,
    );
    await refreshCharge(
      { ...context, clock: { getCurrentTime: () => new Date(`${creationDate}T15:00:00Z`) } },
      chargeId,
    );
  }
  if (charge.status === "active_subscription") await refreshCharge(context, chargeId);
  const { kind, requestRef } = getOnlyRow(await listProviderCharges(context, chargeId));
  const successStatus = kind === "subscription" ? "active" : "paid";
  return context.billing.setStatus(
    requestRef,
    action === "pay" ? successStatus : "failed",
    context.clock.getCurrentTime(),
  );
}
