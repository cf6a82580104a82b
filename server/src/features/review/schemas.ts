import { z } from "zod";
import { idSchema } from "../../http/fields.ts";
import { categorySchema } from "../categories/schemas.ts";

export const MAX_CATEGORIZATION_SIZE = 1000;

export const reviewGroupSchema = z
  .object({
    merchantKey: z.string(),
    merchantName: z.string(),
    isInflow: z.boolean(),
    description: z.string().describe("The bank's text of the latest transaction."),
    lastDate: z.iso.date(),
    transactionCount: z.int(),
    totalCents: z.int(),
    transactionIds: z.array(idSchema),
    category: categorySchema.describe("The current, uncertain category of the latest transaction."),
  })
  .meta({ id: "ReviewGroup" });
export type ReviewGroup = z.infer<typeof reviewGroupSchema>;

export const categorizationSchema = z.object({
  transactionIds: z.array(idSchema).min(1).max(MAX_CATEGORIZATION_SIZE),
  categoryId: idSchema,
  savesRule: z.boolean().optional().describe("Always use the category for these merchants."),
});
export type CategorizationRequest = z.infer<typeof categorizationSchema>;

export const frequentCategoriesSchema = z.object({
  inflow: z.array(categorySchema),
  outflow: z.array(categorySchema),
});
export type FrequentCategories = z.infer<typeof frequentCategoriesSchema>;

export const ruleSchema = z
  .object({
    id: idSchema,
    merchantName: z.string(),
    isInflow: z.boolean(),
    category: categorySchema,
  })
  .meta({ id: "MerchantRule" });
export type Rule = z.infer<typeof ruleSchema>;
