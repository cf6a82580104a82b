import { and, eq, inArray, isNull, lt, lte, notExists, or, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import {
  charges,
  paymentAccounts,
  providerCharges,
  type ChargeRecord,
  type ProviderCharge,
} from "../../db/tables/billing.ts";
import { enqueueJob, type Job } from "../../jobs/job.ts";
import { BillingError, isOpenStatus, type ChargeState } from "../../providers/billing/Billing.ts";
import { addMilliseconds, DEFAULT_TIME_ZONE, getLocalDate, MINUTE_MS } from "../../utils/dates.ts";
import { applyChargeState } from "./applyState.ts";
import { createBankAccess, generateRequestRef, type BankAccess } from "./bankAccess.ts";
import { getCurrentCycle } from "./cycles.ts";

/** An account is stored with no educator while its credentials are being verified. */
const VERIFICATION_DURATION_MS = 2 * MINUTE_MS;

export const isOpenAtProvider = inArray(providerCharges.status, ["pending", "active"]);

export function isChargeOpen({ status }: ChargeRecord): boolean {
  return status === "pending" || status === "active_subscription";
}

export async function enqueueRefreshes(db: Database, condition: SQL | undefined): Promise<void> {
  for (const { id } of await db
    .select({ id: providerCharges.id })
    .from(providerCharges)
    .where(condition)) {
    await enqueueJob(db, refreshChargeJob, { providerChargeId: id }, { key: id });
  }
}

/** Returns null if the bank refuses the cycle, which then counts as a failed renewal. */
async function issueCycle(
  db: Database,
  { billing, credentials }: BankAccess,
  charge: ChargeRecord,
  cycle: ProviderCharge,
): Promise<ChargeState | null> {
  const { providerRef } = getOnlyRow(
    await db
      .select()
      .from(providerCharges)
      .where(
        and(eq(providerCharges.chargeId, charge.id), eq(providerCharges.kind, "subscription")),
      ),
  );
  if (!providerRef || !cycle.dueDate)
    throw new Error(`cycle ${cycle.id} has no subscription providerRef or dueDate`);
  const { amountCents, description } = charge;
  try {
    return await billing.createCharge(credentials, {
      kind: "cycle",
      requestRef: cycle.requestRef,
      subscriptionRef: providerRef,
      dueDate: cycle.dueDate,
      amountCents,
      description,
    });
  } catch (error) {
    if (error instanceof BillingError && error.code === "refused") return null;
    throw error;
  }
}

async function scheduleCycle(
  { db, clock }: Context,
  charge: ChargeRecord,
  accountId: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  const cycle = getCurrentCycle(charge, getLocalDate(now, DEFAULT_TIME_ZONE));
  const [row] = await db
    .insert(providerCharges)
    .values({
      ...cycle,
      kind: "cycle",
      accountId,
      chargeId: charge.id,
      requestRef: generateRequestRef(),
      nextCheckAt: now,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (row) await enqueueRefreshes(db, eq(providerCharges.id, row.id));
}

/** Deletes the credentials of unlinked accounts once nothing is open at their bank. */
async function deleteUnlinkedAccounts({ db, clock }: Context): Promise<void> {
  const openRows = db
    .select()
    .from(providerCharges)
    .where(and(eq(providerCharges.accountId, paymentAccounts.id), isOpenAtProvider));
  const isVerified = lt(
    paymentAccounts.createdAt,
    addMilliseconds(clock.getCurrentTime(), -VERIFICATION_DURATION_MS),
  );
  await db
    .delete(paymentAccounts)
    .where(and(isNull(paymentAccounts.educatorId), isVerified, notExists(openRows)));
}

/** Reads one provider charge from the bank, or cancels it there if it has expired or is no longer needed. */
export const refreshChargeJob: Job<{ providerChargeId: string }> = {
  name: "refresh_charge",
  // The poll queues it again after that.
  maxAttempts: 4,
  async run(context, { providerChargeId }) {
    const [records] = await context.db
      .select({ row: providerCharges, account: paymentAccounts, charge: charges })
      .from(providerCharges)
      .innerJoin(paymentAccounts, eq(paymentAccounts.id, providerCharges.accountId))
      .leftJoin(charges, eq(charges.id, providerCharges.chargeId))
      .where(eq(providerCharges.id, providerChargeId));
    if (!records || !context.billing) return;
    const { row, account, charge } = records;
    const access = createBankAccess(context, account);

    const hasExpired = row.expiresAt !== null && row.expiresAt <= context.clock.getCurrentTime();
    if (!charge || !isChargeOpen(charge) || !account.educatorId || hasExpired) {
      const operation = isOpenStatus(row.status) ? "cancel" : "getStatus";
      return applyChargeState(
        context,
        row,
        await access.billing[operation](access.credentials, row),
      );
    }
    const isUnissuedCycle =
      row.kind === "cycle" && row.providerRef === null && row.status === "pending";
    const state = isUnissuedCycle
      ? await issueCycle(context.db, access, charge, row)
      : await access.billing.getStatus(access.credentials, row);
    await applyChargeState(context, row, state);
    if (state?.status === "active") await scheduleCycle(context, charge, account.id);
  },
};

/** Covers missed events, expiry and due renewals. */
export const pollChargesJob: Job = {
  name: "poll_charges",
  schedule: "*/5 * * * *",
  async run(context) {
    const now = context.clock.getCurrentTime();
    await enqueueRefreshes(
      context.db,
      or(
        lte(providerCharges.nextCheckAt, now),
        and(isOpenAtProvider, lte(providerCharges.expiresAt, now)),
      ),
    );
    await deleteUnlinkedAccounts(context);
  },
};

/** Call it in the transaction that deletes the client. The jobs then find no charge, and cancel. */
export function cancelClientCharges(db: Database, clientId: string): Promise<void> {
  const chargeIds = db
    .select({ id: charges.id })
    .from(charges)
    .where(eq(charges.clientId, clientId));
  return enqueueRefreshes(db, and(isOpenAtProvider, inArray(providerCharges.chargeId, chargeIds)));
}
