import { z } from "zod";
import { chargeMethod, chargeStatus } from "../../db/tables/billing.ts";
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  monthSchema,
  positiveCentsSchema,
} from "../../http/fields.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { PROVIDER_STATUSES, SUBSCRIPTION_INTERVALS } from "../../providers/billing/Billing.ts";
import { cpfSchema } from "../banks/taxId.ts";

/** R$ 1 million. */
const MAX_CHARGE_CENTS = 100_000_000;

const baseChargeSchema = z.object({
  clientId: idSchema,
  amountCents: positiveCentsSchema.max(MAX_CHARGE_CENTS),
  description: createTextSchema(140),
});

export const newChargeSchema = z.discriminatedUnion("method", [
  baseChargeSchema.extend({ method: z.enum(["link", "pix"]) }),
  baseChargeSchema.extend({
    method: z.literal("subscription"),
    interval: z.enum(SUBSCRIPTION_INTERVALS),
    cpf: cpfSchema.describe("Sent to the bank, and not stored."),
  }),
]);
export type NewCharge = z.infer<typeof newChargeSchema>;

export const chargeSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    clientName: z.string(),
    amountCents: z.int(),
    description: z.string(),
    method: z.enum(chargeMethod.enumValues),
    interval: z.enum(SUBSCRIPTION_INTERVALS).nullable(),
    status: z.enum(chargeStatus.enumValues),
    paymentUrl: z.string(),
    pixCode: z.string().nullable().describe("Set while it can be paid or authorized."),
    expiresAt: instantSchema.nullable().describe("Of `pixCode`."),
    paidAt: instantSchema.nullable(),
    refundedCents: z.int(),
    nextDueDate: z.iso.date().nullable(),
    renewals: z
      .array(z.object({ dueDate: z.iso.date(), status: z.enum(PROVIDER_STATUSES) }))
      .describe("Latest first."),
    createdAt: instantSchema,
  })
  .meta({ id: "Charge" });
export type Charge = z.infer<typeof chargeSchema>;

export const chargeQuerySchema = pageQuerySchema.extend({
  status: z.enum(chargeStatus.enumValues).optional(),
  search: createOptionalTextSchema(120).optional(),
});
export type ChargeQuery = z.infer<typeof chargeQuerySchema>;

export const salesSchema = z.object({
  month: monthSchema,
  salesCents: z.int().describe("The month's payments minus their refunds."),
});
export type Sales = z.infer<typeof salesSchema>;

export const paymentAccountSchema = z
  .object({
    status: z.enum(["unavailable", "unlinked", "linked"]),
    bankName: z.string().nullable(),
    supportsSubscriptions: z.boolean(),
  })
  .meta({ id: "PaymentAccount" });
export type PaymentAccount = z.infer<typeof paymentAccountSchema>;

export const chargeListSchema = createPageSchema(chargeSchema).extend({
  summary: salesSchema.extend({
    pendingCents: z.int(),
    monthlyRecurringCents: z.int(),
    chargeCount: z.int(),
  }),
  paymentAccount: paymentAccountSchema,
});
export type ChargeList = z.infer<typeof chargeListSchema>;

export const paymentSchema = z
  .object({
    id: idSchema,
    chargeId: idSchema.nullable().describe("Null, like the next two, once the client is deleted."),
    clientName: z.string().nullable(),
    description: z.string().nullable(),
    amountCents: z.int(),
    refundedCents: z.int(),
    isRenewal: z.boolean(),
    paidAt: instantSchema,
  })
  .meta({ id: "Payment" });
export type Payment = z.infer<typeof paymentSchema>;
