import { eq, max, sql } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { sumIntegers } from "../../db/columns.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import {
  charges,
  paymentAccounts,
  payments,
  providerCharges,
  type ChargeRecord,
  type ProviderCharge,
} from "../../db/tables/billing.ts";
import {
  isOpenStatus,
  PROVIDER_STATUSES,
  type ChargeState,
  type ProviderPayment,
  type ProviderStatus,
} from "../../providers/billing/Billing.ts";
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from "../../utils/dates.ts";
import { createNotification } from "../notifications/service.ts";

export const PIX_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
/** A PIX can be refunded for 90 days; a cycle is created up to 10 days before it is paid. */
const REFUND_PERIOD_MS = 100 * DAY_MS;

/** `paid` here means that less than the charge's amount arrived. */
const CHARGE_STATUS_BY_PROVIDER_STATUS: Record<ProviderStatus, ChargeRecord["status"]> = {
  pending: "pending",
  active: "active_subscription",
  failed: "failed",
  cancelled: "cancelled",
  paid: "failed",
};

function getNextCheckTime({ kind, status, createdAt }: ProviderCharge, now: Date): Date | null {
  if (isOpenStatus(status))
    return addMilliseconds(now, kind === "immediate" ? PIX_CHECK_INTERVAL_MS : HOUR_MS);
  // A payment that settles just as its charge is cancelled shows on the next day's check.
  const watchDurationMs = status === "paid" ? REFUND_PERIOD_MS : 2 * DAY_MS;
  return now < addMilliseconds(createdAt, watchDurationMs) ? addMilliseconds(now, DAY_MS) : null;
}

async function recordPayment(
  context: Context,
  educatorId: string,
  row: ProviderCharge,
  charge: ChargeRecord | undefined,
  payment: ProviderPayment,
): Promise<void> {
  const { db } = context;
  const [savedPayment] = await db
    .insert(payments)
    .values({ ...payment, educatorId, chargeId: row.chargeId, isRenewal: row.kind === "cycle" })
    .onConflictDoNothing()
    .returning();
  if (savedPayment) {
    const content = { type: "sale_received" as const, amountCents: payment.amountCents };
    return createNotification(context, {
      recipientIds: [educatorId],
      clientId: charge?.clientId ?? null,
      subjectId: charge?.id ?? savedPayment.id,
      content,
    });
  }
  await db
    .update(payments)
    .set({ refundedCents: sql`greatest(${payments.refundedCents}, ${payment.refundedCents})` })
    .where(eq(payments.providerPaymentId, payment.providerPaymentId));
}

async function updateChargeStatus(
  db: Database,
  charge: ChargeRecord,
  row: ProviderCharge,
): Promise<void> {
  const isThisCharge = eq(charges.id, charge.id);
  const { paidCents, paidAt } = getOnlyRow(
    await db
      .select({ paidCents: sumIntegers(payments.amountCents), paidAt: max(payments.paidAt) })
      .from(payments)
      .where(eq(payments.chargeId, charge.id)),
  );
  const isPaid = charge.method !== "subscription" && paidCents >= charge.amountCents;
  // A link outlives each of its codes, and a subscription each of its cycles.
  const followsProvider = charge.method !== "link" && row.kind !== "cycle";
  const unpaidStatus = followsProvider
    ? CHARGE_STATUS_BY_PROVIDER_STATUS[row.status]
    : charge.status;
  await db
    .update(charges)
    .set({ status: isPaid ? "paid" : unpaidStatus, paidAt })
    .where(isThisCharge);
}

/**
 * Stores what the bank reported; null means that it never created the charge. Reports can repeat
 * and arrive out of order, so a status only moves forward and each payment is stored once.
 */
export function applyChargeState(
  context: Context,
  { id, chargeId }: ProviderCharge,
  state: ChargeState | null,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { db, clock } = context;
    const [charge] = chargeId
      ? await db.select().from(charges).where(eq(charges.id, chargeId)).for("no key update")
      : [];
    const [storedRow] = await db
      .select()
      .from(providerCharges)
      .where(eq(providerCharges.id, id))
      .for("update");
    if (!storedRow) return;

    const reportedStatus = state?.status ?? "failed";
    const isAdvance =
      PROVIDER_STATUSES.indexOf(reportedStatus) > PROVIDER_STATUSES.indexOf(storedRow.status);
    const row = { ...storedRow, status: isAdvance ? reportedStatus : storedRow.status };
    await db
      .update(providerCharges)
      .set({
        status: row.status,
        providerRef: state?.providerRef,
        pixCode: state?.pixCode ?? row.pixCode,
        nextCheckAt: getNextCheckTime(row, clock.getCurrentTime()),
      })
      .where(eq(providerCharges.id, id));

    const account = getOnlyRow(
      await db.select().from(paymentAccounts).where(eq(paymentAccounts.id, row.accountId)),
    );
    const educatorId = charge?.educatorId ?? account.educatorId;
    if (!educatorId) return;
    for (const payment of state?.payments ?? [])
      await recordPayment(context, educatorId, row, charge, payment);
    if (!charge) return;
    await updateChargeStatus(db, charge, row);
    if (isAdvance && row.kind === "cycle" && row.status === "failed") {
      const content = { type: "renewal_failed" as const, amountCents: charge.amountCents };
      await createNotification(context, {
        recipientIds: [educatorId],
        clientId: charge.clientId,
        subjectId: charge.id,
        content,
      });
    }
  });
}
