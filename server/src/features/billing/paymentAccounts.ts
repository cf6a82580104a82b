import { and, eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { charges, paymentAccounts, providerCharges } from "../../db/tables/billing.ts";
import { API_PREFIX } from "../../http/apiRouter.ts";
import type { BillingAccount } from "../../providers/billing/Billing.ts";
import { encryptText, generateToken, hashToken } from "../../utils/crypto.ts";
import { createBankAccess, findPaymentAccount, requireBilling } from "./bankAccess.ts";
import { enqueueRefreshes, isOpenAtProvider } from "./jobs.ts";
import type { PaymentAccount } from "./schemas.ts";
import { closeLinks } from "./service.ts";

export async function findCredentials(
  context: Context,
  educatorId: string,
): Promise<BillingAccount | undefined> {
  const account = await findPaymentAccount(context.db, educatorId);
  return account && context.billing ? createBankAccess(context, account).credentials : undefined;
}

export async function describePaymentAccount(
  context: Context,
  educatorId: string,
): Promise<PaymentAccount> {
  const credentials = await findCredentials(context, educatorId);
  const missingStatus = context.billing ? "unlinked" : "unavailable";
  return {
    status: credentials ? "linked" : missingStatus,
    bankName: context.billing?.banks.find(({ id }) => id === credentials?.bankId)?.name ?? null,
    supportsSubscriptions: Boolean(credentials?.bankAccount),
  };
}

/**
 * Verifies the credentials at the bank, then makes them the educator's. The charges of an earlier
 * link move to them, so callers must keep that link's bank and Pix key. Throws `BillingError`.
 */
export async function linkPaymentAccount(
  context: Context,
  educatorId: string,
  credentials: BillingAccount,
  replacesWebhook: boolean,
): Promise<void> {
  const { db, config, clock } = context;
  const webhookToken = generateToken();
  const webhookPrefix = `${config.publicUrl}${API_PREFIX}/billing-events/`;
  // Stored first, because a bank can call the webhook while registering it.
  const { id } = getOnlyRow(
    await db
      .insert(paymentAccounts)
      .values({
        encryptedCredentials: encryptText(config.encryptionKey, JSON.stringify(credentials)),
        webhookTokenHash: hashToken(webhookToken),
        createdAt: clock.getCurrentTime(),
      })
      .returning(),
  );
  try {
    await requireBilling(context).linkAccount(
      credentials,
      webhookPrefix + webhookToken,
      (currentUrl) => replacesWebhook || currentUrl.startsWith(webhookPrefix),
    );
  } catch (error) {
    await db.delete(paymentAccounts).where(eq(paymentAccounts.id, id));
    throw error;
  }
  await runInTransaction(context, async ({ db }) => {
    const previousAccount = await findPaymentAccount(db, educatorId);
    if (previousAccount) {
      await db
        .update(providerCharges)
        .set({ accountId: id })
        .where(eq(providerCharges.accountId, previousAccount.id));
      await db.delete(paymentAccounts).where(eq(paymentAccounts.id, previousAccount.id));
    }
    await db.update(paymentAccounts).set({ educatorId }).where(eq(paymentAccounts.id, id));
  });
}

/** Cancels the open charges. The poll deletes the credentials once the bank has confirmed. */
export function unlinkPaymentAccount(context: Context, educatorId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const [account] = await context.db
      .update(paymentAccounts)
      .set({ educatorId: null })
      .where(eq(paymentAccounts.educatorId, educatorId))
      .returning();
    if (!account) return;
    await closeLinks(context, eq(charges.educatorId, educatorId));
    await enqueueRefreshes(
      context.db,
      and(eq(providerCharges.accountId, account.id), isOpenAtProvider),
    );
  });
}
