import { z } from "zod";
import { createOptionalTextSchema, createTextSchema } from "../../../http/fields.ts";
import { BANK_ACCOUNT_TYPES, type BillingAccount } from "../../../providers/billing/Billing.ts";
import { fileSchema } from "../../../website/formBody.ts";

function createDigitsSchema(maxLength: number): z.ZodDefault<z.ZodString> {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s.-]/g, ""))
    .max(maxLength)
    .regex(/^[\dX]*$/i)
    .default("");
}

export const accountFormSchema = z.object({
  bankId: createTextSchema(100),
  pixKey: createTextSchema(77),
  merchantCity: createTextSchema(60),
  clientId: createTextSchema(500),
  clientSecret: createTextSchema(1000),
  certificate: fileSchema.min(1),
  privateKey: fileSchema.default(""),
  passphrase: z.string().max(200).default(""),
  applicationKey: createOptionalTextSchema(200).default(""),
  branch: createDigitsSchema(4),
  accountNumber: createDigitsSchema(20),
  accountType: z.enum(BANK_ACCOUNT_TYPES).default("checking"),
  agreement: createOptionalTextSchema(60).default(""),
  replacesWebhook: z.stringbool().default(false),
});

type AccountForm = z.infer<typeof accountFormSchema>;

export function createCredentials(
  {
    branch,
    accountNumber,
    accountType,
    agreement,
    ...fields
  }: Omit<AccountForm, "replacesWebhook">,
  merchantName: string,
): BillingAccount {
  return {
    ...fields,
    merchantName,
    bankAccount: accountNumber
      ? { branch, number: accountNumber, type: accountType, agreement }
      : null,
  };
}

/** The stored values that may be shown again. Secrets never are. */
export function getPublicValues({
  bankId,
  pixKey,
  merchantCity,
  bankAccount,
}: BillingAccount): Partial<AccountForm> {
  return {
    bankId,
    pixKey,
    merchantCity,
    branch: bankAccount?.branch,
    accountNumber: bankAccount?.number,
    accountType: bankAccount?.type,
    agreement: bankAccount?.agreement,
  };
}
