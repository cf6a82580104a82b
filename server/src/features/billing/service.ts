import { and, eq, gt, inArray, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow } from "../../db/database.ts";
import {
  charges,
  paymentAccounts,
  providerCharges,
  type ChargeRecord,
} from "../../db/tables/billing.ts";
import { HttpError, requireRow } from "../../http/errors.ts";
import type { ChargeRequest } from "../../providers/billing/Billing.ts";
import { generateToken, hashToken } from "../../utils/crypto.ts";
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  DEFAULT_TIME_ZONE,
  getLocalDate,
} from "../../utils/dates.ts";
import { createNotification } from "../notifications/service.ts";
import { applyChargeState, PIX_CHECK_INTERVAL_MS } from "./applyState.ts";
import {
  generateRequestRef,
  requireBankAccess,
  requireBilling,
  rethrowAsHttpError,
  type BankAccess,
} from "./bankAccess.ts";
import { MIN_LEAD_DAYS } from "./cycles.ts";
import { enqueueRefreshes, isChargeOpen, isOpenAtProvider } from "./jobs.ts";
import type { NewCharge } from "./schemas.ts";

const PIX_DURATION_MS = DAY_MS;

export function matchChargeId(educatorId: string, chargeId: string): SQL | undefined {
  return and(eq(charges.educatorId, educatorId), eq(charges.id, chargeId));
}

/** Stores the reference before the call, so that the poll finds the charge if the reply is lost. */
async function issueAtBank(
  context: Context,
  { billing, account, credentials }: BankAccess,
  chargeId: string,
  request: ChargeRequest,
): Promise<void> {
  const now = context.clock.getCurrentTime();
  const row = getOnlyRow(
    await context.db
      .insert(providerCharges)
      .values({
        accountId: account.id,
        chargeId,
        kind: request.kind,
        requestRef: request.requestRef,
        expiresAt: request.kind === "immediate" ? addMilliseconds(now, request.durationMs) : null,
        nextCheckAt: addMilliseconds(now, PIX_CHECK_INTERVAL_MS),
        createdAt: now,
      })
      .returning(),
  );
  await applyChargeState(context, row, await billing.createCharge(credentials, request));
}

function issuePixCode(
  context: Context,
  access: BankAccess,
  { id, amountCents, description }: ChargeRecord,
): Promise<void> {
  return issueAtBank(context, access, id, {
    kind: "immediate",
    requestRef: generateRequestRef(),
    amountCents,
    description,
    durationMs: PIX_DURATION_MS,
  });
}

/** Leaves no charge behind when the bank fails. A second call with the same `id` does nothing. */
export async function createCharge(
  context: Context,
  client: ClientRecord,
  id: string,
  fields: NewCharge,
): Promise<void> {
  const access = await requireBankAccess(context, client.educatorId);
  const isSubscription = fields.method === "subscription";
  if (isSubscription && !access.credentials.bankAccount) {
    throw new HttpError(
      "payment_account_required",
      "payment account has no bank account for subscriptions",
    );
  }
  const createdAt = context.clock.getCurrentTime();
  const firstDueDate = addDays(getLocalDate(createdAt, DEFAULT_TIME_ZONE), MIN_LEAD_DAYS);
  const [charge] = await context.db
    .insert(charges)
    .values({
      ...fields,
      id,
      educatorId: client.educatorId,
      status: "pending",
      firstDueDate: isSubscription ? firstDueDate : null,
      linkToken: generateToken(),
      createdAt,
    })
    .onConflictDoNothing()
    .returning();
  if (!charge) return;

  try {
    if (fields.method === "pix") await issuePixCode(context, access, charge);
    if (isSubscription) {
      const { amountCents, description, interval, cpf } = fields;
      const requestRef = await access.billing.reserveSubscription(access.credentials);
      const contract = {
        contractId: id.replaceAll("-", ""),
        payer: { name: client.name, cpf },
        interval,
        firstDueDate,
      };
      await issueAtBank(context, access, id, {
        kind: "subscription",
        requestRef,
        amountCents,
        description,
        ...contract,
      });
    }
  } catch (error) {
    await context.db.delete(charges).where(eq(charges.id, id));
    rethrowAsHttpError(error);
  }
  const content = { type: "charge_created" as const, amountCents: charge.amountCents };
  await createNotification(context, {
    recipientIds: [client.userId],
    clientId: client.id,
    subjectId: id,
    content,
  });
}

/** Gives an open billing link a PIX code, unless it has a valid one. */
export async function ensurePixCode(context: Context, charge: ChargeRecord): Promise<void> {
  if (charge.method !== "link" || !isChargeOpen(charge)) return;
  const isValidCode = and(
    eq(providerCharges.chargeId, charge.id),
    isOpenAtProvider,
    gt(providerCharges.expiresAt, context.clock.getCurrentTime()),
  );
  const rows = await context.db.select().from(providerCharges).where(isValidCode);
  if (rows.some((row) => row.pixCode)) return;
  await issuePixCode(context, await requireBankAccess(context, charge.educatorId), charge).catch(
    rethrowAsHttpError,
  );
}

/** The status follows the bank's answer, so a charge that was paid meanwhile ends as paid. */
export async function cancelCharge(
  context: Context,
  educatorId: string,
  chargeId: string,
): Promise<void> {
  const { db } = context;
  const isThisCharge = matchChargeId(educatorId, chargeId);
  const isOpen = async (): Promise<boolean> =>
    isChargeOpen(requireRow(await db.select().from(charges).where(isThisCharge), "charge"));
  if (!(await isOpen())) return;
  const { billing, credentials } = await requireBankAccess(context, educatorId);
  for (const row of await db
    .select()
    .from(providerCharges)
    .where(and(eq(providerCharges.chargeId, chargeId), isOpenAtProvider))) {
    await applyChargeState(
      context,
      row,
      await billing.cancel(credentials, row).catch(rethrowAsHttpError),
    );
  }
  await closeLinks(context, isThisCharge);
  if (await isOpen()) throw new HttpError("bank_refused", "bank did not cancel the charge");
}

/** A link exists only here, so no bank reports its end. */
export async function closeLinks({ db }: Context, condition: SQL | undefined): Promise<void> {
  await db
    .update(charges)
    .set({ status: "cancelled" })
    .where(and(condition, eq(charges.method, "link"), eq(charges.status, "pending")));
}

/** An event is only a hint: it queues a read of each charge that it names. */
export async function handleProviderEvent(
  context: Context,
  webhookToken: string,
  body: unknown,
): Promise<void> {
  const [account] = await context.db
    .select()
    .from(paymentAccounts)
    .where(eq(paymentAccounts.webhookTokenHash, hashToken(webhookToken)));
  if (!account) throw new HttpError("unauthenticated", "webhook token is unknown");
  const providerRefs = requireBilling(context).readEvent(body);
  await enqueueRefreshes(
    context.db,
    and(
      eq(providerCharges.accountId, account.id),
      inArray(providerCharges.providerRef, providerRefs),
    ),
  );
}
