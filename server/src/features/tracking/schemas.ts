import { z } from "zod";
import { centsSchema, monthSchema } from "../../http/fields.ts";

export const trackedCentsSchema = centsSchema.min(0);

export const firstMonthSchema = monthSchema
  .optional()
  .describe("The month of the first entry. Defaults to the current month.");

export const entryAmountSchema = z.object({ amountCents: trackedCentsSchema });

export const monthEntrySchema = z
  .object({ month: z.string(), amountCents: z.int() })
  .meta({ id: "MonthEntry" });
export type MonthEntry = z.infer<typeof monthEntrySchema>;

export const trendSchema = z
  .array(monthEntrySchema)
  .describe("The amount in each of the last 12 months, from the first entry on.");

export const projectionSchema = z
  .array(monthEntrySchema)
  .describe("The expected amount in each coming month, for up to 12 months.");

export const historyShape = {
  entries: z.array(monthEntrySchema).describe("Every entered month, oldest first."),
  trend: trendSchema,
  changeCents: z.int().nullable().describe("Against the previous month; null in the first."),
};
