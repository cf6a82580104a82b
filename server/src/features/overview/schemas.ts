import { z } from "zod";
import { monthSchema } from "../../http/fields.ts";
import { categorySchema } from "../categories/schemas.ts";

export const monthTotalsSchema = z
  .object({
    month: z.string(),
    incomeCents: z.int(),
    expenseCents: z.int(),
    balanceCents: z.int(),
    transactionCount: z.int().describe("0 means no data, and not a month without spending."),
  })
  .meta({ id: "MonthTotals" });

export const commitmentsSchema = z
  .object({
    totalCents: z.int(),
    months: z.array(z.object({ month: z.string(), amountCents: z.int() })),
    purchases: z.array(
      z.object({
        merchantName: z.string(),
        installmentCents: z.int(),
        remainingCount: z.int(),
        lastMonth: z.string(),
      }),
    ),
  })
  .meta({ id: "Commitments", description: "Installments that fall after the month." });
export type Commitments = z.infer<typeof commitmentsSchema>;

export const netWorthSchema = z.object({
  assetCents: z.int().nullable().describe("Null when no asset has an entry up to the month."),
  debtCents: z.int().nullable().describe("Null when no debt has an entry up to the month."),
  netWorthCents: z.int().nullable().describe("Assets minus debts; null when both are null."),
});
export type NetWorth = z.infer<typeof netWorthSchema>;

export const overviewQuerySchema = z.object({
  month: monthSchema
    .optional()
    .describe("Defaults to the latest month with transactions, up to the current one."),
});

export const overviewSchema = z
  .object({
    ...monthTotalsSchema.shape,
    ...netWorthSchema.shape,
    trend: z.array(monthTotalsSchema).describe("The 12 months that end with `month`."),
    categories: z.array(
      z.object({
        category: categorySchema,
        expenseCents: z.int(),
        limitCents: z.int().nullable(),
        overCents: z.int().describe("0 when within the limit, or without one."),
      }),
    ),
    commitments: commitmentsSchema,
    reviewCount: z.int(),
    latestMonth: monthSchema
      .nullable()
      .describe("The latest month with transactions, up to the current one."),
  })
  .meta({ id: "Overview" });
export type Overview = z.infer<typeof overviewSchema>;
