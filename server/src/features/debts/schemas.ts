import { z } from "zod";
import { createTextSchema, idSchema, positiveCentsSchema } from "../../http/fields.ts";
import {
  firstMonthSchema,
  historyShape,
  projectionSchema,
  trackedCentsSchema,
} from "../tracking/schemas.ts";

const rateSchema = z.number().min(0).max(1000).nullable().describe("Interest, in percent a month.");

export const newDebtSchema = z.object({
  creditor: createTextSchema(80),
  rate: rateSchema.optional(),
  monthlyPaymentCents: positiveCentsSchema.nullable().optional(),
  balanceCents: trackedCentsSchema,
  month: firstMonthSchema,
});
export type NewDebt = z.infer<typeof newDebtSchema>;

export const debtChangesSchema = newDebtSchema.omit({ balanceCents: true, month: true }).partial();

export const debtSchema = z
  .object({
    id: idSchema,
    creditor: z.string(),
    rate: rateSchema,
    monthlyPaymentCents: z.int().nullable(),
    balanceCents: z.int(),
    monthlyInterestCents: z.int().nullable(),
    paidPercent: z.int().describe("How far the balance is below its highest entry, 0-100."),
    status: z
      .enum(["paid_off", "decreasing", "not_decreasing", "unknown"])
      .describe("`unknown` needs a monthly payment or a second month."),
    payoffMonth: z.string().nullable().describe("Set when `status` is `decreasing`."),
    projection: projectionSchema,
    ...historyShape,
  })
  .meta({ id: "Debt" });
export type Debt = z.infer<typeof debtSchema>;

export const debtTotalsSchema = z.object({
  balanceCents: z.int(),
  monthlyInterestCents: z.int().nullable().describe("Null when no open debt has a rate."),
  monthlyPaymentCents: z.int().nullable().describe("Null when no open debt has a payment."),
  payoffMonth: z.string().nullable().describe("Null unless every open debt has a payoff month."),
});
export type DebtTotals = z.infer<typeof debtTotalsSchema>;
