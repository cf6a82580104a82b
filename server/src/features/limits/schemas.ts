import { z } from "zod";
import { idSchema, monthSchema, positiveCentsSchema } from "../../http/fields.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { categorySchema } from "../categories/schemas.ts";

export const newLimitSchema = z.object({ categoryId: idSchema, monthlyCents: positiveCentsSchema });
export type NewLimit = z.infer<typeof newLimitSchema>;

export const limitChangesSchema = newLimitSchema.pick({ monthlyCents: true });

const usageShape = {
  monthlyCents: z.int(),
  spentCents: z.int(),
  leftCents: z.int().describe("0 when over the limit."),
  overCents: z.int().describe("0 when within the limit."),
};

export const limitSchema = z
  .object({
    id: idSchema,
    categoryId: idSchema,
    category: categorySchema,
    ...usageShape,
    status: z.enum(["within", "near", "over"]).describe("`near` is 80% to 100% of the limit."),
    lastAlertMonth: monthSchema.nullable(),
  })
  .meta({ id: "Limit" });
export type Limit = z.infer<typeof limitSchema>;

export const limitSuggestionSchema = z
  .object({
    category: categorySchema,
    averageCents: z.int(),
    suggestedCents: z.int(),
    hasLimit: z.boolean(),
  })
  .meta({ id: "LimitSuggestion" });
export type LimitSuggestion = z.infer<typeof limitSuggestionSchema>;

export const limitListSchema = createPageSchema(limitSchema).extend({
  month: monthSchema,
  hasTransactions: z.boolean().describe("False means no data, and not a month without spending."),
  totals: z.object(usageShape),
  suggestions: z
    .array(limitSuggestionSchema)
    .describe("Flexible categories before fixed costs, each by largest average."),
});
export type LimitList = z.infer<typeof limitListSchema>;
