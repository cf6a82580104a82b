import { randomBytes } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { paymentAccounts, type PaymentAccountRecord } from "../../db/tables/billing.ts";
import { HttpError } from "../../http/errors.ts";
import {
  BillingError,
  type Billing,
  type BillingAccount,
} from "../../providers/billing/Billing.ts";
import { decryptText } from "../../utils/crypto.ts";

/** What a call to an educator's bank needs. */
export interface BankAccess {
  billing: Billing;
  account: PaymentAccountRecord;
  credentials: BillingAccount;
}

export function generateRequestRef(): string {
  return randomBytes(16).toString("hex");
}

export function requireBilling({ billing }: Context): Billing {
  if (!billing) throw new HttpError("integration_unavailable", "billing is not configured");
  return billing;
}

export async function findPaymentAccount(
  db: Database,
  educatorId: string,
): Promise<PaymentAccountRecord | undefined> {
  const [account] = await db
    .select()
    .from(paymentAccounts)
    .where(eq(paymentAccounts.educatorId, educatorId));
  return account;
}

export function createBankAccess(context: Context, account: PaymentAccountRecord): BankAccess {
  const credentials = JSON.parse(
    decryptText(context.config.encryptionKey, account.encryptedCredentials),
  );
  return { billing: requireBilling(context), account, credentials };
}

export async function requireBankAccess(context: Context, educatorId: string): Promise<BankAccess> {
  requireBilling(context);
  const account = await findPaymentAccount(context.db, educatorId);
  if (!account) throw new HttpError("payment_account_required", "educator has no payment account");
  return createBankAccess(context, account);
}

/** For `.catch` on a bank call that a user is waiting for. */
export function rethrowAsHttpError(error: unknown): never {
  if (!(error instanceof BillingError)) throw error;
  throw new HttpError(
    error.code === "unavailable" ? "bank_unavailable" : "bank_refused",
    error.message,
  );
}
